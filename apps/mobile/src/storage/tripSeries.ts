import type { TrackPosition } from "@tackwake/contracts";
import type { Fix, Maneuver, Timed, WindSample } from "@tackwake/sailing";
import type { Sql, SqlValue } from "../platform/sqlite/sql";

/** Thirty times as fast as a statement for each row. */
const ROWS_PER_INSERT = 500;

/** A table of timed rows that belong to a trip. */
class TripSeries<Row extends Timed & Record<keyof Row, SqlValue>> {
  constructor(
    private readonly table: string,
    private readonly columns: readonly (keyof Row & string)[],
  ) {}

  read(sql: Sql, tripId: string, afterT = Number.MIN_SAFE_INTEGER, limit = -1): Promise<Row[]> {
    return sql.getAllAsync<Row>(
      `SELECT ${this.columns.join()} FROM ${this.table} WHERE tripId = ? AND t > ? ORDER BY t LIMIT ?`,
      [tripId, afterT, limit],
    );
  }

  async add(
    sql: Sql,
    tripId: string,
    rows: readonly Row[],
    onAdded?: (count: number) => void,
  ): Promise<void> {
    const placeholders = `(?1${",?".repeat(this.columns.length)})`;
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      const batch = rows.slice(from, from + ROWS_PER_INSERT);
      const values: SqlValue[] = [tripId];
      for (const row of batch) for (const column of this.columns) values.push(row[column]);
      await sql.runAsync(
        `INSERT INTO ${this.table} (tripId, ${this.columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
        values,
      );
      onAdded?.(batch.length);
    }
  }

  async replace(sql: Sql, tripId: string, rows: readonly Row[]): Promise<void> {
    await sql.runAsync(`DELETE FROM ${this.table} WHERE tripId = ?`, [tripId]);
    await this.add(sql, tripId, rows);
  }
}

const FIX_COLUMNS = ["t", "lat", "lon", "speedKn", "cogDeg", "accuracyM"] as const;

export const trackPoints = new TripSeries<Fix>("trackPoints", FIX_COLUMNS);
/** The same table, with the sequence number that only the phone's own recordings have. */
export const recordedPoints = new TripSeries<Fix & { seq: number }>("trackPoints", [...FIX_COLUMNS, "seq"]);

export const windSamples = new TripSeries<WindSample>("windSamples", [
  "t",
  "speedKn",
  "gustKn",
  "dirDeg",
  "source",
]);

export const maneuvers = new TripSeries<Maneuver>("maneuvers", [
  "type",
  "t",
  "entrySpeedKn",
  "minSpeedKn",
  "exitSpeedKn",
  "retentionPct",
  "twaBeforeDeg",
  "twaAfterDeg",
  "lostM",
]);

export const fleetPositions = new TripSeries<TrackPosition>("fleetPositions", [
  "trackId",
  "t",
  "lat",
  "lon",
  "speedKn",
  "cogDeg",
]);
