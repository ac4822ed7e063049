import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "../../dev/commands/expo";

const PROJECTS = { dev: "dev", production: "apps/mobile" };
export type Entry = keyof typeof PROJECTS;

export function webFolder(entry: Entry) {
  return resolve(PROJECTS[entry], ".cache/web");
}

export async function exportWeb(entry: Entry) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, "export", "-p", "web", "--output-dir", webFolder(entry)],
    {
      cwd: PROJECTS[entry],
      env: { ...process.env, ...QUIET_EXPO, EXPO_NO_DOTENV: "1" },
    },
  );
}

export default async function exportBoth() {
  await exportWeb("dev");
  await exportWeb("production");
}
