import { createHttpTransport } from "@tackwake/mobile/src/platform/backend/httpTransport";
import type { Device } from "@tackwake/mobile/src/platform/device/device";
import type { Services } from "@tackwake/mobile/src/platform/services";
import type { Runtime } from "@tackwake/mobile/src/shell/runtime";
import { createStore } from "zustand/vanilla";
import { coastline } from "../stand-ins/coastline";
import { onFillableDisk } from "../stand-ins/fillableDisk";
import { createSwitchableBackend } from "../stand-ins/simulatedBackend";
import { SimulatedLocation } from "../stand-ins/simulatedLocation";
import { createLoggingSound, createPanelNotifications } from "../stand-ins/simulatedOutput";
import { SimulatedWatch } from "../stand-ins/simulatedWatch";
import { simulatedWind } from "../stand-ins/simulatedWind";
import { getActiveCourse } from "./courseRoute";
import { DevServerClient } from "./devServerClient";
import { createWorld, type World } from "./world";

const SAIL_INTERVAL_MS = 250;
/** Short enough that no cue is skipped as late at ×10. */
const COUNTDOWN_INTERVAL_MS = 20;
const WRONG_CLOCK_OFFSET_MS = 90_000;
const GPS_SETTINGS = ["route", "permission", "precise", "switchedOn"] as const;

export interface Simulator {
  world: World;
  watch: SimulatedWatch;
  services: Services;
  startSimulation(runtime: Runtime): void;
}

function createSimulatedDevice({ controls, observed }: World, real: Device): Device {
  const state = createStore(() => ({ inFront: true, online: true }));
  const updateState = (): void => {
    const { locked, offline } = controls.getState();
    state.setState({ inFront: real.state.getState().inFront && !locked, online: !offline });
  };
  controls.subscribe(updateState);
  real.state.subscribe(updateState);
  return {
    state,
    keepScreenAwake(awake) {
      observed.setState({ awake });
      real.keepScreenAwake(awake);
    },
  };
}

export function createSimulator(real: Services, serverUrl: string): Simulator {
  const world = createWorld(real.keyValues, new DevServerClient(serverUrl));
  const { controls, getTime } = world;
  const location = new SimulatedLocation(world, real.location);
  const watch = new SimulatedWatch({ now: getTime, getUptimeMs: getTime });
  const services: Services = {
    ...real,
    clock: {
      now: () => getTime() + (controls.getState().isClockWrong ? WRONG_CLOCK_OFFSET_MS : 0),
      getUptimeMs: getTime,
    },
    device: createSimulatedDevice(world, real.device),
    location,
    wind: simulatedWind(world),
    tiles: coastline,
    sound: createLoggingSound(world, real.sound),
    notifications: createPanelNotifications(world),
    watch,
    photos: {
      pickPhoto: async () => (controls.getState().allowsPhotos ? real.photos.pickPhoto() : "denied"),
    },
    backend: createSwitchableBackend(
      createHttpTransport(serverUrl, WebSocket),
      () => controls.getState().offline,
    ),
    async openSqlite() {
      await world.loaded;
      return onFillableDisk(await real.openSqlite(), () => controls.getState().diskFull);
    },
  };

  function startSimulation(runtime: Runtime): void {
    const { recorder, countdown } = runtime;
    // On a phone these change only in Settings, and returning from there restarts GPS.
    controls.subscribe((current, previous) => {
      if (GPS_SETTINGS.some((setting) => current[setting] !== previous[setting]))
        void recorder.gps.restartUpdates();
    });
    async function advanceBoat(): Promise<void> {
      await location.advanceToPresent(recorder.getActiveTripId() !== null, getActiveCourse(runtime));
      setTimeout(() => void advanceBoat(), SAIL_INTERVAL_MS);
    }
    void world.loaded.then(advanceBoat);
    setInterval(() => {
      countdown.handleTick();
      watch.engine.handleTick(watch.now);
    }, COUNTDOWN_INTERVAL_MS);
  }

  return { world, watch, services, startSimulation };
}
