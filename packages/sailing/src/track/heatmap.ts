import { lonNear, offsetBetween } from "../geometry/earth";
import type { TrackPoint } from "./fix";

/** The lowest speed of each band: blue, green, yellow, orange, red. */
export const SPEED_BANDS_KN = [0, 4, 8, 12, 16] as const;

/** A point this close to the straight line through its neighbours adds nothing to the picture. */
const STRAIGHT_M = 0.3;
/** Without a cap, a long gentle curve would be straightened one point at a time. */
const MOST_SKIPPED = 12;

export function speedBand(speedKn: number): number {
  let band = SPEED_BANDS_KN.length - 1;
  while (band > 0 && speedKn < SPEED_BANDS_KN[band]!) band--;
  return band;
}

/** A stretch of track in one colour. Longitudes run on past ±180, so the line is unbroken there. */
export interface HeatRun {
  band: number;
  gap: boolean;
  line: [lon: number, lat: number][];
}

export class Heatmap {
  runs: HeatRun[] = [];
  private anchor: TrackPoint | undefined;
  private tip: TrackPoint | undefined;
  private tipLon = 0;
  private skipped = 0;

  push(point: TrackPoint): void {
    const { tip, tipLon } = this;
    this.tip = point;
    this.tipLon = lonNear(point.lon, tip ? tipLon : point.lon);
    if (!tip) return;

    const band = speedBand(point.speedKn);
    let run = this.runs.at(-1);
    if (run?.band !== band || run.gap !== point.afterGap) {
      run = { band, gap: point.afterGap, line: [[tipLon, tip.lat]] };
      this.runs.push(run);
    }
    if (run.line.length > 1 && this.skipped < MOST_SKIPPED && isStraight(this.anchor!, tip, point)) {
      run.line.pop();
      this.skipped++;
    } else {
      this.anchor = tip;
      this.skipped = 0;
    }
    run.line.push([this.tipLon, point.lat]);
  }

  /** Hands over what is drawn so far. The next run starts where these end. */
  cut(): HeatRun[] {
    const { runs } = this;
    this.runs = [];
    return runs;
  }
}

function isStraight(from: TrackPoint, via: TrackPoint, to: TrackPoint): boolean {
  const first = offsetBetween(from, via);
  const second = offsetBetween(via, to);
  const onward = first.eastM * second.eastM + first.northM * second.northM >= 0;
  const across = Math.abs(first.eastM * second.northM - first.northM * second.eastM);
  return (
    onward && across <= STRAIGHT_M * Math.hypot(first.eastM + second.eastM, first.northM + second.northM)
  );
}
