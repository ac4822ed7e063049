import type { TripAnalysis } from "@tackwake/sailing";
import type { Sql } from "../platform/sqlite/sql";

export type Retention = "permanent" | "h48";

export interface Trip extends Omit<TripAnalysis, "maneuvers"> {
  id: string;
  ownerId: string | null;
  source: "phone" | "watch" | "import";
  /** Null until the sailor or a file names it. */
  name: string | null;
  /** Tells that a track was imported before. */
  fingerprint: string | null;
  /** The times of the first and the last point, whatever the trim. */
  startedAt: number;
  endedAt: number;
  state: "recording" | "saved" | "expired";
  retention: Retention;
  expiresAt: number | null;
  /** 1 for a watch trip whose retention the sailor has not chosen yet. */
  isRetentionPending: 0 | 1;
  trimFromT: number | null;
  trimToT: number | null;
  sailorWindDeg: number | null;
  analyserVersion: number;
  courseId: string | null;
  courseTimeS: number | null;
  outline: string;
}

export type NewTrip = Pick<Trip, "id" | "source" | "state" | "startedAt" | "endedAt"> & Partial<Trip>;

export async function insertTripIfMissing(sql: Sql, trip: NewTrip): Promise<void> {
  const columns = Object.keys(trip);
  await sql.runAsync(
    `INSERT INTO trips (${columns.join()}) VALUES (${columns.map(() => "?").join()}) ON CONFLICT (id) DO NOTHING`,
    Object.values(trip),
  );
}

export async function updateTrip(sql: Sql, id: string, changes: Partial<Trip>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await sql.runAsync(`UPDATE trips SET ${assignments.join()} WHERE id = ?`, [...Object.values(changes), id]);
}

export async function findTrip(sql: Sql, by: "id" | "fingerprint", value: string): Promise<Trip | null> {
  const [trip] = await sql.getAllAsync<Trip>(`SELECT * FROM trips WHERE ${by} = ? AND state <> 'expired'`, [
    value,
  ]);
  return trip ?? null;
}

/** Newest first, starting after a given trip. */
export function listTrips(
  sql: Sql,
  after: Pick<Trip, "startedAt" | "id"> | null,
  limit: number,
): Promise<Trip[]> {
  return sql.getAllAsync<Trip>(
    `SELECT * FROM trips WHERE state = 'saved' AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? "", limit],
  );
}

export function tripsAnalysedBefore(sql: Sql, version: number): Promise<Pick<Trip, "id">[]> {
  return sql.getAllAsync("SELECT id FROM trips WHERE state = 'saved' AND analyserVersion < ?", [version]);
}

/** Takes the trips that are due off every screen, and returns all that wait to be deleted. */
export async function expireTrips(sql: Sql, now: number): Promise<Trip[]> {
  await sql.runAsync("UPDATE trips SET state = 'expired', fingerprint = NULL WHERE expiresAt <= ?", [now]);
  return sql.getAllAsync<Trip>("SELECT * FROM trips WHERE state = 'expired'", []);
}

/** Its points, wind and manoeuvres go with it. */
export async function deleteTrip(sql: Sql, id: string): Promise<void> {
  await sql.runAsync("DELETE FROM trips WHERE id = ?", [id]);
}
