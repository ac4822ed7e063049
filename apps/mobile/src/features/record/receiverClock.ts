import { type Instant, SECOND_MS } from "@tackwake/sailing";

/** Smaller steps of the wall clock are routine corrections. */
const CLOCK_CHANGE_THRESHOLD_MS = 3 * SECOND_MS;
/** The first fix may be a cached one, so one sample proves nothing. */
const MIN_SAMPLE_COUNT = 2;
const MAX_SAMPLE_COUNT = 30;

export interface ClockChange {
  wallClockStepMs: number;
  /** Equal to `wallClockStepMs` where fixes are stamped by the phone's clock (iOS), and 0 where by GPS time. */
  fixTimeStepMs: number;
}

/** Relates fix times to the uptime clock, because the receiver's time and the phone's can each be wrong alone. */
export class ReceiverClock {
  /** Uptime at arrival minus the time of the batch's newest fix. The smallest has the least delivery delay. */
  private lagsMs: number[] = [];
  private bootT: number | null = null;

  /** Returns the change of the clocks since the previous batch. */
  addBatch(newestFixT: number, arrival: Instant): ClockChange {
    const wallClockStepMs = this.measureWallClockStepMs(arrival);
    this.bootT = arrival.wallT - arrival.uptimeMs;

    const lagMs = arrival.uptimeMs - newestFixT;
    const lagChangeMs = lagMs - (this.lagsMs.at(-1) ?? lagMs);
    const fixTimeStepMs =
      Math.abs(lagChangeMs + wallClockStepMs) < Math.abs(lagChangeMs) ? wallClockStepMs : 0;
    this.lagsMs = [...this.lagsMs.map((earlierMs) => earlierMs - fixTimeStepMs), lagMs].slice(
      -MAX_SAMPLE_COUNT,
    );
    return { wallClockStepMs, fixTimeStepMs };
  }

  /** How far the wall clock has been set since the previous batch. */
  measureWallClockStepMs(now: Instant): number {
    const stepMs = this.bootT === null ? 0 : now.wallT - now.uptimeMs - this.bootT;
    return Math.abs(stepMs) >= CLOCK_CHANGE_THRESHOLD_MS ? stepMs : 0;
  }

  /** The time that a fix taken at `uptimeMs` would carry, or null while there are too few samples. */
  getFixT(uptimeMs: number): number | null {
    return this.lagsMs.length < MIN_SAMPLE_COUNT ? null : uptimeMs - Math.min(...this.lagsMs);
  }
}
