import { ApiError, liveSessionSchema, type Room } from "@tackwake/contracts";
import { isHostOrEntrant, loadRaceDetails, type RaceData, toRaceRoom } from "../races/raceData";
import type { StoredRoom, StoredShare } from "../stores/roomStore";
import type { Stores } from "../stores/stores";
import { isRoomOpen } from "./roomCodes";

export interface ShareData {
  kind: "share";
  share: StoredShare;
}

/** A room with its shared trip or its latest race. */
export type RoomData = (RaceData | ShareData) & { room: StoredRoom };

export function createRoomNotFoundError(): ApiError {
  return new ApiError("room_not_found", "ticket is unknown or has expired");
}

export async function getRoomByTicket(
  stores: Stores,
  ticket: string,
  userId: string | null,
): Promise<StoredRoom> {
  const room = await stores.rooms.findRoom("ticket", ticket);
  if (!room) throw createRoomNotFoundError();
  if (room.kind === "race" && !userId) throw new ApiError("unauthorized", "A race requires a bearer token");
  return room;
}

export async function loadRoomData(stores: Stores, roomId: string): Promise<RoomData | null> {
  const room = await stores.rooms.findRoom("id", roomId);
  if (!room) return null;
  if (room.kind === "share") {
    const [share] = await stores.shares.listShares("roomId", roomId);
    return share ? { kind: "share", share, room } : null;
  }
  const race = await stores.races.findRaceInRoom(roomId, null);
  return race && { ...(await loadRaceDetails(stores, race)), room };
}

/** The host and the entrants keep access after the room closes, for corrected results and "Race again". */
export function canAccessRoom(data: RoomData, userId: string | null, now: number): boolean {
  return (
    isRoomOpen(data.room, now) || (data.kind === "race" && userId !== null && isHostOrEntrant(data, userId))
  );
}

export function getTrackIds(data: RaceData | ShareData): number[] {
  if (data.kind === "share") return [data.share.trackId];
  return data.entries.filter(({ isRemoved }) => !isRemoved).map(({ trackId }) => trackId);
}

export function toRoom(data: RoomData): Room {
  return data.kind === "race"
    ? toRaceRoom(data)
    : { kind: "share", session: liveSessionSchema.parse(data.share) };
}
