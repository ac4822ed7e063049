import type { Sql } from "@tackwake/mobile/src/platform/sqlite/sql";

/** The real database, whose commits fail as SQLite's do while the disk is full. */
export function onFillableDisk(sql: Sql, isFull: () => boolean): Sql {
  return {
    getAllAsync: (source, params) => sql.getAllAsync(source, params),
    runAsync: (source, params) => sql.runAsync(source, params),
    async execAsync(source) {
      if (source === "COMMIT" && isFull()) throw new Error("database or disk is full");
      await sql.execAsync(source);
    },
  };
}
