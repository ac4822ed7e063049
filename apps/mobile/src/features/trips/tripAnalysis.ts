import {
  ANALYSER_VERSION,
  analyseTrip,
  during,
  findFastestRun,
  getElapsedS,
  isCompletedRun,
  type Maneuver,
  timeCourse,
  type TimeSpan,
  type TrackPoint,
  type WindSample,
  type Work,
} from "@tackwake/sailing";
import type { Sql } from "../../platform/sqlite/sql";
import { saveTripCourse, type TripCourse, type TripCourseLink } from "../../storage/tripCourses";
import { type Trip, updateTrip } from "../../storage/trips";
import { maneuvers } from "../../storage/tripSeries";
import { outlineOf } from "./outline";

/** What the sailor can set that changes a trip's figures. */
export type Corrections = Pick<Trip, "trimFromT" | "trimToT" | "sailorWindDeg">;

export const UNCORRECTED: Corrections = { trimFromT: null, trimToT: null, sailorWindDeg: null };

export interface TrackAnalysis {
  figures: Partial<Trip> & Pick<Trip, "startedAt" | "endedAt">;
  maneuvers: Maneuver[];
  courses: TripCourse[];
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

function* timeTripCourse(link: TripCourseLink, points: readonly TrackPoint[]): Work<TripCourse> {
  const timer = yield* timeCourse(link.course, during(points, link.fromT ?? -Infinity, link.toT ?? Infinity));
  const bestRun = findFastestRun(timer.runs.filter(({ isEstimated }) => !isEstimated));
  return {
    ...link,
    progress: findFastestRun(timer.runs) ?? timer.progress,
    bestStartT: bestRun?.startT ?? null,
    bestFinishT: bestRun?.finishT ?? null,
  };
}

export function* analyseTrack(
  points: readonly TrackPoint[],
  samples: readonly WindSample[],
  { trimFromT, trimToT, sailorWindDeg }: Corrections,
  courseLinks: readonly TripCourseLink[] = [],
): Work<TrackAnalysis> {
  const times = { trimFromT, trimToT, startedAt: points[0]!.t, endedAt: points.at(-1)!.t };
  const counted = countedPoints(points, countedSpan(times));
  const { maneuvers: detected, ...figures } = yield* analyseTrip(counted, {
    samples,
    sailorDeg: sailorWindDeg,
  });
  const courses: TripCourse[] = [];
  for (const link of courseLinks) courses.push(yield* timeTripCourse(link, counted));
  const lastCourse = courses.at(-1);
  return {
    figures: {
      ...figures,
      ...times,
      sailorWindDeg,
      outline: outlineOf(counted),
      analyserVersion: ANALYSER_VERSION,
      ownerId: lastCourse?.userId ?? null,
      courseId: lastCourse?.course.id ?? null,
      courseTimeS:
        lastCourse && isCompletedRun(lastCourse.progress) ? getElapsedS(lastCourse.progress) : null,
    },
    maneuvers: detected,
    courses,
  };
}

export async function storeAnalysis(sql: Sql, tripId: string, analysis: TrackAnalysis): Promise<void> {
  await updateTrip(sql, tripId, analysis.figures);
  await maneuvers.replace(sql, tripId, analysis.maneuvers);
  for (const course of analysis.courses) await saveTripCourse(sql, course);
}
