import { type CourseProgress, INITIAL_COURSE_PROGRESS } from "../course/attempt";
import { AttemptTracker } from "../course/attemptTracker";
import { type CourseGeometry, interpolatePosition } from "../course/course";
import { createFinishLine, createStartLine } from "../course/courseLines";
import { type DirectedLine, LINE_EXTENSION_M } from "../course/directedLine";
import { findLinePassage, type Passage } from "../course/passage";
import type { Fix, TrackPoint } from "../track/fix";
import { Track } from "../track/track";

/** A boat less than this far over at the gun has started, because GPS cannot prove otherwise. */
const OVER_EARLY_TOLERANCE_M = 10;

export interface RaceProgress extends CourseProgress {
  /** True from the gun until a boat that was over the line returns and starts. */
  isOverEarly: boolean;
  /** The last crossing in the finishing direction, valid or not. The host may accept it as her finish. */
  lastFinishCrossingT: number | null;
}

export const INITIAL_RACE_PROGRESS: RaceProgress = {
  ...INITIAL_COURSE_PROGRESS,
  isOverEarly: false,
  lastFinishCrossingT: null,
};

/** Scores one boat against one gun, one point at a time. The phone and the server both run it. */
export class RaceScorer {
  /** Its identity changes only when its value does. */
  progress = INITIAL_RACE_PROGRESS;
  private readonly startLine: DirectedLine;
  private readonly finishLine: DirectedLine;
  private tracker: AttemptTracker | null = null;
  private previous: TrackPoint | null = null;

  constructor(
    private readonly course: CourseGeometry,
    private readonly gunT: number,
  ) {
    this.startLine = createStartLine(course);
    this.finishLine = createFinishLine(course);
  }

  addPoint(point: TrackPoint): void {
    const { previous } = this;
    this.previous = point;
    if (!previous || point.t < this.gunT || this.progress.finishT !== null) return;

    const progressBefore = this.tracker?.progress;
    const tracker = (this.tracker ??= new AttemptTracker(this.course, this.judgeGun(previous, point)));
    const start = findLinePassage(this.startLine, previous, point);
    const canRestart = tracker.progress.startT === null || tracker.progress.roundingTimes.length === 0;
    if (start && start.t >= this.gunT && canRestart) tracker.addStart(start);
    tracker.addSegment(previous, point);

    const finishCrossing = findLinePassage(this.finishLine, previous, point);
    if (tracker.progress === progressBefore && !finishCrossing) return;
    this.progress = {
      ...tracker.progress,
      isOverEarly: this.progress.isOverEarly && tracker.progress.startT === null,
      lastFinishCrossingT: finishCrossing?.t ?? this.progress.lastFinishCrossingT,
    };
  }

  /** Returns the start of a boat that is within tolerance over the line at the gun, and flags one beyond it. */
  private judgeGun(from: TrackPoint, to: TrackPoint): Passage | null {
    if (from.t > this.gunT) return null;
    const position = interpolatePosition(from, to, (this.gunT - from.t) / (to.t - from.t));
    const overLineM = this.startLine.getDistanceAheadM(position);
    if (overLineM <= 0) return null;
    const start = { t: this.gunT, isEstimated: to.afterGap };
    // Interpolation across a gap is no evidence that she crossed before the gun.
    if (to.afterGap && this.startLine.findCrossing(from, to) !== null) return start;
    if (overLineM > OVER_EARLY_TOLERANCE_M) {
      this.progress = { ...this.progress, isOverEarly: true };
      return null;
    }
    return this.startLine.getDistanceOutsideM(position) <= LINE_EXTENSION_M ? start : null;
  }
}

/** Filters and scores `fixes`, which are in time order. */
export function scoreFixes(course: CourseGeometry, gunT: number, fixes: readonly Fix[]): RaceProgress {
  const scorer = new RaceScorer(course, gunT);
  const track = new Track((point) => scorer.addPoint(point));
  for (const fix of fixes) track.push(fix);
  return scorer.progress;
}
