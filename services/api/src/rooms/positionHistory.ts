import { ROOM_RETENTION_MS, type TrackPosition } from "@tackwake/contracts";
import { SECOND_MS } from "@tackwake/sailing";
import type { Handler } from "../context";
import { loadRaceData } from "../races/raceData";
import { isRoomOpen } from "./roomCodes";
import { createRoomNotFoundError, getRoomByTicket, getTrackIds, loadRoomData } from "./roomData";

const PAGE_ROW_COUNT = 10_000;
/** Every entrant downloads the whole fleet for the replay, which needs no more than one position per interval. */
const REPLAY_INTERVAL_MS = 4 * SECOND_MS;

function downsamplePositions(positions: readonly TrackPosition[]): TrackPosition[] {
  const getIntervalIndex = ({ t }: TrackPosition): number => Math.floor(t / REPLAY_INTERVAL_MS);
  return positions.filter((position, index) => {
    const next = positions[index + 1];
    return next?.trackId !== position.trackId || getIntervalIndex(next) !== getIntervalIndex(position);
  });
}

export const listPositions: Handler<"listPositions"> = async ({ storage }, { input, user, now }) => {
  const room = await getRoomByTicket(storage, input.ticket, user?.id ?? null);
  const data = input.raceId
    ? await loadRaceData(storage, input.raceId)
    : await loadRoomData(storage, room.id);
  if (!data || !isRoomOpen(room, now)) throw createRoomNotFoundError();
  if (data.kind === "race") {
    // "Race again" keeps the room open, but not the previous race's positions.
    const { roomId, endedAt } = data.race;
    if (roomId !== room.id || now >= (endedAt ?? Infinity) + ROOM_RETENTION_MS)
      throw createRoomNotFoundError();
  }

  const rows = await storage.tracks.listPositions(getTrackIds(data), input.after, PAGE_ROW_COUNT);
  return {
    positions: data.kind === "race" ? downsamplePositions(rows) : rows,
    next: rows[PAGE_ROW_COUNT - 1] ?? null,
  };
};
