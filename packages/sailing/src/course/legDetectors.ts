import { turnDeg } from "../geometry/angles";
import { bearingDeg, distanceM, type LatLon, type Offset, offsetBetween } from "../geometry/earth";
import type { TrackPoint } from "../track/fix";
import type { Gate, Rounding, SingleMark } from "./course";
import { DirectedLine } from "./directedLine";
import { getDotProduct, MARK_ZONE_M, MarkZone } from "./markZone";
import { findLinePassage, type Passage } from "./passage";

/** A boat that came this close and is this much further away again has turned short of the mark. */
const NEAR_MISS_M = 100;

/** Detects the end of one leg, from consecutive track segments. */
export interface LegDetector {
  /** True once the boat has passed the mark without rounding it and is sailing away. */
  readonly isMissed: boolean;
  /** Returns the passage that ends the leg, which may lie in an earlier segment, or null. */
  addSegment(from: TrackPoint, to: TrackPoint): Passage | null;
  /** While a rounding is undecided, the earliest time that it can get. Otherwise null. */
  getPendingT(): number | null;
}

export class MarkDetector implements LegDetector {
  isMissed = false;
  private closestM = Infinity;
  private closestBeyondMarkM = Infinity;
  private readonly zone: MarkZone;
  private readonly leg: Offset;
  private readonly nearMissM: number;

  constructor(
    private readonly mark: SingleMark,
    legStart: LatLon,
  ) {
    this.zone = new MarkZone(mark);
    this.leg = offsetBetween(legStart, mark);
    this.nearMissM = Math.min(NEAR_MISS_M, distanceM(legStart, mark) / 4);
  }

  addSegment(from: TrackPoint, to: TrackPoint): Passage | null {
    const pass = this.zone.addSegment(from, to);
    if (pass?.rounding === this.mark.rounding) return pass.closestApproach;
    if (pass || (this.getPendingT() === null && this.detectWideMiss(to))) this.isMissed = true;
    return null;
  }

  getPendingT(): number | null {
    return this.zone.getPendingT();
  }

  private detectWideMiss(boat: LatLon): boolean {
    const offset = offsetBetween(this.mark, boat);
    const rangeM = Math.hypot(offset.eastM, offset.northM);
    this.closestM = Math.min(this.closestM, rangeM);
    if (getDotProduct(offset, this.leg) >= 0) {
      this.closestBeyondMarkM = Math.min(this.closestBeyondMarkM, rangeM);
    }
    const hasPassedWide = rangeM > this.closestBeyondMarkM + MARK_ZONE_M;
    const hasTurnedShort = this.closestM <= this.nearMissM && rangeM > this.closestM + NEAR_MISS_M;
    return hasPassedWide || hasTurnedShort;
  }
}

export class GateDetector implements LegDetector {
  isMissed = false;
  private readonly line: DirectedLine;
  private readonly ends: { zone: MarkZone; rounding: Rounding }[];

  constructor({ gate: [endA, endB] }: Gate, legStart: LatLon) {
    this.line = new DirectedLine(endA, endB, legStart, "behind");
    const isEndAOnLeft = turnDeg(bearingDeg(legStart, endA), bearingDeg(legStart, endB)) > 0;
    this.ends = [
      { zone: new MarkZone(isEndAOnLeft ? endA : endB), rounding: "port" },
      { zone: new MarkZone(isEndAOnLeft ? endB : endA), rounding: "starboard" },
    ];
  }

  addSegment(from: TrackPoint, to: TrackPoint): Passage | null {
    const crossing = findLinePassage(this.line, from, to);
    if (crossing) return crossing;
    // A tight rounding of one end can stay just short of the line on GPS, so the turn decides as at a mark.
    for (const { zone, rounding } of this.ends) {
      const pass = zone.addSegment(from, to);
      if (pass?.isDecidedByTurn && pass.rounding === rounding) return pass.closestApproach;
    }
    this.isMissed ||=
      this.line.getDistanceAheadM(to) > MARK_ZONE_M && this.line.getDistanceAheadM(from) <= MARK_ZONE_M;
    return null;
  }

  getPendingT(): number | null {
    const pendingTimes = this.ends.flatMap(({ zone }) => zone.getPendingT() ?? []);
    return pendingTimes.length > 0 ? Math.min(...pendingTimes) : null;
  }
}

export function createFinishDetector(finishLine: DirectedLine, legStartT: number): LegDetector {
  return {
    isMissed: false,
    addSegment(from, to) {
      const crossing = findLinePassage(finishLine, from, to);
      return crossing && crossing.t >= legStartT ? crossing : null;
    },
    getPendingT: () => null,
  };
}
