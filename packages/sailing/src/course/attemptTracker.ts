import type { TrackPoint } from "../track/fix";
import { Attempt, type CourseProgress } from "./attempt";
import type { CourseGeometry } from "./course";
import type { Passage } from "./passage";

/**
 * Resolves restarts. A start crossing after the first mark is ambiguous: a new start, a lap that passes
 * through the line, or the way back to a missed mark. Both readings are tracked until one completes a leg.
 */
export class AttemptTracker {
  private current: Attempt;
  private alternative: Attempt | null = null;

  constructor(
    private readonly course: CourseGeometry,
    start: Passage | null,
  ) {
    this.current = new Attempt(course, start);
  }

  get progress(): CourseProgress {
    return this.current.progress;
  }

  addStart(start: Passage): void {
    const restart = new Attempt(this.course, start);
    const { roundingTimes, isMarkMissed } = this.progress;
    if (roundingTimes.length === 0) {
      this.current = restart;
    } else if (isMarkMissed) {
      this.alternative = this.current;
      this.current = restart;
    } else {
      this.alternative = restart;
    }
  }

  addSegment(from: TrackPoint, to: TrackPoint): void {
    if (advanceAttempt(this.current, from, to)) {
      this.alternative = null;
    } else if (this.alternative && advanceAttempt(this.alternative, from, to)) {
      this.current = this.alternative;
      this.alternative = null;
    }
  }
}

/** Returns true if the segment completes a leg. */
function advanceAttempt(attempt: Attempt, from: TrackPoint, to: TrackPoint): boolean {
  const roundedCount = attempt.progress.roundingTimes.length;
  attempt.addSegment(from, to);
  return attempt.progress.roundingTimes.length > roundedCount || attempt.progress.finishT !== null;
}
