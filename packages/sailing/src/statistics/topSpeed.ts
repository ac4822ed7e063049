import type { TrackPoint } from "../track/fix";
import { SECOND_MS } from "../units";

/** Seven fixes at 1 s. A five-second surf fills most of it, and a spike does not. */
const WINDOW_MS = 5.5 * SECOND_MS;
const FEWEST_POINTS = 3;

/** The highest speed that the boat held for most of any few seconds. */
export class TopSpeed {
  speedKn = 0;
  private readonly window: TrackPoint[] = [];

  push(point: TrackPoint): void {
    const { window } = this;
    window.push(point);
    while (window.length > FEWEST_POINTS && point.t - window[1]!.t >= WINDOW_MS) window.shift();

    const full = window.length >= FEWEST_POINTS && point.t - window[0]!.t >= WINDOW_MS;
    if (!full || point.speedKn <= this.speedKn) return;
    const speeds = window.map(({ speedKn }) => speedKn).sort((a, b) => a - b);
    this.speedKn = Math.max(this.speedKn, speeds[(speeds.length - 1) >> 1]!);
  }
}
