import { randomUUID } from "node:crypto";
import pg from "pg";

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/postgres";

export async function queryDatabase(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `tackwake_test_${randomUUID().replaceAll("-", "")}`;
  await queryDatabase(ADMIN_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
  const dropConnections = () =>
    queryDatabase(ADMIN_URL, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", [
      name,
    ]);
  return {
    url,
    query: (text: string, values?: unknown[]) => queryDatabase(url, text, values),
    /** While unavailable, the database has no connections and refuses new ones. */
    async setAvailable(isAvailable: boolean) {
      await queryDatabase(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
      if (!isAvailable) await dropConnections();
    },
    dropDatabase: async () => void (await queryDatabase(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

export default async function requirePostgres() {
  await queryDatabase(ADMIN_URL, "SELECT").catch((error) => {
    console.error(
      `PostgreSQL was not reached (${error.message || error.code}). Start it, or set TEST_DATABASE_URL.`,
    );
    process.exit(1);
  });
}
