import type { CrashReporter } from "./crashReporter";

/** Crashlytics has no web client, so nothing leaves the browser. */
export function createCrashReporter(): CrashReporter {
  return { reportError: (error) => console.error(error) };
}
