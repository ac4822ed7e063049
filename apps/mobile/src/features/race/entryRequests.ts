import { type RaceRoom, TRACKING_GRACE_MS } from "@tackwake/contracts";
import { MINUTE_MS } from "@tackwake/sailing";
import { findLastSeq, findLastSeqBefore } from "../../storage/fixes";
import type { FeatureContext } from "../featureContext";
import { findEntry, type Participation } from "./participation";

/** Enough track before the gun to place the boat at it. */
const PRE_GUN_TRACK_MS = MINUTE_MS;

/** Enters the trip in progress in `target.room`. `target.boat` is her boat in the previous race, if she sails on. */
export async function requestEntry(
  context: FeatureContext,
  target: Participation,
  tripId: string,
): Promise<Participation> {
  const { database, account, tripRepository, uploads } = context;
  const { ticket, userId, boat: previousBoat } = target;
  const { id: raceId, createdAt } = target.room.race;
  const fixOffsetMs = previousBoat?.fixOffsetMs ?? null;
  const afterSeq = await database.read((sql) =>
    previousBoat && previousBoat.raceId !== raceId
      ? findLastSeqBefore(sql, tripId, createdAt - (fixOffsetMs ?? 0))
      : findLastSeq(sql, tripId),
  );
  const { trackId, trackedFromT, room } = await account
    .getClient()
    .callEndpoint("joinRace", { id: raceId, ticket, tripId, afterSeq });
  // A retirement that is still queued would otherwise end the new entry.
  await uploads.removeUploads(({ type, payload }) => type === "completeEntry" && payload.raceId === raceId);
  // The empty span times nothing yet. The link makes the trip's retention and deletion reach the server.
  await tripRepository.linkCourse({ tripId, userId, raceId, course: room.course, fromT: 0, toT: 0 });
  const joinedAtDecision = room.race.decisionNumber;
  return {
    ticket,
    userId,
    room,
    boat: { tripId, fixOffsetMs, raceId, trackId, trackedFromT, afterSeq, joinedAtDecision, isEntered: true },
  };
}

interface EntryEnding {
  /** The race that the boat was entered in, as last seen. */
  room: RaceRoom;
  retiredAt: number | null;
  /** By the phone's own scoring. */
  finishT: number | null;
  /** True if the socket has delivered every stored fix. */
  isDelivered: boolean;
}

/** Queues the end of the entry, with the track if the server may lack part of it. */
export async function queueEntryCompletion(
  { uploads, connections }: FeatureContext,
  { userId, boat }: Participation,
  { room, retiredAt, finishT, isDelivered }: EntryEnding,
): Promise<void> {
  const { raceId, tripId, fixOffsetMs } = boat!;
  const { gunT, createdAt, endedAt } = room.race;
  const isScored = findEntry(room, userId)?.status === "finished";
  const endT = Math.min(
    finishT ?? Infinity,
    retiredAt ?? Infinity,
    endedAt ?? connections.serverClock.getServerT(),
  );
  const track = {
    tripId,
    fromT: gunT === null ? createdAt : gunT - PRE_GUN_TRACK_MS,
    toT: endT + TRACKING_GRACE_MS,
    offsetMs: fixOffsetMs ?? 0,
  };
  const payload = { raceId, tripId, retiredAt, track: isScored || isDelivered ? null : track };
  await uploads.addUpload(userId, "completeEntry", payload).catch(() => undefined);
}
