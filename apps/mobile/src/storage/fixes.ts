import type { Fix, Timed } from "@tackwake/sailing";
import type { Sql } from "../platform/sqlite/sql";
import type { Database } from "./database";
import { recordedPoints, trackPoints } from "./tripSeries";

const FIXES_PER_PAGE = 4000;

/** Numbers the fixes in order of arrival, and returns those that were new. */
export async function appendFixes(sql: Sql, tripId: string, fixes: readonly Fix[]): Promise<Fix[]> {
  if (fixes.length === 0) return [];
  const earliestT = fixes.reduce((earliest, { t }) => Math.min(earliest, t), Infinity);
  const stored = await sql.getAllAsync<Timed>("SELECT t FROM trackPoints WHERE tripId = ? AND t >= ?", [
    tripId,
    earliestT,
  ]);
  const knownTimes = new Set(stored.map(({ t }) => t));
  const newFixes: Fix[] = [];
  for (const fix of fixes) {
    if (!knownTimes.has(fix.t)) newFixes.push(fix);
    knownTimes.add(fix.t);
  }
  const lastSeq = await findLastSeq(sql, tripId);
  await recordedPoints.add(
    sql,
    tripId,
    newFixes.map((fix, index) => ({ ...fix, seq: lastSeq + index + 1 })),
  );
  return newFixes;
}

/** In time order. Reads by pages, so that the screen and the recorder get their turns. */
export async function readFixes(database: Database, tripId: string): Promise<Fix[]> {
  const fixes: Fix[] = [];
  for (;;) {
    const page = await database.read((sql) => trackPoints.read(sql, tripId, fixes.at(-1)?.t, FIXES_PER_PAGE));
    fixes.push(...page);
    if (page.length < FIXES_PER_PAGE) return fixes;
  }
}

/** Returns 0 for a trip without fixes. */
export async function findLastSeq(sql: Sql, tripId: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ seq: number | null }>(
    "SELECT max(seq) AS seq FROM trackPoints WHERE tripId = ? AND seq IS NOT NULL",
    [tripId],
  );
  return row?.seq ?? 0;
}

export async function findLastSeqBefore(sql: Sql, tripId: string, t: number): Promise<number> {
  const [row] = await sql.getAllAsync<{ seq: number }>(
    "SELECT seq FROM trackPoints WHERE tripId = ? AND t < ? ORDER BY t DESC LIMIT 1",
    [tripId, t],
  );
  return row?.seq ?? 0;
}

export function readFixesBySeq(
  sql: Sql,
  tripId: string,
  range: { afterSeq: number; lastSeq: number },
): Promise<Fix[]> {
  // Without the hint, SQLite scans the whole trip by its primary key.
  return sql.getAllAsync(
    `SELECT t, lat, lon, speedKn, cogDeg, accuracyM FROM trackPoints INDEXED BY trackPointsByArrival
     WHERE tripId = ? AND seq > ? AND seq <= ? ORDER BY seq`,
    [tripId, range.afterSeq, range.lastSeq],
  );
}
