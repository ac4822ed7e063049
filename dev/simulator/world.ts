import type { LocationAccess } from "@tackwake/mobile/src/platform/location/locationService";
import type { Fix } from "@tackwake/sailing";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { readClock } from "../stand-ins/devClock";
import type { DevServerClient } from "./devServerClient";
import type { Breeze } from "./dinghy";
import { CASTING_OFF, type SailProgress } from "./routes";

/** What the panel sets. */
export interface Controls extends LocationAccess {
  /** "course" sails the app's active course, and the day sail while there is none. */
  route: "course" | "sail" | "gpx" | "device";
  skipsMarks: boolean;
  /** When the GPX route began. It waits for Start. */
  replayStartT: number | null;
  breeze: Breeze;
  windService: "answers" | "refuses";
  offline: boolean;
  locked: boolean;
  gpsSignal: boolean;
  diskFull: boolean;
  isClockWrong: boolean;
  hasGermanVoice: boolean;
  allowsPhotos: boolean;
}

const DEFAULTS: Controls = {
  route: "course",
  skipsMarks: false,
  replayStartT: null,
  breeze: { dirDeg: 0, speedKn: 12 },
  windService: "answers",
  offline: false,
  locked: false,
  gpsSignal: true,
  diskFull: false,
  isClockWrong: false,
  hasGermanVoice: true,
  allowsPhotos: true,
  permission: "always",
  precise: true,
  switchedOn: true,
};

interface Observations {
  gpsMode: string;
  awake: boolean;
  soundLog: string[];
  notificationTitle: string | null;
}

/** The simulated world, which outlasts a reload as the real one would. */
export interface World {
  controls: StoreApi<Controls>;
  server: DevServerClient;
  /** The dev clock, which the server and every browser share. */
  getTime(): number;
  sail: StoreApi<SailProgress>;
  gpx: StoreApi<{ name: string; fixes: Fix[] }>;
  /** What the app has asked of the phone. */
  observed: StoreApi<Observations>;
  loaded: Promise<unknown>;
}

export function createWorld(keyValues: StateStorage, server: DevServerClient): World {
  const loading: unknown[] = [server.ready];
  const storage = createJSONStorage(() => ({
    ...keyValues,
    // A route too long for the browser's storage is only forgotten on reload.
    setItem: (key, value) => Promise.allSettled([keyValues.setItem(key, value)]),
  }));
  function createPersistedStore<State>(name: string, initial: State): StoreApi<State> {
    const store = createStore(
      persist<State, [], [], unknown>(() => initial, {
        name: `simulator-${name}`,
        storage,
        skipHydration: true,
      }),
    );
    loading.push(store.persist.rehydrate());
    return store;
  }
  return {
    controls: createPersistedStore("controls", DEFAULTS),
    server,
    getTime: () => readClock(server.state.getState().clock),
    sail: createPersistedStore("sail", CASTING_OFF),
    gpx: createPersistedStore("gpx", { name: "", fixes: [] as Fix[] }),
    observed: createStore<Observations>(() => ({
      gpsMode: "off",
      awake: false,
      soundLog: [],
      notificationTitle: null,
    })),
    loaded: Promise.all(loading),
  };
}
