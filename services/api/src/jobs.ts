import { setTimeout as sleep } from "node:timers/promises";
import { RESULT_CORRECTION_WINDOW_MS, ROOM_RETENTION_MS } from "@tackwake/contracts";
import type { ApiContext } from "./context";
import type { LiveHub } from "./live/liveHub";
import { updateRaceExclusively } from "./races/raceTransaction";
import { endSilentShares } from "./rooms/shares";

/** In real time, whatever clock the rules run on. */
export const DEFAULT_JOB_INTERVALS = { tickMs: 250, sweepMs: 1000, heartbeatMs: 20_000, deleteMs: 15_000 };
export type JobIntervals = typeof DEFAULT_JOB_INTERVALS;

/** Ends the races that are due and applies new progress. A race that fails does not block the others. */
export async function sweepRaces(context: ApiContext, reportError: (error: unknown) => void): Promise<void> {
  for (const raceId of await context.storage.races.listDueRaceIds(context.clock.now())) {
    await updateRaceExclusively(context, raceId).catch(reportError);
  }
}

/** Every statement is idempotent, so any number of instances can run this at once. */
export async function deleteExpiredData(context: ApiContext): Promise<void> {
  const { storage, clock } = context;
  const now = clock.now();
  await endSilentShares(context);
  await storage.leaderboard.deleteExpiredEntries(now);
  await storage.rooms.deleteRoomsClosedBefore("share", now);
  await storage.rooms.releaseCodesClosedBefore(now);
  await storage.tracks.deleteTracksOfRacesEndedBefore(now - ROOM_RETENTION_MS);
  await storage.races.deleteRacesEndedBefore(now - RESULT_CORRECTION_WINDOW_MS);
  await storage.rooms.deleteRoomsClosedBefore("race", now - RESULT_CORRECTION_WINDOW_MS);
  await storage.courses.purgeDeletedCourses();
  await storage.accounts.deleteExpiredSignInCodes(now);
  await storage.rateLimits.deleteExpiredCounters(now);
}

/** Returns a function that stops the jobs and waits for the runs in progress. */
export function startJobs(context: ApiContext, hub: LiveHub, intervals: JobIntervals): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatJob(intervalMs: number, runJob: () => unknown): Promise<void> {
    while (!signal.aborted) {
      const nextRun = sleep(intervalMs, undefined, { signal }).catch(() => undefined);
      try {
        await runJob();
      } catch (error) {
        hub.reportError(error);
      }
      await nextRun;
    }
  }

  const loops = [
    repeatJob(intervals.tickMs, () => hub.writer.flushBatches()),
    repeatJob(intervals.tickMs, () => hub.refreshRooms()),
    repeatJob(intervals.heartbeatMs, () => hub.checkHeartbeats()),
    repeatJob(intervals.sweepMs, () => sweepRaces(context, hub.reportError)),
    repeatJob(intervals.deleteMs, () => deleteExpiredData(context)),
  ];
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
