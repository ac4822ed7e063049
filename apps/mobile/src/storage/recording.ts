import type { Sql } from "../platform/sqlite/sql";

/** The trip in progress. Its times are the phone's, not the receiver's. */
export interface Recording {
  tripId: string;
  startedAt: number;
  /** When it last showed signs of life, which tells a short crash from a flat battery. */
  aliveAt: number;
  /** Set between Stop and Save. */
  stoppedAt: number | null;
}

export async function readRecording(sql: Sql): Promise<Recording | null> {
  const [recording] = await sql.getAllAsync<Recording>(
    "SELECT tripId, startedAt, aliveAt, stoppedAt FROM recording",
    [],
  );
  return recording ?? null;
}

export async function writeRecording(
  sql: Sql,
  { tripId, startedAt, aliveAt, stoppedAt }: Recording,
): Promise<void> {
  await sql.runAsync(
    "REPLACE INTO recording (onlyRow, tripId, startedAt, aliveAt, stoppedAt) VALUES (1, ?, ?, ?, ?)",
    [tripId, startedAt, aliveAt, stoppedAt],
  );
}

export async function clearRecording(sql: Sql): Promise<void> {
  await sql.runAsync("DELETE FROM recording", []);
}
