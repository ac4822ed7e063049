import type { Sql } from "../platform/sqlite/sql";

/** Returns the size of the largest file imported under `tripId`, or null. The record outlives the trip. */
export async function findImportedByteCount(sql: Sql, tripId: string): Promise<number | null> {
  const [row] = await sql.getAllAsync<{ byteCount: number }>(
    "SELECT byteCount FROM watchTrips WHERE tripId = ?",
    [tripId],
  );
  return row?.byteCount ?? null;
}

export async function saveImportedByteCount(sql: Sql, tripId: string, byteCount: number): Promise<void> {
  await sql.runAsync("REPLACE INTO watchTrips (tripId, byteCount) VALUES (?, ?)", [tripId, byteCount]);
}
