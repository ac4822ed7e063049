import type { Device } from "@tackwake/mobile/src/platform/device/device";
import type { Services } from "@tackwake/mobile/src/platform/services";
import type { Runtime } from "@tackwake/mobile/src/shell/runtime";
import { createStore } from "zustand/vanilla";
import { coastline } from "../stand-ins/coastline";
import { timeOn } from "../stand-ins/devClock";
import { onFillableDisk } from "../stand-ins/fillableDisk";
import { SimulatedLocation } from "../stand-ins/simulatedLocation";
import { simulatedWind } from "../stand-ins/simulatedWind";
import { createWorld, type World } from "./world";

const TICK_MS = 250;
const GPS_SETTINGS = ["route", "permission", "precise", "switchedOn"] as const;

export interface Simulator {
  world: World;
  services: Services;
  /** Sets the boat sailing. */
  castOff(runtime: Runtime): void;
}

function simulatedDevice({ controls, observed }: World, real: Device): Device {
  const state = createStore(() => ({ inFront: true, online: true }));
  const update = (): void => {
    const { locked, offline } = controls.getState();
    state.setState({ inFront: real.state.getState().inFront && !locked, online: !offline });
  };
  controls.subscribe(update);
  real.state.subscribe(update);
  return {
    state,
    keepScreenAwake(awake) {
      observed.setState({ awake });
      real.keepScreenAwake(awake);
    },
  };
}

export function createSimulator(real: Services): Simulator {
  const world = createWorld(real.keyValues);
  const location = new SimulatedLocation(world, real.location);
  const services: Services = {
    ...real,
    clock: { now: () => timeOn(world.clock.getState()) },
    device: simulatedDevice(world, real.device),
    location,
    wind: simulatedWind(world),
    tiles: coastline,
    async openSqlite() {
      await world.loaded;
      return onFillableDisk(await real.openSqlite(), () => world.controls.getState().diskFull);
    },
  };

  function castOff({ recorder }: Runtime): void {
    // On a phone these change only in Settings, and coming back from there restarts GPS.
    world.controls.subscribe((now, before) => {
      if (GPS_SETTINGS.some((setting) => now[setting] !== before[setting])) void recorder.gps.restart();
    });
    async function sailOn(): Promise<void> {
      await location.tick(recorder.state.getState().recording?.stoppedAt === null);
      setTimeout(() => void sailOn(), TICK_MS);
    }
    void world.loaded.then(sailOn);
  }

  return { world, services, castOff };
}
