import { join } from "node:path";

export const DEV_FOLDER = join(__dirname, "..");
export const EXPO_CLI = require.resolve("expo/bin/cli");

/** No account, telemetry, desktop debugger or network discovery. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};
