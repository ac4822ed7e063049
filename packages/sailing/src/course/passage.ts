import type { TrackPoint } from "../track/fix";
import type { DirectedLine } from "./directedLine";

/** The moment at which a boat crosses a line or rounds a mark. */
export interface Passage {
  t: number;
  /** True if it lies inside a gap in the track. */
  isEstimated: boolean;
}

export function createPassage(from: TrackPoint, to: TrackPoint, fraction: number): Passage {
  return { t: Math.round(from.t + (to.t - from.t) * fraction), isEstimated: to.afterGap };
}

export function findLinePassage(line: DirectedLine, from: TrackPoint, to: TrackPoint): Passage | null {
  const fraction = line.findCrossing(from, to);
  return fraction === null ? null : createPassage(from, to, fraction);
}
