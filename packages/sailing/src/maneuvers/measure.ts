import { betweenDeg, meanDeg, RAD_PER_DEG, turnDeg, twaDeg } from "../geometry/angles";
import { during, indexFrom, mean } from "../series";
import type { TrackPoint } from "../track/fix";
import { metresSailed, SECOND_MS } from "../units";
import { type Maneuver, type Swing, WIDEST_TACKING_ANGLE_DEG } from "./maneuver";

/** The window reaches this far to each side of the moment she passes through the wind. */
const HALF_WINDOW_MS = 10 * SECOND_MS;
/** Entry and exit speed are averaged over this long, outside the window. */
const APPROACH_MS = 10 * SECOND_MS;
const RECOVERED_SHARE = 0.98;
const RECOVERED_FOR_MS = 4 * SECOND_MS;
/** Any slowness beyond this is the wind's doing, not the manoeuvre's. */
const LONGEST_RECOVERY_MS = 30 * SECOND_MS;
/** No boat loses this much speed and has it back a second later. */
const GLITCH_KN_PER_S = 1.5;
/** Further off the wind's axis, she came out on another point of sail, and the entry rate is no measure. */
const LOPSIDED_DEG = 25;

/** What a swing cost. `windFromDeg` is null when the wind is unknown. */
export function measureManeuver(
  points: readonly TrackPoint[],
  swing: Swing,
  next: Swing | undefined,
  windFromDeg: number | null,
): Maneuver {
  const opensT = Math.min(swing.t - HALF_WINDOW_MS, swing.fromT);
  const closesT = Math.max(swing.t + HALF_WINDOW_MS, swing.toT);
  const untilT = Math.min(closesT + LONGEST_RECOVERY_MS, Math.max(closesT, next?.fromT ?? Infinity));
  const around = unbrokenAround(points, swing.t, opensT - APPROACH_MS, untilT);

  const entry = around.slice(0, Math.max(1, indexFrom(around, opensT + 1)));
  const onward = around.slice(entry.length - 1);
  const exitAt = Math.min(indexFrom(onward, closesT), onward.length - 1);
  const exit = during(onward, onward[exitAt]!.t, onward[exitAt]!.t + APPROACH_MS);
  const slowestAt = indexOfSlowest(onward, exitAt);

  const entrySpeedKn = meanSpeedKn(entry);
  const minSpeedKn = onward[slowestAt]!.speedKn;
  const holdsSpeedFrom = (t: number): boolean =>
    meanSpeedKn(during(onward, t, t + RECOVERED_FOR_MS)) >= RECOVERED_SHARE * entrySpeedKn;
  const recoveredAt = onward.findIndex(
    ({ t }, index) => index >= slowestAt && t >= swing.toT && holdsSpeedFrom(t),
  );
  const untilRecovered = recoveredAt < 0 ? onward : onward.slice(0, recoveredAt + 1);

  return {
    type: swing.type,
    t: swing.t,
    entrySpeedKn,
    minSpeedKn,
    exitSpeedKn: meanSpeedKn(exit),
    retentionPct: entrySpeedKn > 0 ? (minSpeedKn / entrySpeedKn) * 100 : 100,
    ...(windFromDeg === null
      ? { twaBeforeDeg: null, twaAfterDeg: null, lostM: null }
      : {
          twaBeforeDeg: Math.round(twaDeg(swing.beforeDeg, windFromDeg)),
          twaAfterDeg: Math.round(twaDeg(swing.afterDeg, windFromDeg)),
          lostM: metresLost(
            { entry, untilRecovered, exit },
            swing.type === "tack" ? windFromDeg : windFromDeg + 180,
          ),
        }),
  };
}

function meanSpeedKn(points: TrackPoint[]): number {
  return mean(points.map(({ speedKn }) => speedKn));
}

function meanCourseDeg(points: TrackPoint[]): number {
  return meanDeg(points.map(({ cogDeg }) => cogDeg));
}

/** The points of a span and their neighbours outside it, stopping short at any gap. */
function unbrokenAround(points: readonly TrackPoint[], t: number, fromT: number, toT: number): TrackPoint[] {
  let first = Math.min(indexFrom(points, t), points.length - 1);
  let last = first;
  while (first > 0 && points[first]!.t > fromT && !points[first]!.afterGap) first--;
  while (points[last]!.t < toT && points[last + 1]?.afterGap === false) last++;
  return points.slice(first, last + 1);
}

function indexOfSlowest(points: TrackPoint[], lastIndex: number): number {
  let slowest = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const point = points[index]!;
    const dipsFrom = (other: TrackPoint | undefined): boolean =>
      !!other && other.speedKn - point.speedKn > (GLITCH_KN_PER_S * Math.abs(other.t - point.t)) / SECOND_MS;
    const glitch = dipsFrom(points[index - 1]) && dipsFrom(points[index + 1]);
    if (!glitch && point.speedKn < points[slowest]!.speedKn) slowest = index;
  }
  return slowest;
}

/** Progress along the wind's axis at the entry rate, less the progress made. */
function metresLost(
  { entry, untilRecovered, exit }: Record<"entry" | "untilRecovered" | "exit", TrackPoint[]>,
  towardsDeg: number,
): number | null {
  // Her two courses show the axis at that moment. The trip's wind would charge every shift to the helm.
  const axisDeg = betweenDeg(meanCourseDeg(entry), meanCourseDeg(exit), 0.5);
  const offAxisDeg = turnDeg(axisDeg, towardsDeg);
  const turnedDeg = turnDeg(meanCourseDeg(entry), meanCourseDeg(exit));
  if (Math.abs(offAxisDeg) > LOPSIDED_DEG || Math.abs(turnedDeg) > WIDEST_TACKING_ANGLE_DEG) return null;

  const vmgKn = (point: TrackPoint): number =>
    point.speedKn * Math.cos((point.cogDeg - axisDeg) * RAD_PER_DEG);
  const entryVmgKn = mean(entry.map(vmgKn));
  let lostM = 0;
  for (let index = 1; index < untilRecovered.length; index++) {
    const point = untilRecovered[index]!;
    lostM += metresSailed(entryVmgKn - vmgKn(point), point.t - untilRecovered[index - 1]!.t);
  }
  return lostM;
}
