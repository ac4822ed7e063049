import { createRequire } from "node:module";
import { join } from "node:path";

export const DEV_FOLDER = join(import.meta.dirname, "..");
export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** No account, telemetry, desktop debugger or network discovery. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};
