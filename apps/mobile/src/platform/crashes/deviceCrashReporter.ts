import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { type CrashReporter, redactError } from "./crashReporter";

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasCrashlytics?.[Platform.OS]) {
    return { reportError: (error) => console.error(redactError(error)) };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without its configuration file the native module is not linked.
  const { getCrashlytics, recordError }: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  // getCrashlytics() installs a global handler that would upload each message unchanged.
  const uploadUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadUncaughtError(redactError(error), isFatal));
  const reportError = (error: unknown): void => recordError(crashlytics, redactError(error));
  // The library's own tracker hooks a Promise polyfill that Hermes does not use.
  (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError(error),
  });
  return { reportError };
}
