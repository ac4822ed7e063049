import { medianDeg, twaDeg } from "../geometry/angles";
import { SETTLED_MS, STEERAGE_KN } from "../maneuvers/maneuver";
import type { Way } from "../maneuvers/steadyCourse";
import { indexFrom } from "../series";
import { MINUTE_MS, SECOND_MS } from "../units";

const UPWIND_TWA_DEG = 60;
/** Closer to the wind than this, she is tacking. */
const LUFFING_TWA_DEG = 15;
const SHIFT_DEG = 5;
const RECENT_MS = 30 * SECOND_MS;
const BASELINE_MS = 3 * MINUTE_MS;
/** With less on this tack, the baseline would be mostly the recent course itself. */
const SHORTEST_BASELINE_MS = 2 * RECENT_MS;

export interface Shift {
  kind: "lifted" | "headed" | "steady";
  byDeg: number;
}

/** Tells, on a beat, whether she points higher or lower than she has on this tack. */
export class ShiftWatch {
  private ways: Way[] = [];

  push(way: Way): void {
    if (way.afterGap) this.ways = [];
    this.ways.push(way);
    while (way.t - this.ways[0]!.t > BASELINE_MS) this.ways.shift();
  }

  /** Null off the wind, in a tack, and until there is enough on the new tack. */
  shift(windFromDeg: number): Shift | null {
    const { ways } = this;
    const now = ways.at(-1);
    if (!now || now.speedKn < STEERAGE_KN) return null;

    const side = Math.sign(twaDeg(now.courseDeg, windFromDeg));
    const offWindDeg = (courseDeg: number): number => side * twaDeg(courseDeg, windFromDeg);
    const nowDeg = offWindDeg(now.courseDeg);
    if (nowDeg < LUFFING_TWA_DEG || nowDeg >= UPWIND_TWA_DEG) return null;

    const elsewhere = ways.findLast(
      ({ courseDeg }) => offWindDeg(courseDeg) < 0 || offWindDeg(courseDeg) > 90,
    );
    const sinceT = elsewhere ? elsewhere.t + SETTLED_MS : ways[0]!.t;
    if (now.t - sinceT < SHORTEST_BASELINE_MS) return null;

    const medianSince = (t: number): number =>
      offWindDeg(medianDeg(ways.slice(indexFrom(ways, t)).map(({ courseDeg }) => courseDeg)));
    const higherDeg = Math.round(medianSince(sinceT) - medianSince(now.t - RECENT_MS));
    const byDeg = Math.abs(higherDeg);
    if (byDeg < SHIFT_DEG) return { kind: "steady", byDeg };
    return { kind: higherDeg > 0 ? "lifted" : "headed", byDeg };
  }
}
