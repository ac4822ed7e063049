import { messages } from "../messages/catalogue";
import { UserFacingError } from "../messages/errors";
import { createQueue } from "../platform/queue";
import type { Sql } from "../platform/sqlite/sql";
import { MIGRATIONS } from "./migrations";

type Job<Result> = (sql: Sql) => Promise<Result>;

/**
 * One connection, opened on first use, and one queue. A transaction takes in every statement
 * on its connection, so nothing else may run beside it.
 */
export class Database {
  private readonly inTurn = createQueue();
  private sql: Sql | null = null;
  private migrated = false;

  constructor(private readonly open: () => Promise<Sql>) {}

  read<Result>(job: Job<Result>): Promise<Result> {
    return this.inTurn(async () => {
      this.sql ??= await this.open();
      if (!this.migrated) await migrate(this.sql);
      this.migrated = true;
      return job(this.sql);
    });
  }

  /** All of it is stored, or none. */
  write<Result>(job: Job<Result>): Promise<Result> {
    return this.read((sql) => inTransaction(sql, job));
  }
}

async function inTransaction<Result>(sql: Sql, job: Job<Result>): Promise<Result> {
  await sql.execAsync("BEGIN");
  try {
    const result = await job(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and expo-sqlite's own helper would report that instead.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  await sql.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  const [stored] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  if (stored!.user_version > MIGRATIONS.length) throw new UserFacingError(messages.newerDatabase);
  for (let version = stored!.user_version; version < MIGRATIONS.length; version++) {
    await inTransaction(sql, () =>
      sql.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`),
    );
  }
}
