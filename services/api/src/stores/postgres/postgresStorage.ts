import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { runner as runMigrations } from "node-pg-migrate";
import pg from "pg";
import type { Storage, Stores } from "../stores";
import { createAccountStore, createRateLimitStore } from "./accounts";
import { NotificationListener, publishMessages } from "./bus";
import { createCourseStore } from "./courses";
import { createLeaderboardStore } from "./leaderboard";
import { createRaceStore } from "./races";
import { createRoomStore, createShareStore } from "./rooms";
import { SqlClient } from "./sqlClient";
import { createTrackStore } from "./tracks";

const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve("@tackwake/api/package.json"));
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// Every bigint here is a time in milliseconds or a count, and so a safe integer.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function createStores(sql: SqlClient): Stores {
  return {
    accounts: createAccountStore(sql),
    rateLimits: createRateLimitStore(sql),
    courses: createCourseStore(sql),
    leaderboard: createLeaderboardStore(sql),
    rooms: createRoomStore(sql),
    races: createRaceStore(sql),
    shares: createShareStore(sql),
    tracks: createTrackStore(sql),
    publishMessages: (messages) => publishMessages(sql, messages),
  };
}

/** Migrates the database at `databaseUrl` and connects to it. */
export async function openPostgresStorage(databaseUrl: string): Promise<Storage> {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  await runMigrations({
    databaseUrl: config,
    dir: join(PACKAGE_DIRECTORY, "migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: () => undefined,
  });

  const pool = new pg.Pool({ ...config, query_timeout: QUERY_TIMEOUT_MS });
  // A broken connection rejects its next query. Without these listeners its "error" event would end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  const sql = new SqlClient(pool);
  let notifications: NotificationListener | null = null;

  return {
    ...createStores(sql),

    async runExclusive(lockKey, work) {
      const client = await pool.connect();
      try {
        await client.query("BEGIN");
        // Unlike a row lock, this also covers a row that does not exist yet.
        await client.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [lockKey]);
        const result = await work(createStores(new SqlClient(client)));
        await client.query("COMMIT");
        client.release();
        return result;
      } catch (error) {
        await client.query("ROLLBACK").then(
          () => client.release(),
          (rollbackError: Error) => client.release(rollbackError),
        );
        throw error;
      }
    },

    startListening(listener) {
      notifications = new NotificationListener(config, listener);
      return notifications.connect();
    },

    checkConnection: () => sql.execute("SELECT"),

    async close() {
      await Promise.all([notifications?.close(), pool.end()]);
    },
  };
}
