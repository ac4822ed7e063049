import { readFileSync } from "node:fs";
import { buildApp } from "@tackwake/api/src/app";
import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";

// An API instance in its own process, so that a test can kill it. Its clock is a file that the test writes.
const [databaseUrl, clockPath] = process.argv.slice(2);
const app = await buildApp(
  {
    storage: await openPostgresStorage(databaseUrl),
    clock: { now: () => Number(readFileSync(clockPath, "utf8")) },
    mailer: { sendMail: async () => undefined },
    smsSender: null,
  },
  { jobIntervals: { tickMs: 100, sweepMs: 200, heartbeatMs: 60_000, deleteMs: 3_600_000 } },
);
process.on("disconnect", () => process.exit());
process.send(await app.listen({ host: "127.0.0.1", port: 0 }));
