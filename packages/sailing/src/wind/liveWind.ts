import { SteadyCourse } from "../maneuvers/steadyCourse";
import { TackFinder } from "../maneuvers/tackFinder";
import type { TrackPoint } from "../track/fix";
import { type Shift, ShiftWatch } from "./shiftWatch";
import { correctedByTacks } from "./windDirection";

/** Enough to hold the last few tacks among the gybes. */
const RECENT_SWINGS = 12;

/** The wind as known while sailing: the latest forecast, corrected by the tacks so far. */
export class LiveWind {
  private readonly course = new SteadyCourse();
  private readonly watch = new ShiftWatch();
  private readonly tacks = new TackFinder(() => this.forecastDeg!);
  private lastT = 0;
  forecastDeg: number | null = null;

  push(point: TrackPoint): void {
    const way = this.course.push(point);
    if (!way) return;
    this.lastT = way.t;
    this.watch.push(way);
    if (this.forecastDeg !== null) this.tacks.push(way);
  }

  get shift(): Shift | null {
    const { forecastDeg } = this;
    if (forecastDeg === null) return null;
    const corrected = correctedByTacks(() => forecastDeg, this.tacks.swings.slice(-RECENT_SWINGS));
    return this.watch.shift(corrected?.(this.lastT) ?? forecastDeg);
  }
}
