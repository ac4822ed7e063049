import { SECOND_MS } from "@tackwake/sailing";
import { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import { Recorder } from "../features/record/recorder";
import { Logbook } from "../features/trips/logbook";
import { onRegained } from "../platform/device/device";
import type { Services } from "../platform/services";
import { createPreferences, type Preferences } from "../preferences/preferences";
import { Database } from "../storage/database";

const CHORES_EVERY_MS = 5 * SECOND_MS;

/** Everything that goes on with no screen mounted. The background task and the root share one. */
export interface Runtime {
  services: Services;
  queries: QueryClient;
  preferences: StoreApi<Preferences>;
  logbook: Logbook;
  recorder: Recorder;
}

export function createRuntime(services: Services): Runtime {
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false } },
  });
  const database = new Database(services.openSqlite);
  const logbook = new Logbook(services, database, queries);
  const recorder = new Recorder(services, database, logbook);
  return { services, queries, preferences: createPreferences(services.keyValues), logbook, recorder };
}

/** Runs at launch, on each return to the front and while the app is open. Returns a way to stop. */
export function startChores({ services: { device }, logbook, recorder }: Runtime): () => void {
  // A chore that fails is simply due again; the screens report a database that will not open.
  const doChores = (): void => void Promise.allSettled([recorder.recover(), logbook.removeExpired()]);
  doChores();
  void Promise.allSettled([logbook.redoOutdatedAnalyses()]);

  const timer = setInterval(() => device.state.getState().inFront && doChores(), CHORES_EVERY_MS);
  const stopListening = onRegained(device, "inFront", doChores);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
