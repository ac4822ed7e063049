import type { LatLon } from "../geometry/earth";
import type { TrackPoint } from "../track/fix";
import { type CourseGeometry, getWaypoints, isGate } from "./course";
import { createFinishLine } from "./courseLines";
import type { DirectedLine } from "./directedLine";
import { createFinishDetector, GateDetector, type LegDetector, MarkDetector } from "./legDetectors";
import type { Passage } from "./passage";

/** A leg that begins closer to the finish line than this starts on it, and does not run through it. */
const ON_LINE_TOLERANCE_M = 1;

export interface CourseProgress {
  /** Null until the boat has started correctly. */
  startT: number | null;
  /** One time for each rounded mark, so its length is the index of the next mark. */
  roundingTimes: number[];
  finishT: number | null;
  /** True while the next mark has been passed without being rounded. */
  isMarkMissed: boolean;
  /** True if a crossing or rounding lies inside a gap in the track. */
  isEstimated: boolean;
}

export const INITIAL_COURSE_PROGRESS: CourseProgress = {
  startT: null,
  roundingTimes: [],
  finishT: null,
  isMarkMissed: false,
  isEstimated: false,
};

/** Tracks a boat from one start through the marks to the finish. */
export class Attempt {
  /** Replaced, never mutated, so that a change of identity signals a change of value. */
  progress: CourseProgress;
  private readonly waypoints: LatLon[];
  private readonly finishLine: DirectedLine;
  private detector: LegDetector;
  /** The points since the closest approach to the current mark, which already belong to the next leg. */
  private pendingPoints: TrackPoint[] = [];

  /** `start` is null for a racing boat that has not started correctly and is tracked regardless. */
  constructor(
    private readonly course: CourseGeometry,
    start: Passage | null,
  ) {
    this.progress = {
      ...INITIAL_COURSE_PROGRESS,
      startT: start?.t ?? null,
      isEstimated: !!start?.isEstimated,
    };
    this.waypoints = getWaypoints(course);
    this.finishLine = createFinishLine(course);
    this.detector = this.createDetector();
  }

  addSegment(from: TrackPoint, to: TrackPoint): void {
    if (this.progress.finishT !== null) return;
    const passage = this.detector.addSegment(from, to);
    const pendingT = passage?.t ?? this.detector.getPendingT();
    if (pendingT === null) this.pendingPoints = [];
    else if (pendingT >= from.t) this.pendingPoints = [from, to];
    else this.pendingPoints.push(to);

    if (passage) this.completeLeg(passage, this.pendingPoints);
    else if (this.detector.isMissed) this.reportMissedMark();
    else if (pendingT === null && this.isFinishingEarly(from, to)) this.reportMissedMark();
  }

  private isOnLastLeg(): boolean {
    return this.progress.roundingTimes.length === this.course.marks.length;
  }

  private getLegStartT(): number {
    return this.progress.roundingTimes.at(-1) ?? this.progress.startT ?? -Infinity;
  }

  private completeLeg(passage: Passage, nextLegPoints: readonly TrackPoint[]): void {
    const t = Math.max(passage.t, this.getLegStartT());
    const isEstimated = this.progress.isEstimated || passage.isEstimated;
    const progress = { ...this.progress, isMarkMissed: false, isEstimated };
    if (this.isOnLastLeg()) {
      this.progress = { ...progress, finishT: t };
      return;
    }
    this.progress = { ...progress, roundingTimes: [...progress.roundingTimes, t] };
    this.detector = this.createDetector();
    this.pendingPoints = [];
    for (let index = 1; index < nextLegPoints.length; index++) {
      this.addSegment(nextLegPoints[index - 1]!, nextLegPoints[index]!);
    }
  }

  private createDetector(): LegDetector {
    const markIndex = this.progress.roundingTimes.length;
    const mark = this.course.marks[markIndex];
    const legStart = this.waypoints[markIndex]!;
    if (!mark) return createFinishDetector(this.finishLine, this.getLegStartT());
    return isGate(mark) ? new GateDetector(mark, legStart) : new MarkDetector(mark, legStart);
  }

  private isFinishingEarly(from: TrackPoint, to: TrackPoint): boolean {
    if (this.isOnLastLeg() || this.finishLine.findCrossing(from, to) === null) return false;
    const legIndex = this.progress.roundingTimes.length;
    // A boat that was over at the gun returns across a reused start line in the finishing direction.
    if (this.progress.startT === null && legIndex === 0) return false;
    const legStart = this.waypoints[legIndex]!;
    const isLegThroughLine =
      this.finishLine.getDistanceAheadM(legStart) < -ON_LINE_TOLERANCE_M &&
      this.finishLine.findCrossing(legStart, this.waypoints[legIndex + 1]!) !== null;
    return !isLegThroughLine;
  }

  private reportMissedMark(): void {
    if (!this.progress.isMarkMissed) this.progress = { ...this.progress, isMarkMissed: true };
  }
}
