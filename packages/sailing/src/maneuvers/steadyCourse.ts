import { directionDeg, RAD_PER_DEG } from "../geometry/angles";
import type { Timed } from "../series";
import type { TrackPoint } from "../track/fix";
import { SECOND_MS } from "../units";

/** Six steps at 1 s, with room for a receiver's uneven beat. */
const WINDOW_MS = 5.5 * SECOND_MS;

/** Course and speed made good over the seconds around `t`. */
export interface Way extends Timed {
  courseDeg: number;
  speedKn: number;
  afterGap: boolean;
}

interface Step {
  fromT: number;
  east: number;
  north: number;
}

/** Evens out waves, the helm and GPS noise. */
export class SteadyCourse {
  private steps: Step[] = [];
  private east = 0;
  private north = 0;
  private lastT: number | undefined;
  private afterGap = false;

  /** Gives nothing for the first point, or the first after a gap. */
  push(point: TrackPoint): Way | null {
    const fromT = this.lastT;
    this.lastT = point.t;
    if (fromT === undefined) return null;
    if (point.afterGap) {
      this.steps = [];
      this.east = this.north = 0;
      this.afterGap = true;
      return null;
    }

    const { steps, afterGap } = this;
    const run = point.speedKn * (point.t - fromT);
    const east = run * Math.sin(point.cogDeg * RAD_PER_DEG);
    const north = run * Math.cos(point.cogDeg * RAD_PER_DEG);
    steps.push({ fromT, east, north });
    this.east += east;
    this.north += north;
    while (steps.length > 1 && point.t - steps[1]!.fromT >= WINDOW_MS) {
      const oldest = steps.shift()!;
      this.east -= oldest.east;
      this.north -= oldest.north;
    }

    this.afterGap = false;
    const spanMs = point.t - steps[0]!.fromT;
    return {
      t: point.t - spanMs / 2,
      courseDeg: directionDeg(this.east, this.north),
      speedKn: Math.sqrt(this.east * this.east + this.north * this.north) / spanMs,
      afterGap,
    };
  }
}
