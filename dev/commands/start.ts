import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import cors from "@fastify/cors";
import { LINK_PATHS } from "@tackwake/api/src/http/webApp";
import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";
import { buildDevServer } from "../server/devServer";
import { createMemoryStorage } from "../server/memory/memoryStorage";
import { DEV_FOLDER, EXPO_CLI, QUIET_EXPO } from "./expo";

const { values } = parseArgs({
  options: { port: { type: "string", default: process.env.PORT ?? "8081" }, phone: { type: "boolean" } },
});
const apiPort = Number(values.port) + 1;
const hostName = values.phone ? findLanAddress() : "localhost";
const pageUrl = `http://${hostName}:${values.port}`;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost";
}

async function startApi(): Promise<void> {
  const { DATABASE_URL } = process.env;
  const storage = DATABASE_URL ? await openPostgresStorage(DATABASE_URL) : createMemoryStorage();
  const app = await buildDevServer(storage, { logger: { level: "error" } });
  // Pages on localhost and on 127.0.0.1 have separate storage, and so act as two phones.
  await app.register(cors, {
    origin: [hostName, "localhost", "127.0.0.1"].map((name) => `http://${name}:${values.port}`),
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  });
  for (const path of LINK_PATHS) app.get(path, (request, reply) => reply.redirect(pageUrl + request.url));
  await app.listen({ host: values.phone ? "0.0.0.0" : "127.0.0.1", port: apiPort });
  console.log(
    DATABASE_URL
      ? "The API stores its data in the PostgreSQL at DATABASE_URL."
      : "DATABASE_URL is not set, so the API keeps its data in memory until it stops.",
  );
}

function startBundler(): void {
  const networkFlags = values.phone ? ["--dev-client", "--lan"] : ["--localhost"];
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--web", "--port", values.port, ...networkFlags], {
    cwd: DEV_FOLDER,
    env: { ...process.env, ...QUIET_EXPO, EXPO_PUBLIC_DEV_API_URL: `http://${hostName}:${apiPort}` },
    stdio: ["ignore", values.phone ? "inherit" : "ignore", "inherit"],
  });
  expo.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
}

/** The page responds long before its script is built. */
async function waitForBundle(): Promise<void> {
  for (;;) {
    const html = await fetch(pageUrl).then(
      (response) => response.text(),
      () => "",
    );
    const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (scriptPath) return void (await (await fetch(new URL(scriptPath, pageUrl))).arrayBuffer());
    await sleep(500);
  }
}

await startApi().catch((error: NodeJS.ErrnoException) => {
  console.error(`The API did not start on port ${apiPort}: ${error.message || error.code}`);
  process.exit(1);
});
startBundler();
console.log("Building the app. The first time takes about a minute.");
await waitForBundle();
console.log(`Tackwake is running at ${pageUrl}`);
