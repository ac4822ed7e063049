import { MINUTE_MS, SECOND_MS } from "@tackwake/sailing";
import { onRegained } from "../platform/device/device";
import type { Runtime } from "./runtime";

const LOCAL_TASK_INTERVAL_MS = 5 * SECOND_MS;
const SYNC_TASK_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Runs the periodic tasks now, on each return to the foreground and while the app is open.
 * A failed task is retried at its next interval. Returns a function that stops them.
 */
export function startMaintenance(runtime: Runtime): () => void {
  const { services, account, uploads, recorder, tripRepository, raceSession, watchSync } = runtime;

  function repeatTask(intervalMs: number, runTask: () => Promise<unknown> | undefined): () => void {
    let isRunning = false;
    async function runIfIdle(): Promise<void> {
      if (isRunning) return;
      isRunning = true;
      await runTask()?.catch(() => undefined);
      isRunning = false;
    }
    void runIfIdle();
    const timer = setInterval(() => services.device.state.getState().inFront && void runIfIdle(), intervalMs);
    const removeListener = onRegained(services.device, "inFront", () => void runIfIdle());
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }

  const stopFunctions = [
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => recorder.recoverState()),
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => tripRepository.deleteExpiredTrips()),
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => account.loadSession()),
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => uploads.sendDueUploads()),
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => raceSession.archive.deleteExpiredData()),
    repeatTask(LOCAL_TASK_INTERVAL_MS, () => raceSession.archive.retryDueDownloads()),
    repeatTask(SYNC_TASK_INTERVAL_MS, () => tripRepository.updateOutdatedAnalyses()),
    repeatTask(SYNC_TASK_INTERVAL_MS, () => watchSync?.importInbox()),
    repeatTask(SYNC_TASK_INTERVAL_MS, async () => {
      await account.loadSession();
      await runtime.accountActions.completeSignOuts();
      await raceSession.archive.refreshRecentRaces();
    }),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
