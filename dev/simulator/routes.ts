import { deadReckon, distanceM, during, type Fix, type LatLon, SECOND_MS } from "@tackwake/sailing";
import { type Breeze, Dinghy, type Pose } from "./dinghy";

export const HOME_WATERS: LatLon = { lat: 54.47, lon: 10.26 };

export function offHome(eastM: number, northM: number): LatLon {
  return deadReckon(deadReckon(HOME_WATERS, 90, eastM), 0, northM);
}

const TRIANGLE = [offHome(0, 900), offHome(620, 620), offHome(300, -60), offHome(0, -60)];
const ARRIVED_M = 25;

export interface Route {
  /** The fixes after `fromT`, up to and including `toT`. */
  fixesBetween(fromT: number, toT: number): Fix[];
}

export function everySecond(fromT: number, toT: number): number[] {
  const first = Math.floor(fromT / SECOND_MS) + 1;
  return Array.from(
    { length: Math.floor(toT / SECOND_MS) - first + 1 },
    (_, index) => (first + index) * SECOND_MS,
  );
}

export interface SailProgress {
  pose: Pose;
  leg: number;
}

export const CASTING_OFF: SailProgress = { pose: { ...HOME_WATERS, headingDeg: 45, speedKn: 6 }, leg: 0 };

/** Round and round a triangle: a beat, a reach and a run. */
export class DaySail implements Route {
  private readonly boat: Dinghy;
  private leg: number;

  constructor(
    private readonly breeze: () => Breeze,
    { pose, leg } = CASTING_OFF,
    seed = 1,
  ) {
    this.boat = new Dinghy(pose, seed);
    this.leg = leg;
  }

  get progress(): SailProgress {
    return { pose: this.boat.pose, leg: this.leg };
  }

  fixesBetween(fromT: number, toT: number): Fix[] {
    return everySecond(fromT, toT).map((t) => {
      if (distanceM(this.boat.pose, TRIANGLE[this.leg]!) < ARRIVED_M)
        this.leg = (this.leg + 1) % TRIANGLE.length;
      return this.boat.sailTowards(TRIANGLE[this.leg]!, this.breeze(), t);
    });
  }
}

/** A recording, shifted to begin at `startT`. Until it has one, the boat waits at its first point. */
export function replay(recorded: readonly Fix[], startT: number | null): Route {
  const first = recorded[0]!;
  return {
    fixesBetween(fromT, toT) {
      if (startT === null) return everySecond(fromT, toT).map((t) => ({ ...first, t, speedKn: 0 }));
      const shiftMs = startT - first.t;
      return during(recorded, fromT + 1 - shiftMs, toT - shiftMs).map((fix) => ({
        ...fix,
        t: fix.t + shiftMs,
      }));
    },
  };
}
