import { ApiError, MAX_BOAT_COUNT, RESULT_CORRECTION_WINDOW_MS } from "@tackwake/contracts";
import { NO_DECLARATIONS } from "@tackwake/sailing";
import type { EndpointRequest, Handler } from "../context";
import { consumeQuota } from "../rateLimits";
import type { StoredRace } from "../stores/raceStore";
import type { Stores } from "../stores/stores";
import {
  CLOCK_TOLERANCE_MS,
  createInitialProgress,
  filterTrackedPositions,
  loadBoatScorer,
} from "./boatScorer";
import { createRaceNotFoundError, type RaceData, toRaceRoom } from "./raceData";
import { updateRaceExclusively } from "./raceTransaction";

/** A boat that sails on from the previous race is tracked from this one's creation, even if she was offline then. */
async function getTrackedFromT(
  { races }: Stores,
  race: StoredRace,
  { input, user, now }: EndpointRequest<"joinRace">,
): Promise<number> {
  const previous = await races.findRaceInRoom(race.roomId, race.raceNumber - 1);
  const previousEntries = previous ? await races.listEntries(previous.id) : [];
  const isSailingOn = previousEntries.some(
    ({ userId, tripId }) => userId === user.id && tripId === input.tripId,
  );
  return isSailingOn ? race.createdAt : now;
}

async function enterBoat(
  stores: Stores,
  data: RaceData,
  request: EndpointRequest<"joinRace">,
): Promise<void> {
  const { race, entries } = data;
  const { input, user, now } = request;
  const room = await stores.rooms.findRoom("ticket", input.ticket);
  if (room?.id !== race.roomId) throw createRaceNotFoundError();
  const existing = entries.find(({ userId }) => userId === user.id);
  if (existing?.isRemoved) throw new ApiError("removed_from_race", "The host has removed this entry");
  if (race.state === "finished") throw new ApiError("race_over", 'The race is in state "finished"');

  const key = { raceId: race.id, userId: user.id };
  const tracking = { tripId: input.tripId, tripExpiresAt: null, trackedUntilT: null, isTrackComplete: false };
  if (existing) {
    if (existing.tripId === input.tripId && !existing.isTrackComplete) return;
    await stores.tracks.resetAckedSeq(existing.trackId, input.afterSeq);
    return stores.races.updateEntries(key, { ...tracking, trackedFromT: now, retiredAt: null });
  }
  if (entries.filter(({ isRemoved }) => !isRemoved).length >= MAX_BOAT_COUNT) {
    throw new ApiError("race_full", `A race takes at most ${MAX_BOAT_COUNT} boats`);
  }
  await stores.races.insertEntry({
    ...key,
    ...tracking,
    ...NO_DECLARATIONS,
    ...createInitialProgress(race.gunVersion),
    trackId: await stores.tracks.insertTrack({ raceId: race.id }, input.afterSeq),
    trackedFromT: await getTrackedFromT(stores, race, request),
    status: "joined",
    isRemoved: false,
  });
}

export const joinRace: Handler<"joinRace"> = async (context, request) => {
  const data = await updateRaceExclusively(context, request.input.id, (stores, current) =>
    enterBoat(stores, current, request),
  );
  const entry = data.entries.find(({ userId }) => userId === request.user.id)!;
  return { trackId: entry.trackId, trackedFromT: entry.trackedFromT, room: toRaceRoom(data) };
};

/** The phone's last word on an entry: a retirement, and any track that the socket could not deliver. */
export const completeEntry: Handler<"completeEntry"> = async (context, { input, user, now }) => {
  await consumeQuota(context.storage, { limit: "trackUploadsPerUser", subject: user.id }, now);
  await updateRaceExclusively(context, input.id, async (stores, data) => {
    const { race } = data;
    const entry = data.entries.find(({ userId, tripId }) => userId === user.id && tripId === input.tripId);
    // These are repeats, or queued requests that a later join has superseded.
    if (!entry || entry.isRemoved || entry.isTrackComplete) return;
    if (input.retiredAt !== null && input.retiredAt < entry.trackedFromT - CLOCK_TOLERANCE_MS) return;
    if (now >= (race.endedAt ?? Infinity) + RESULT_CORRECTION_WINDOW_MS) {
      throw new ApiError("race_over", "The race ended more than 48 hours ago");
    }

    const leftAt = Math.min(input.retiredAt ?? now, now);
    if (race.endedAt === null && entry.hostResult === null && leftAt < (race.gunT ?? Infinity)) {
      await stores.tracks.deleteTrack(entry.trackId);
      return stores.races.deleteEntry(entry);
    }
    const retiredAt = leftAt < (race.endedAt ?? Infinity) ? leftAt : null;
    const changes = { retiredAt, trackedUntilT: entry.trackedUntilT ?? retiredAt, isTrackComplete: true };
    await stores.races.updateEntries({ raceId: race.id, userId: user.id }, changes);
    if (entry.finishT !== null) return;
    const lateTrack = filterTrackedPositions(input.track, { ...entry, ...changes }, race, now);
    const scorer = await loadBoatScorer(stores, data, entry.trackId, lateTrack);
    const progress = scorer.getScoredProgress();
    // The stored positions may be deleted by now, so a track that reaches further is newer whatever its count.
    if ((progress.lastFixT ?? 0) < (entry.lastFixT ?? 0)) return;
    await stores.races.saveProgress(entry, {
      ...progress,
      fixCount: Math.max(progress.fixCount, entry.fixCount),
    });
  });
  return {};
};
