import { MAX_UPLOADED_POSITIONS, type RaceRoom, toPosition, TRACKING_GRACE_MS } from "@tackwake/contracts";
import { during, isUsable, MINUTE_MS } from "@tackwake/sailing";
import type { ApiClient } from "../../api/apiClient";
import { findLastSeq, findLastSeqBefore, readFixes } from "../../storage/fixes";
import type { UploadPayloads } from "../../sync/uploads";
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
  const { database, account, tripRepository } = context;
  const { ticket, userId, boat: previousBoat } = target;
  const { id: raceId, createdAt } = target.room.race;
  const fixOffsetMs = previousBoat?.fixOffsetMs ?? null;
  const afterSeq = await database.read((sql) =>
    previousBoat && previousBoat.raceId !== raceId
      ? findLastSeqBefore(sql, tripId, createdAt - (fixOffsetMs ?? 0))
      : findLastSeq(sql, tripId),
  );
  const { trackId, room } = await account
    .getClient()
    .callEndpoint("joinRace", { id: raceId, ticket, tripId, afterSeq });
  // The empty span times nothing yet. The link makes the trip's retention and deletion reach the server.
  await tripRepository.linkCourse({ tripId, userId, raceId, course: room.course, fromT: 0, toT: 0 });
  const joinedAtDecision = room.race.decisionNumber;
  return {
    ticket,
    userId,
    room,
    boat: { tripId, fixOffsetMs, raceId, trackId, afterSeq, joinedAtDecision, isEntered: true },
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
    fromT: gunT === null ? createdAt : gunT - PRE_GUN_TRACK_MS,
    toT: endT + TRACKING_GRACE_MS,
    offsetMs: fixOffsetMs ?? 0,
  };
  const payload = { raceId, tripId, retiredAt, track: isScored || isDelivered ? null : track };
  await uploads.addUpload(userId, "completeEntry", payload).catch(() => undefined);
}

export async function uploadEntryCompletion(
  { database }: FeatureContext,
  client: ApiClient,
  { raceId, tripId, retiredAt, track }: UploadPayloads["completeEntry"],
): Promise<void> {
  const fixes = track ? await readFixes(database, tripId) : [];
  const positions = fixes.filter(isUsable).map((fix) => toPosition(fix, track?.offsetMs));
  const excerpt = track ? during(positions, track.fromT, track.toT).slice(0, MAX_UPLOADED_POSITIONS) : [];
  await client.callEndpoint("completeEntry", { id: raceId, tripId, retiredAt, track: excerpt });
}
