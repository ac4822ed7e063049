import type { Maneuver, Swing } from "./maneuvers/maneuver";
import { measureManeuver } from "./maneuvers/measure";
import { SteadyCourse, type Way } from "./maneuvers/steadyCourse";
import { TackFinder } from "./maneuvers/tackFinder";
import { TurnFinder } from "./maneuvers/turnFinder";
import { TripLog, type TripStatistics } from "./statistics/tripLog";
import type { TrackPoint } from "./track/fix";
import { guessWindDeg } from "./wind/guessWind";
import { correctedByTacks, type WindDirection, windDirectionFrom } from "./wind/windDirection";
import { type WindSample, type WindStatistics, windStatistics } from "./wind/windSample";
import { stage, stepThrough, type Work } from "./work";

/** Raise it when a change gives other results: stored analyses are then redone. */
export const ANALYSER_VERSION = 1;

/** Whose wind direction the true wind angles rest on. */
export type WindBasis = "none" | "forecast" | "track" | "sailor";

export interface TripAnalysis extends TripStatistics, WindStatistics {
  windBasis: WindBasis;
  /** That direction, halfway through the trip. With no basis it is a guess, only offered to the sailor. */
  windUsedDeg: number | null;
  maneuvers: Maneuver[];
}

export interface KnownWind {
  samples: readonly WindSample[];
  sailorDeg: number | null;
}

/** `points` holds two or more. */
export function* analyseTrip(points: readonly TrackPoint[], wind: KnownWind): Work<TripAnalysis> {
  const log = new TripLog();
  const course = new SteadyCourse();
  const ways: Way[] = [];
  const sail = (point: TrackPoint): void => {
    log.push(point);
    const way = course.push(point);
    if (way) ways.push(way);
  };
  yield* stage(0, 0.5, stepThrough(points, sail));

  const { windBasis, windAt } = yield* stage(0.5, 0.7, chooseWind(ways, wind));
  const swings = yield* stage(0.7, 0.9, findSwings(ways, windAt));
  const maneuvers: Maneuver[] = [];
  for (const [index, swing] of swings.entries()) {
    maneuvers.push(measureManeuver(points, swing, swings[index + 1], windAt?.(swing.t) ?? null));
    yield 0.9 + (0.1 * index) / swings.length;
  }

  const span = { fromT: points[0]!.t, toT: points.at(-1)!.t };
  return {
    ...log.statistics,
    ...windStatistics(wind.samples, span),
    windBasis,
    windUsedDeg: windAt?.((span.fromT + span.toT) / 2) ?? guessWindDeg(swings, maneuvers),
    maneuvers,
  };
}

export function* chooseWind(
  ways: readonly Way[],
  { samples, sailorDeg }: KnownWind,
): Work<{ windBasis: WindBasis; windAt: WindDirection | null }> {
  if (sailorDeg !== null) return { windBasis: "sailor", windAt: () => sailorDeg };
  if (samples.length === 0) return { windBasis: "none", windAt: null };
  const forecast = windDirectionFrom(samples);
  const corrected = correctedByTacks(forecast, yield* findSwings(ways, forecast));
  return corrected ? { windBasis: "track", windAt: corrected } : { windBasis: "forecast", windAt: forecast };
}

function* findSwings(ways: readonly Way[], windAt: WindDirection | null): Work<Swing[]> {
  const finder = windAt ? new TackFinder(windAt) : new TurnFinder();
  yield* stepThrough(ways, (way) => finder.push(way));
  finder.finish();
  return finder.swings;
}
