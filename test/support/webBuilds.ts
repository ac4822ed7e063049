import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "../../dev/commands/expo";
import requirePostgres from "./postgres";

const runCommand = promisify(execFile);
const BUILD_ENVIRONMENT = { ...process.env, ...QUIET_EXPO, EXPO_NO_DOTENV: "1" };

export const DEV_WEB_DIRECTORY = resolve("dev/.cache/web");

export async function buildProduction() {
  // The build clears Metro's cache in TMPDIR, and must not clear the dev export's.
  const TMPDIR = resolve(".cache/production-tmp");
  mkdirSync(TMPDIR, { recursive: true });
  await runCommand("npm", ["run", "build"], { env: { ...BUILD_ENVIRONMENT, TMPDIR } });
}

export async function buildServer() {
  await runCommand("npm", ["run", "build", "--workspace", "@tackwake/api"]);
}

async function exportDevEntry() {
  const flags = ["--platform", "web", "--output-dir", DEV_WEB_DIRECTORY];
  await runCommand(process.execPath, [EXPO_CLI, "export", ...flags], { cwd: "dev", env: BUILD_ENVIRONMENT });
}

/** Runs the output of `npm run build` on a free port. No test makes it send mail. */
export async function startBuiltServer(databaseUrl: string, extraSettings: Record<string, string> = {}) {
  const settings = {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "test@example.org",
  };
  const child = spawn(process.execPath, ["services/api/dist/server.js"], {
    env: { ...process.env, ...settings, ...extraSettings, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  process.once("exit", () => child.kill());
  const url = await new Promise<string>((resolveUrl, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolveUrl(address);
    });
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url,
    pid: child.pid!,
    /** Resolves with the exit code. */
    async stopServer() {
      child.kill("SIGTERM");
      return (await exit)[0];
    },
  };
}

export default async function buildBothEntries() {
  await requirePostgres();
  await Promise.all([buildProduction(), exportDevEntry()]);
}
