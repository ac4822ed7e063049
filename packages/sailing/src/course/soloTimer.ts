import type { TrackPoint } from "../track/fix";
import { SECOND_MS } from "../units";
import { stepThrough, type Work } from "../work";
import { type CourseProgress, INITIAL_COURSE_PROGRESS } from "./attempt";
import { AttemptTracker } from "./attemptTracker";
import type { CourseGeometry } from "./course";
import { createStartLine } from "./courseLines";
import type { DirectedLine } from "./directedLine";
import { findLinePassage } from "./passage";

/** A completed attempt. */
export interface CourseRun extends CourseProgress {
  startT: number;
  finishT: number;
}

export function isCompletedRun(progress: CourseProgress): progress is CourseRun {
  return progress.startT !== null && progress.finishT !== null;
}

export function getElapsedS({ startT, finishT }: Pick<CourseRun, "startT" | "finishT">): number {
  return Math.round((finishT - startT) / SECOND_MS);
}

/** Durations of the completed legs. They are differences of rounded totals, so they add up to the elapsed time. */
export function getLegTimesS(
  startT: number,
  { roundingTimes, finishT }: Pick<CourseProgress, "roundingTimes" | "finishT">,
): number[] {
  const legEndTimes = finishT === null ? roundingTimes : [...roundingTimes, finishT];
  const totalsS = legEndTimes.map((t) => getElapsedS({ startT, finishT: t }));
  return totalsS.map((totalS, index) => totalS - (totalsS[index - 1] ?? 0));
}

export function findFastestRun(runs: readonly CourseRun[]): CourseRun | null {
  return [...runs].sort((a, b) => a.finishT - a.startT - (b.finishT - b.startT))[0] ?? null;
}

/** Times a boat sailing a course alone, one point at a time. It rearms after each finish. */
export class SoloTimer {
  /** The attempt under way, or the last one. Its identity changes only when its value does. */
  progress = INITIAL_COURSE_PROGRESS;
  readonly runs: CourseRun[] = [];
  private readonly startLine: DirectedLine;
  private tracker: AttemptTracker | null = null;
  private previous: TrackPoint | null = null;

  constructor(private readonly course: CourseGeometry) {
    this.startLine = createStartLine(course);
  }

  addPoint(point: TrackPoint): void {
    const { previous } = this;
    this.previous = point;
    if (!previous) return;

    const start = findLinePassage(this.startLine, previous, point);
    if (start && this.tracker) this.tracker.addStart(start);
    else if (start) this.tracker = new AttemptTracker(this.course, start);
    if (!this.tracker) return;

    this.tracker.addSegment(previous, point);
    this.progress = this.tracker.progress;
    if (!isCompletedRun(this.progress)) return;
    this.runs.push(this.progress);
    this.tracker = null;
  }
}

export function* timeCourse(course: CourseGeometry, points: readonly TrackPoint[]): Work<SoloTimer> {
  const timer = new SoloTimer(course);
  yield* stepThrough(points, (point) => timer.addPoint(point));
  return timer;
}
