import {
  ANALYSER_VERSION,
  analyseTrip,
  during,
  type Maneuver,
  type TimeSpan,
  type TrackPoint,
  type WindSample,
  type Work,
} from "@tackwake/sailing";
import type { Sql } from "../../platform/sqlite/sql";
import { type Trip, updateTrip } from "../../storage/trips";
import { maneuvers } from "../../storage/tripSeries";
import { outlineOf } from "./outline";

/** What the sailor can set that changes a trip's figures. */
export type Corrections = Pick<Trip, "trimFromT" | "trimToT" | "sailorWindDeg">;

export const UNCORRECTED: Corrections = { trimFromT: null, trimToT: null, sailorWindDeg: null };

export interface Analysed {
  figures: Partial<Trip> & Pick<Trip, "startedAt" | "endedAt">;
  maneuvers: Maneuver[];
}

/** The part of the trip that counts. */
export function countedSpan(trip: Pick<Trip, "trimFromT" | "trimToT" | "startedAt" | "endedAt">): TimeSpan {
  return { fromT: trip.trimFromT ?? trip.startedAt, toT: trip.trimToT ?? trip.endedAt };
}

/** A trim that leaves no track does not apply. */
export function countedPoints(
  points: readonly TrackPoint[],
  { fromT, toT }: TimeSpan,
): readonly TrackPoint[] {
  const counted = during(points, fromT, toT);
  return counted.length < 2 ? points : counted;
}

export function* analyse(
  points: readonly TrackPoint[],
  samples: readonly WindSample[],
  { trimFromT, trimToT, sailorWindDeg }: Corrections,
): Work<Analysed> {
  const times = { trimFromT, trimToT, startedAt: points[0]!.t, endedAt: points.at(-1)!.t };
  const counted = countedPoints(points, countedSpan(times));
  const { maneuvers: found, ...figures } = yield* analyseTrip(counted, { samples, sailorDeg: sailorWindDeg });
  return {
    figures: {
      ...figures,
      ...times,
      sailorWindDeg,
      outline: outlineOf(counted),
      analyserVersion: ANALYSER_VERSION,
    },
    maneuvers: found,
  };
}

export async function storeAnalysis(sql: Sql, tripId: string, analysed: Analysed): Promise<void> {
  await updateTrip(sql, tripId, analysed.figures);
  await maneuvers.replace(sql, tripId, analysed.maneuvers);
}
