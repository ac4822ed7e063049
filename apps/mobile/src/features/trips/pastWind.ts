import {
  HOUR_MS,
  indexFrom,
  MINUTE_MS,
  nearestInTime,
  type TrackPoint,
  type WindSample,
} from "@tackwake/sailing";
import type { WindService } from "../../platform/wind/windService";

const SAMPLE_COVERS_MS = 45 * MINUTE_MS;
const CHECKED_EVERY_MS = 10 * MINUTE_MS;
/** One request covers this much of a passage, at the place where she was halfway. */
const STRETCH_MS = 6 * HOUR_MS;
/** The rest of a very long log is fetched the next time that it is opened. */
const MOST_REQUESTS = 40;

/** Past wind for the parts of a track that have none. */
export async function fetchMissingWind(
  wind: WindService,
  points: readonly TrackPoint[],
  known: readonly WindSample[],
): Promise<WindSample[]> {
  const isCovered = (t: number): boolean =>
    Math.abs((nearestInTime(known, t)?.t ?? Infinity) - t) <= SAMPLE_COVERS_MS;
  const found = new Map<number, WindSample>();
  let requests = 0;
  for (let first = 0; first < points.length && requests < MOST_REQUESTS;) {
    const fromT = points[first]!.t;
    if (isCovered(fromT)) {
      first = indexFrom(points, fromT + CHECKED_EVERY_MS);
      continue;
    }
    const end = indexFrom(points, fromT + STRETCH_MS);
    const samples = await wind.past(points[(first + end) >> 1]!, { fromT, toT: points[end - 1]!.t });
    for (const sample of samples) if (!isCovered(sample.t)) found.set(sample.t, sample);
    requests++;
    first = end;
  }
  return [...found.values()];
}
