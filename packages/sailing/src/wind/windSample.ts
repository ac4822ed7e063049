import { compassDeg, meanDeg } from "../geometry/angles";
import { during, mean, nearestInTime, type Timed, type TimeSpan } from "../series";

export interface WindSample extends Timed {
  speedKn: number;
  gustKn: number | null;
  /** Where it comes from. */
  dirDeg: number;
  source: string;
}

export interface WindStatistics {
  windAvgKn: number | null;
  gustMaxKn: number | null;
  windDirPrevDeg: number | null;
}

/** Over the samples within a span, and those nearest to its ends. */
export function windStatistics(samples: readonly WindSample[], { fromT, toT }: TimeSpan): WindStatistics {
  if (samples.length === 0) return { windAvgKn: null, gustMaxKn: null, windDirPrevDeg: null };
  const felt = during(samples, nearestInTime(samples, fromT)!.t, nearestInTime(samples, toT)!.t);
  const gustsKn = felt.flatMap(({ gustKn }) => gustKn ?? []);
  return {
    windAvgKn: mean(felt.map(({ speedKn }) => speedKn)),
    gustMaxKn: gustsKn.length > 0 ? Math.max(...gustsKn) : null,
    windDirPrevDeg: compassDeg(Math.round(meanDeg(felt.map(({ dirDeg }) => dirDeg)))),
  };
}
