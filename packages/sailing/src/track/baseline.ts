import { clamp } from "../series";
import { knots, SECOND_MS } from "../units";

/** One step at 1 s, and five, with room for a receiver's uneven beat. */
const SHORTEST_MS = 0.8 * SECOND_MS;
const LONGEST_MS = 4.5 * SECOND_MS;
const TOLERABLE_JITTER_KN = 0.4;
/** One wild fix must not make a clean track look noisy. */
const WILDEST_JITTER_KN = 4;
const MEMORY_STEPS = 30;

/**
 * How long a stretch of track a speed must be derived over. Some logs round positions or times so
 * coarsely that a steady 6 kn reads 4, 8, 4, 8. A clean log keeps every second's detail.
 */
export class Baseline {
  spanMs = SHORTEST_MS;
  private jitterKn = 0;
  private lastKn = NaN;
  private lastChangeKn = NaN;

  push(stepM: number, stepMs: number): void {
    const speedKn = knots(stepM, stepMs);
    const changeKn = speedKn - this.lastKn;
    // A change that the next step takes back is noise. A real one stays.
    const takenBackKn =
      changeKn * this.lastChangeKn < 0
        ? Math.min(Math.abs(changeKn), Math.abs(this.lastChangeKn), WILDEST_JITTER_KN)
        : 0;
    this.jitterKn += (takenBackKn - this.jitterKn) / MEMORY_STEPS;
    this.spanMs = clamp((stepMs * this.jitterKn) / TOLERABLE_JITTER_KN, SHORTEST_MS, LONGEST_MS);
    this.lastKn = speedKn;
    this.lastChangeKn = changeKn;
  }
}
