import { compassDeg } from "../geometry/angles";
import { bearingDeg, distanceM } from "../geometry/earth";
import { knots } from "../units";
import { stepThrough, type Work } from "../work";
import { Baseline } from "./baseline";
import { FASTEST_BOAT_KN, type Fix, GAP_MS, MOVING_KN, type TrackPoint } from "./fix";
import { FixFilter } from "./fixFilter";

/** Turns fixes, given in time order, into track points. */
export class Track {
  private readonly filter = new FixFilter((fix, stepM) => this.add(fix, stepM));
  private readonly baseline = new Baseline();
  /** From the start of the baseline to the newest point. */
  private recent: TrackPoint[] = [];
  /** A fix with none before it takes its motion from the one after. */
  private leading: Fix | null = null;

  constructor(private readonly onPoint: (point: TrackPoint) => void) {}

  push(fix: Fix): void {
    this.filter.push(fix);
  }

  finish(): void {
    this.filter.finish();
  }

  private add(fix: Fix, stepM: number | null): void {
    if (stepM === null) {
      this.leading = fix;
      return;
    }
    if (this.leading) {
      const afterJump = this.recent.length > 0;
      const runKn = knots(stepM, fix.t - this.leading.t);
      const first = toPoint(this.leading, runKn, bearingDeg(this.leading, fix), 0, afterJump);
      this.leading = null;
      this.recent = [first];
      this.onPoint(first);
    }

    const { recent } = this;
    const previous = recent[recent.length - 1]!;
    this.baseline.push(stepM, fix.t - previous.t);
    while (recent[1] && (recent[1].afterGap || fix.t - recent[1].t >= this.baseline.spanMs)) recent.shift();
    const base = recent[0]!;
    const runM = base === previous ? stepM : distanceM(base, fix);
    const runDeg = runM > 0 ? bearingDeg(base, fix) : previous.cogDeg;
    const point = toPoint(fix, knots(runM, fix.t - base.t), runDeg, stepM, fix.t - previous.t > GAP_MS);
    recent.push(point);
    this.onPoint(point);
  }
}

/** An unknown speed or course arrives as −1 from iOS and as 0 from Android. */
function toPoint(fix: Fix, runKn: number, runDeg: number, stepM: number, afterGap: boolean): TrackPoint {
  const { t, lat, lon, speedKn, cogDeg, accuracyM } = fix;
  const lowest = runKn < MOVING_KN ? 0 : Number.MIN_VALUE;
  return {
    t,
    lat,
    lon,
    speedKn: speedKn !== null && speedKn >= lowest && speedKn <= FASTEST_BOAT_KN ? speedKn : runKn,
    cogDeg: cogDeg !== null && cogDeg > 0 && cogDeg <= 360 ? compassDeg(cogDeg) : runDeg,
    accuracyM,
    stepM,
    afterGap,
  };
}

/** The track of a whole trip: two points or more, or none. */
export function* buildTrack(fixes: readonly Fix[]): Work<TrackPoint[]> {
  const points: TrackPoint[] = [];
  const track = new Track((point) => points.push(point));
  yield* stepThrough(fixes, (fix) => track.push(fix));
  track.finish();
  return points;
}
