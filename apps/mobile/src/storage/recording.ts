import type { Sql } from "../platform/sqlite/sql";

/** The trip in progress. Its times are on the phone's clock, not the receiver's. */
export interface Recording {
  tripId: string;
  startedAt: number;
  /** The time of the last write, which distinguishes a short crash from a flat battery. */
  aliveAt: number;
  /** Set between Stop and Save. */
  stoppedAt: number | null;
  /** Added to each fix's time, to cancel changes of the phone's clock during the trip. */
  fixShiftMs: number;
}

const COLUMNS = "tripId, startedAt, aliveAt, stoppedAt, fixShiftMs";

export async function readRecording(sql: Sql): Promise<Recording | null> {
  const [recording] = await sql.getAllAsync<Recording>(`SELECT ${COLUMNS} FROM recording`, []);
  return recording ?? null;
}

export async function writeRecording(sql: Sql, recording: Recording): Promise<void> {
  const { tripId, startedAt, aliveAt, stoppedAt, fixShiftMs } = recording;
  const values = [tripId, startedAt, aliveAt, stoppedAt, fixShiftMs];
  await sql.runAsync(`REPLACE INTO recording (onlyRow, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?)`, values);
}

export async function clearRecording(sql: Sql): Promise<void> {
  await sql.runAsync("DELETE FROM recording", []);
}
