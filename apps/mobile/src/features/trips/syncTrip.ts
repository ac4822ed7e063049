import { ApiError, type Course, hasErrorCode, toPosition } from "@tackwake/contracts";
import { getElapsedS, indexFrom, isSameGeometry, MINUTE_MS } from "@tackwake/sailing";
import type { ApiClient } from "../../api/apiClient";
import { findBestRun, listTripCourses, mayHoldTime } from "../../storage/tripCourses";
import { findTrip } from "../../storage/trips";
import type { UploadPayloads } from "../../sync/uploads";
import type { FeatureContext } from "../featureContext";

/** Track sent before the start and after the finish. A rounding next to the line is only decided after it. */
const TRACK_MARGIN_MS = MINUTE_MS / 2;

function findCourse(client: ApiClient, id: string): Promise<Course | null> {
  return client.callEndpoint("getCourse", { id }).catch((error: unknown) => {
    if (hasErrorCode(error, "course_not_found")) return null;
    throw error;
  });
}

async function submitBestTime(
  context: FeatureContext,
  client: ApiClient,
  userId: string,
  course: Course,
): Promise<void> {
  const { database, services, tripRepository } = context;
  const run = await database.read((sql) => findBestRun(sql, userId, course, services.clock.now()));
  if (!run) return;
  const elapsedS = getElapsedS(run);
  // The track leaves the phone only if it can improve the leaderboard.
  const { ownRow } = await client.callEndpoint("getLeaderboard", { id: course.id });
  if (ownRow && ownRow.elapsedS <= elapsedS) return;

  const points = await tripRepository.getTrack(run.tripId);
  const excerpt = points.slice(
    indexFrom(points, run.startT - TRACK_MARGIN_MS),
    indexFrom(points, run.finishT + TRACK_MARGIN_MS) + 1,
  );
  const track = excerpt.map((point) => toPosition(point));
  await client.callEndpoint("submitTime", {
    id: course.id,
    tripId: run.tripId,
    expiresAt: run.expiresAt,
    elapsedS,
    track,
  });
}

/** Brings the server in line with the trip's current state. Repeating it is harmless. */
export async function syncTrip(
  context: FeatureContext,
  client: ApiClient,
  userId: string,
  { tripId, courseIds }: UploadPayloads["syncTrip"],
): Promise<void> {
  const { trip, courses } = await context.tripRepository.enqueue(() =>
    context.database.read(async (sql) => ({
      trip: await findTrip(sql, "id", tripId),
      courses: await listTripCourses(sql, tripId),
    })),
  );
  // A trim can remove a trip's only run, which withdraws its time as deleting the trip does.
  if (trip && mayHoldTime(courses))
    await client.callEndpoint("setTripExpiry", { id: tripId, expiresAt: trip.expiresAt });
  else await client.callEndpoint("deleteTrip", { id: tripId });

  let refusal: ApiError | null = null;
  for (const id of courseIds) {
    const course = await findCourse(client, id);
    if (course) await submitBestTime(context, client, userId, course);
    // A race may use the host's private course, so only a solo time that cannot be posted is reported.
    const soloTime = courses.find(
      (link) => link.course.id === id && !link.raceId && link.bestStartT !== null,
    );
    if (soloTime && !(course && isSameGeometry(course, soloTime.course))) {
      refusal = new ApiError(
        course ? "time_not_verified" : "course_not_found",
        "The sailed course is not on the server",
      );
    }
  }
  if (refusal) throw refusal;
}
