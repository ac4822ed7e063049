import { ApiError, DEFAULT_FINISH_WINDOW_MIN, DEFAULT_TIME_LIMIT_MIN } from "@tackwake/contracts";
import { COUNTDOWN_LENGTHS_S } from "@tackwake/sailing";
import type { EndpointRequest, Handler } from "../context";
import { getVisibleCourse } from "../courses/courses";
import { consumeQuota } from "../rateLimits";
import { openRoom, reopenRoom } from "../rooms/roomCodes";
import type { StoredRace } from "../stores/raceStore";
import type { Stores } from "../stores/stores";
import { createRaceNotFoundError, isHostOrEntrant, loadRaceData, toRaceRoom } from "./raceData";
import { MAX_RACE_DURATION_MS } from "./reconcileRace";

async function insertRace(
  stores: Stores,
  { input, user, now }: EndpointRequest<"createRace">,
  previous: StoredRace | null,
): Promise<void> {
  if (previous) {
    const latest = await stores.races.findRaceInRoom(previous.roomId, null);
    if (latest?.id !== previous.id || latest.state !== "finished") {
      throw new ApiError("race_changed", "previousRaceId must be the room's latest race, and finished");
    }
  }
  await getVisibleCourse(stores, input.courseId, user.id);
  await consumeQuota(stores, { limit: "roomsPerUser", subject: user.id }, now);
  const { roomId, code } = previous
    ? await reopenRoom(stores, previous.roomId)
    : await openRoom(stores, "race");
  await stores.races.insertRace({
    id: input.id,
    roomId,
    raceNumber: (previous?.raceNumber ?? 0) + 1,
    courseId: input.courseId,
    hostId: user.id,
    code,
    state: "open",
    createdAt: now,
    decisionNumber: 0,
    gunVersion: 0,
    signal: null,
    gunT: null,
    sequenceLengthS: previous?.sequenceLengthS ?? COUNTDOWN_LENGTHS_S[0],
    finishWindowMin: previous?.finishWindowMin ?? DEFAULT_FINISH_WINDOW_MIN,
    timeLimitMin: previous?.timeLimitMin ?? DEFAULT_TIME_LIMIT_MIN,
    deadlineT: now + MAX_RACE_DURATION_MS,
    endedAt: null,
  });
  await stores.publishMessages([{ type: "roomChanged", roomId }]);
}

/** With `previousRaceId` the race follows that one in the same room, and so keeps its ticket and sockets. */
export const createRace: Handler<"createRace"> = async ({ storage }, request) => {
  const { input, user } = request;
  const previous = input.previousRaceId ? await storage.races.findRace(input.previousRaceId) : null;
  if (input.previousRaceId && previous?.hostId !== user.id) throw createRaceNotFoundError();

  return storage.runExclusive(previous?.roomId ?? input.id, async (stores) => {
    if (!(await stores.races.findRace(input.id))) await insertRace(stores, request, previous);
    const data = await loadRaceData(stores, input.id);
    if (data.race.hostId !== user.id) throw createRaceNotFoundError();
    const room = await stores.rooms.findRoom("id", data.race.roomId);
    return { ticket: room!.ticket, room: toRaceRoom(data) };
  });
};

export const getRace: Handler<"getRace"> = async ({ storage }, { input, user }) => {
  const data = await loadRaceData(storage, input.id);
  if (!isHostOrEntrant(data, user.id)) throw createRaceNotFoundError();
  return toRaceRoom(data);
};
