import type { RaceRoom, TrackPosition } from "@tackwake/contracts";
import type { Sql } from "../platform/sqlite/sql";

/** A race that the user hosted or sailed, as the server last reported it. */
export interface ArchivedRace {
  ticket: string;
  userId: string;
  /** Null if the user only hosted, or has deleted the trip. */
  tripId: string | null;
  room: RaceRoom;
}

export async function saveRace(sql: Sql, { ticket, userId, tripId, room }: ArchivedRace): Promise<void> {
  await sql.runAsync(
    `INSERT INTO races (id, createdAt, ticket, userId, room, tripId)
     VALUES (?, ?, ?, ?, ?, (SELECT id FROM trips WHERE id = ?))
     ON CONFLICT (id) DO UPDATE
       SET userId = excluded.userId, room = excluded.room, tripId = coalesce(excluded.tripId, tripId)`,
    [room.race.id, room.race.createdAt, ticket, userId, JSON.stringify(room), tripId],
  );
}

/** Newest first. */
export async function listRaces(
  sql: Sql,
  field: "id" | "tripId" | "userId",
  value: string,
  createdAfterT = 0,
): Promise<ArchivedRace[]> {
  const rows = await sql.getAllAsync<Omit<ArchivedRace, "room"> & { room: string }>(
    `SELECT ticket, userId, tripId, room FROM races WHERE ${field} = ? AND createdAt > ? ORDER BY createdAt DESC`,
    [value, createdAfterT],
  );
  return rows.map((row) => ({ ...row, room: JSON.parse(row.room) }));
}

export function readFleetTrack(sql: Sql, tripId: string, trackId: number): Promise<TrackPosition[]> {
  return sql.getAllAsync(
    "SELECT trackId, t, lat, lon, speedKn, cogDeg FROM fleetPositions WHERE tripId = ? AND trackId = ? ORDER BY t",
    [tripId, trackId],
  );
}

export async function deleteFleetPositionsBefore(sql: Sql, t: number): Promise<void> {
  await sql.runAsync("DELETE FROM fleetPositions WHERE t <= ?", [t]);
}

export async function deleteRacesWithoutTrip(sql: Sql, createdBeforeT: number): Promise<void> {
  await sql.runAsync("DELETE FROM races WHERE tripId IS NULL AND createdAt <= ?", [createdBeforeT]);
}
