import { type RaceEntry, type RaceRoom, TRACKING_GRACE_MS } from "@tackwake/contracts";
import { isStillRacing } from "@tackwake/sailing";

/** The user's boat, from joining until the trip is saved. It carries over into later races. */
export interface OwnBoat {
  tripId: string;
  /** Server time minus fix time. It is measured once, so that a resent fix keeps its time. */
  fixOffsetMs: number | null;
  /** The race that she last entered. */
  raceId: string;
  trackId: number;
  /** The server ignores her fixes before this time and up to this sequence number. */
  trackedFromT: number;
  afterSeq: number;
  /** The race's `decisionNumber` when she joined. Only a later decision can have removed her. */
  joinedAtDecision: number;
  /** False once she has retired or the race has ended. */
  isEntered: boolean;
}

/** The race that the user hosts or sails. */
export interface Participation {
  ticket: string;
  userId: string;
  room: RaceRoom;
  /** Null for a host who does not sail. */
  boat: OwnBoat | null;
}

export function findEntry({ entries }: RaceRoom, userId: string | undefined): RaceEntry | undefined {
  return entries.find((entry) => entry.userId === userId);
}

export function isHosting({ room, userId }: Participation): boolean {
  return room.race.hostId === userId && room.race.state !== "finished";
}

/** True while the boat is entered and has no result. */
export function isRacing({ room, userId, boat }: Participation): boolean {
  const entry = findEntry(room, userId);
  return Boolean(boat?.isEntered && entry && isStillRacing(entry));
}

/** The boat's clock offset, or null while sending is paused. The host may still revoke a result that pauses it. */
export function getSendingOffsetMs(
  participation: Participation | null,
  signedInUserId: string | null,
): number | null {
  if (!participation?.boat || participation.userId !== signedInUserId) return null;
  const entry = findEntry(participation.room, participation.userId);
  const isDeclaredDone = entry?.isSetByHost && (entry.status === "finished" || entry.reason === "retired");
  return isDeclaredDone ? null : participation.boat.fixOffsetMs;
}

/** Late fixes from before her finish are still sent, and the way home is not. */
export function getSendingUntilT(participation: Participation | null): number {
  const finishT = participation && findEntry(participation.room, participation.userId)?.finishT;
  return (finishT ?? Infinity) + TRACKING_GRACE_MS;
}
