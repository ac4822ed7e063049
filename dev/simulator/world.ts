import type { LocationAccess } from "@tackwake/mobile/src/platform/location/locationService";
import type { Fix } from "@tackwake/sailing";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type ClockSetting, REAL_TIME } from "../stand-ins/devClock";
import type { Breeze } from "./dinghy";
import { CASTING_OFF, type SailProgress } from "./routes";

/** What the panel sets. */
export interface Controls extends LocationAccess {
  route: "sail" | "gpx" | "device";
  /** When the GPX route began. It waits for Start. */
  replayStartT: number | null;
  breeze: Breeze;
  windService: "answers" | "refuses";
  offline: boolean;
  locked: boolean;
  gpsSignal: boolean;
  diskFull: boolean;
}

const DEFAULTS: Controls = {
  route: "sail",
  replayStartT: null,
  breeze: { dirDeg: 0, speedKn: 12 },
  windService: "answers",
  offline: false,
  locked: false,
  gpsSignal: true,
  diskFull: false,
  permission: "always",
  precise: true,
  switchedOn: true,
};

/** The simulated world, which outlasts a reload as the real one would. */
export interface World {
  controls: StoreApi<Controls>;
  clock: StoreApi<ClockSetting>;
  sail: StoreApi<SailProgress>;
  gpx: StoreApi<{ name: string; fixes: Fix[] }>;
  /** What the app has asked of the phone. */
  observed: StoreApi<{ gpsMode: string; awake: boolean }>;
  loaded: Promise<unknown>;
}

export function createWorld(keyValues: StateStorage): World {
  const loading: unknown[] = [];
  const storage = createJSONStorage(() => ({
    ...keyValues,
    // A route too long for the browser's storage is only forgotten on reload.
    setItem: (key, value) => Promise.allSettled([keyValues.setItem(key, value)]),
  }));
  function kept<State>(name: string, initial: State): StoreApi<State> {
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
    controls: kept("controls", DEFAULTS),
    clock: kept("clock", REAL_TIME),
    sail: kept("sail", CASTING_OFF),
    gpx: kept("gpx", { name: "", fixes: [] as Fix[] }),
    observed: createStore<{ gpsMode: string; awake: boolean }>(() => ({ gpsMode: "off", awake: false })),
    loaded: Promise.all(loading),
  };
}
