import type { Fix } from "@tackwake/sailing";
import type { Sql } from "../platform/sqlite/sql";
import type { Database } from "./database";
import { trackPoints } from "./tripSeries";

const FIXES_PER_PAGE = 4000;

/** Numbers the fixes in order of arrival, and returns those that were new. */
export async function appendFixes(sql: Sql, tripId: string, fixes: readonly Fix[]): Promise<Fix[]> {
  const added: Fix[] = [];
  for (const fix of fixes) {
    const { changes } = await sql.runAsync(
      `INSERT OR IGNORE INTO trackPoints (tripId, t, lat, lon, speedKn, cogDeg, accuracyM, seq)
       VALUES (?1, ?, ?, ?, ?, ?, ?,
         1 + coalesce((SELECT max(seq) FROM trackPoints WHERE tripId = ?1 AND seq IS NOT NULL), 0))`,
      [tripId, fix.t, fix.lat, fix.lon, fix.speedKn, fix.cogDeg, fix.accuracyM],
    );
    if (changes > 0) added.push(fix);
  }
  return added;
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
