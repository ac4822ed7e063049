import type { Sql, SqlValue } from "@tackwake/mobile/src/platform/sqlite/sql";
import sqlite from "node-sqlite3-wasm";

/** Real SQLite, behind the same calls as expo-sqlite. */
export function openNodeSqlite(path = ":memory:"): Sql & { close(): void } {
  const database = new sqlite.Database(path);
  // This build has no shared memory, and needs the lock to itself to keep a write-ahead log.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async <Row>(source: string, params: SqlValue[]) => database.all(source, params) as Row[],
    close: () => database.close(),
  };
}
