import { directionDeg, turnDeg } from "../geometry/angles";
import { type LatLon, type Offset, offsetBetween } from "../geometry/earth";
import { clamp } from "../series";
import type { TrackPoint } from "../track/fix";
import type { Rounding } from "./course";
import { createPassage, type Passage } from "./passage";

export const MARK_ZONE_M = 30;
/** Within this distance GPS cannot tell the side, so a clear turn decides. */
const CLOSE_PASS_M = 10;
const CLEAR_TURN_DEG = 20;

export interface MarkPass {
  closestApproach: Passage;
  rounding: Rounding;
  isDecidedByTurn: boolean;
}

/** One stay within the zone. Angles are clockwise positive. */
interface ZoneVisit {
  closestM: number;
  closestApproach: Passage;
  /** The angle that the boat has travelled around the mark. */
  sweptDeg: number;
  /** The change of the boat's own course. */
  turnedDeg: number;
}

/** Measures each pass within `MARK_ZONE_M` of a point, from consecutive track segments. */
export class MarkZone {
  private visit: ZoneVisit | null = null;

  constructor(private readonly centre: LatLon) {}

  /** Returns the pass when the segment leaves the zone, and otherwise null. */
  addSegment(from: TrackPoint, to: TrackPoint): MarkPass | null {
    const start = offsetBetween(this.centre, from);
    const end = offsetBetween(this.centre, to);
    const { fraction, closestM } = findClosestApproach(start, end);
    if (closestM > MARK_ZONE_M) return null;

    const closestApproach = createPassage(from, to, fraction);
    const visit = (this.visit ??= { closestM, closestApproach, sweptDeg: 0, turnedDeg: 0 });
    if (closestM < visit.closestM) Object.assign(visit, { closestM, closestApproach });
    visit.sweptDeg += turnDeg(directionDeg(start.eastM, start.northM), directionDeg(end.eastM, end.northM));
    visit.turnedDeg += turnDeg(from.cogDeg, to.cogDeg);
    if (Math.hypot(end.eastM, end.northM) <= MARK_ZONE_M) return null;

    this.visit = null;
    const isDecidedByTurn = visit.closestM <= CLOSE_PASS_M && Math.abs(visit.turnedDeg) >= CLEAR_TURN_DEG;
    const rounding = (isDecidedByTurn ? visit.turnedDeg : visit.sweptDeg) < 0 ? "port" : "starboard";
    return { closestApproach: visit.closestApproach, rounding, isDecidedByTurn };
  }

  /** The time of the closest approach so far, or null while the boat is outside the zone. */
  getPendingT(): number | null {
    return this.visit?.closestApproach.t ?? null;
  }
}

/** `start` and `end` are relative to the zone's centre. */
function findClosestApproach(start: Offset, end: Offset): { fraction: number; closestM: number } {
  const step = { eastM: end.eastM - start.eastM, northM: end.northM - start.northM };
  const fraction = clamp(-getDotProduct(start, step) / (getDotProduct(step, step) || 1), 0, 1);
  const closestM = Math.hypot(start.eastM + step.eastM * fraction, start.northM + step.northM * fraction);
  return { fraction, closestM };
}

export function getDotProduct(first: Offset, second: Offset): number {
  return first.eastM * second.eastM + first.northM * second.northM;
}
