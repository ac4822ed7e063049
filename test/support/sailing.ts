import {
  analyseTrip,
  atOnce,
  betweenDeg,
  buildTrack,
  deadReckon,
  type Fix,
  metresSailed,
} from "@tackwake/sailing";

export const NOON = Date.parse("2027-07-14T12:00:00Z");
export const KIEL = { lat: 54.47, lon: 10.26 };

export interface Leg {
  s: number;
  kn: number;
  cog: number;
  /** Speed and course change evenly from the leg before, instead of at once. */
  gradually?: boolean;
}

/** One exact fix a second along the legs. */
export function sail(legs: Leg[], { from = KIEL, t = NOON } = {}): Fix[] {
  const fixes = [{ t, ...from, speedKn: legs[0].kn, cogDeg: legs[0].cog, accuracyM: 4 }];
  for (const { s, kn, cog, gradually } of legs) {
    const start = fixes.at(-1);
    for (let second = 1; second <= s; second++) {
      const share = gradually ? second / s : 1;
      const speedKn = start.speedKn + (kn - start.speedKn) * share;
      const cogDeg = betweenDeg(start.cogDeg, cog, share);
      const last = fixes.at(-1);
      fixes.push({
        ...last,
        ...deadReckon(last, cogDeg, metresSailed(speedKn, 1000)),
        t: last.t + 1000,
        speedKn,
        cogDeg,
      });
    }
  }
  return fixes;
}

/** Ten seconds from one course to the other, slowest halfway. */
export function turn(fromCog: number, toCog: number, slowestKn = 3, exitKn = 5): Leg[] {
  return [
    { s: 5, kn: slowestKn, cog: betweenDeg(fromCog, toCog, 0.5), gradually: true },
    { s: 5, kn: exitKn, cog: toCog, gradually: true },
  ];
}

/** The specification's tack: 045° to 315° in 10 s, at 6, 3 and 5 kn. */
export const ONE_TACK: Leg[] = [{ s: 60, kn: 6, cog: 45 }, ...turn(45, 315), { s: 60, kn: 5, cog: 315 }];

/** Into a northerly. */
export function beat(tacks: number, boardS = 60): Leg[] {
  const cogOf = (board: number) => (board % 2 ? 315 : 45);
  return Array.from({ length: tacks + 1 }, (_, board) => [
    ...(board > 0 ? turn(cogOf(board - 1), cogOf(board)) : []),
    { s: boardS, kn: 6, cog: cogOf(board) },
  ]).flat();
}

export function positionsOnly(fixes: Fix[]): Fix[] {
  return fixes.map((fix) => ({ ...fix, speedKn: null, cogDeg: null, accuracyM: null }));
}

export function windFrom(dirDeg: number, t = NOON) {
  return { t, dirDeg, speedKn: 12, gustKn: 17, source: "open-meteo" };
}

export function trackOf(fixes: Fix[]) {
  return atOnce(buildTrack(fixes));
}

export function analysed(fixes: Fix[], windDeg: number | null = null) {
  return atOnce(
    analyseTrip(trackOf(fixes), { samples: windDeg === null ? [] : [windFrom(windDeg)], sailorDeg: null }),
  );
}
