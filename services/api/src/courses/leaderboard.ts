import { ApiError, LEADERBOARD_PAGE_SIZE, type Position, toFix } from "@tackwake/contracts";
import {
  buildTrack,
  type CourseGeometry,
  type CourseRun,
  DAY_MS,
  getElapsedS,
  timeCourse,
  type Work,
} from "@tackwake/sailing";
import type { Handler } from "../context";
import { consumeQuota } from "../rateLimits";
import { runInSlices } from "../runInSlices";
import { getVisibleCourse } from "./courses";

/** The phone times the whole trip and the server an excerpt with rounded coordinates. */
const TIME_TOLERANCE_S = 1;

function* findClaimedRun(
  course: CourseGeometry,
  track: Position[],
  elapsedS: number,
): Work<CourseRun | undefined> {
  const points = yield* buildTrack(track.map(toFix).sort((a, b) => a.t - b.t));
  const { runs } = yield* timeCourse(course, points);
  return runs.find((run) => !run.isEstimated && Math.abs(getElapsedS(run) - elapsedS) <= TIME_TOLERANCE_S);
}

export const getLeaderboard: Handler<"getLeaderboard"> = async ({ storage }, { user, input, now }) => {
  await getVisibleCourse(storage, input.id, user.id);
  const range = { offset: input.page * LEADERBOARD_PAGE_SIZE, limit: LEADERBOARD_PAGE_SIZE + 1 };
  const rows = await storage.leaderboard.listRows(input.id, range, now);
  return {
    rows: rows.slice(0, LEADERBOARD_PAGE_SIZE),
    ownRow: await storage.leaderboard.findRow(input.id, user.id, now),
    hasNextPage: rows.length > LEADERBOARD_PAGE_SIZE,
  };
};

/** Verifies `elapsedS` against `track`, and stores only the time. */
export const submitTime: Handler<"submitTime"> = async ({ storage }, { user, input, now }) => {
  const { id: courseId, tripId, expiresAt, track } = input;
  await consumeQuota(storage, { limit: "trackUploadsPerUser", subject: user.id }, now);
  // The lock keeps the geometry from changing between the check and the insert.
  return storage.runExclusive(courseId, async (stores) => {
    const course = await getVisibleCourse(stores, courseId, user.id);
    const run = await runInSlices(findClaimedRun(course, track, input.elapsedS));
    if (!run || run.finishT > now + DAY_MS) {
      throw new ApiError(
        "time_not_verified",
        `track holds no past, gap-free run with elapsedS ${input.elapsedS}`,
      );
    }
    if (expiresAt !== null && expiresAt <= now) return {};
    const time = { elapsedS: getElapsedS(run), achievedAt: run.finishT, expiresAt };
    await stores.leaderboard.saveIfFaster({ courseId, userId: user.id, tripId, raceId: null, ...time }, now);
    return {};
  });
};

export const setTripExpiry: Handler<"setTripExpiry"> = async ({ storage }, { user, input }) => {
  await storage.races.updateEntries(
    { userId: user.id, tripId: input.id },
    { tripExpiresAt: input.expiresAt },
  );
  await storage.leaderboard.setTripExpiry(user.id, input.id, input.expiresAt);
  return {};
};

export const deleteTrip: Handler<"deleteTrip"> = async ({ storage }, { user, input }) => {
  await storage.races.updateEntries({ userId: user.id, tripId: input.id }, { tripId: null });
  await storage.leaderboard.deleteTripEntries(user.id, input.id);
  return {};
};
