import { chooseWind, type KnownWind } from "../analyseTrip";
import { turnDeg, twaDeg } from "../geometry/angles";
import { STEERAGE_KN } from "../maneuvers/maneuver";
import { SteadyCourse, type Way } from "../maneuvers/steadyCourse";
import type { TrackPoint } from "../track/fix";
import { knots, metresSailed, SECOND_MS } from "../units";
import { stepThrough, type Work } from "../work";

export const POLAR_BIN_DEG = 10;
/** A bin or a tack with less sailing than this is noise. */
const MIN_SAMPLE_DURATION_MS = 20 * SECOND_MS;
const UPWIND_TWA_DEG = { min: 25, max: 60 };
/** A faster change of course is a manoeuvre, whose low speed says nothing about that wind angle. */
const MAX_STEADY_TURN_DEG_PER_S = 4;

export interface PolarPoint {
  /** The centre of the bin; positive on port tack. */
  twaDeg: number;
  speedKn: number;
}

export interface SailingPerformance {
  best10SKn: number | null;
  best500MKn: number | null;
  /** In ascending `twaDeg`. Empty without wind, and the upwind figures are then null. */
  polar: PolarPoint[];
  upwindPortKn: number | null;
  upwindStarboardKn: number | null;
  tackingAngleDeg: number | null;
}

/** A mean weighted by duration, since the fixes of a file are not evenly spaced. */
class TimeAverage {
  private weightedSum = 0;
  private durationMs = 0;

  addSample(value: number, durationMs: number): void {
    this.weightedSum += value * durationMs;
    this.durationMs += durationMs;
  }

  getMean(): number | null {
    return this.durationMs < MIN_SAMPLE_DURATION_MS ? null : this.weightedSum / this.durationMs;
  }
}

/** Finds the fastest unbroken stretch that satisfies `isLongEnough`. */
class FastestStretch {
  speedKn: number | null = null;
  private log: { t: number; totalM: number }[] = [];
  private startIndex = 0;

  constructor(private readonly isLongEnough: (distanceM: number, durationMs: number) => boolean) {}

  addPoint({ t, afterGap }: TrackPoint, speedKn: number): void {
    if (afterGap) this.startIndex = this.log.length;
    const previous = this.log.at(-1);
    const totalM = previous ? previous.totalM + metresSailed(speedKn, t - previous.t) : 0;
    this.log.push({ t, totalM });

    const isLongEnoughFrom = (index: number): boolean =>
      index < this.log.length && this.isLongEnough(totalM - this.log[index]!.totalM, t - this.log[index]!.t);
    while (isLongEnoughFrom(this.startIndex + 1)) this.startIndex++;
    if (!isLongEnoughFrom(this.startIndex)) return;
    const start = this.log[this.startIndex]!;
    this.speedKn = Math.max(this.speedKn ?? 0, knots(totalM - start.totalM, t - start.t));
  }
}

/** Speeds are capped at `maxSpeedKn`, the trip's spike-free maximum. */
export function* analysePerformance(
  points: readonly TrackPoint[],
  wind: KnownWind,
  maxSpeedKn: number,
): Work<SailingPerformance> {
  const best10S = new FastestStretch((_, durationMs) => durationMs >= 10 * SECOND_MS);
  const best500M = new FastestStretch((distanceM) => distanceM >= 500);
  const course = new SteadyCourse();
  const ways: Way[] = [];
  yield* stepThrough(points, (point) => {
    best10S.addPoint(point, Math.min(point.speedKn, maxSpeedKn));
    best500M.addPoint(point, Math.min(point.speedKn, maxSpeedKn));
    const way = course.push(point);
    if (way) ways.push(way);
  });

  const { windAt } = yield* chooseWind(ways, wind);
  const bins = Array.from({ length: 360 / POLAR_BIN_DEG }, () => new TimeAverage());
  const port = { speed: new TimeAverage(), angle: new TimeAverage() };
  const starboard = { speed: new TimeAverage(), angle: new TimeAverage() };
  let previous: Way | null = null;
  yield* stepThrough(windAt ? ways : [], (way) => {
    const before = previous;
    previous = way;
    if (!before || way.afterGap || way.speedKn < STEERAGE_KN) return;
    const durationMs = way.t - before.t;
    if (
      Math.abs(turnDeg(before.courseDeg, way.courseDeg)) >
      (MAX_STEADY_TURN_DEG_PER_S * durationMs) / SECOND_MS
    )
      return;

    const angleDeg = twaDeg(way.courseDeg, windAt!(way.t));
    const speedKn = Math.min(way.speedKn, maxSpeedKn);
    bins[Math.floor((angleDeg + 180) / POLAR_BIN_DEG)]?.addSample(speedKn, durationMs);
    if (Math.abs(angleDeg) < UPWIND_TWA_DEG.min || Math.abs(angleDeg) >= UPWIND_TWA_DEG.max) return;
    const tack = angleDeg > 0 ? port : starboard;
    tack.speed.addSample(speedKn, durationMs);
    tack.angle.addSample(Math.abs(angleDeg), durationMs);
  });

  const [portDeg, starboardDeg] = [port.angle.getMean(), starboard.angle.getMean()];
  return {
    best10SKn: best10S.speedKn,
    best500MKn: best500M.speedKn,
    polar: bins.flatMap((bin, index) => {
      const speedKn = bin.getMean();
      return speedKn === null ? [] : { twaDeg: (index + 0.5) * POLAR_BIN_DEG - 180, speedKn };
    }),
    upwindPortKn: port.speed.getMean(),
    upwindStarboardKn: starboard.speed.getMean(),
    tackingAngleDeg: portDeg === null || starboardDeg === null ? null : portDeg + starboardDeg,
  };
}
