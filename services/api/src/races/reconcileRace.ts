import { ROOM_RETENTION_MS } from "@tackwake/contracts";
import {
  DAY_MS,
  getBoatResult,
  getElapsedS,
  isCleanFinish,
  isCompletedRun,
  isStillRacing,
  MINUTE_MS,
} from "@tackwake/sailing";
import type { StoredEntry } from "../stores/raceStore";
import type { Stores } from "../stores/stores";
import { loadBoatScorer } from "./boatScorer";
import { loadRaceData, type RaceData } from "./raceData";

export const MAX_RACE_DURATION_MS = DAY_MS;

function getFleet({ entries }: RaceData): StoredEntry[] {
  return entries.filter(({ isRemoved }) => !isRemoved);
}

function getDeadlineT(data: RaceData, now: number): number {
  const { createdAt, gunT, finishWindowMin, timeLimitMin } = data.race;
  const latestT = createdAt + MAX_RACE_DURATION_MS;
  if (gunT === null) return latestT;

  const results = getFleet(data).map((entry) => getBoatResult(entry, null));
  const firstFinishT = Math.min(...results.filter(isCleanFinish).map(({ finishT }) => finishT));
  const timeLimitT = gunT + timeLimitMin * MINUTE_MS;
  const limitT = firstFinishT <= timeLimitT ? firstFinishT + finishWindowMin * MINUTE_MS : timeLimitT;
  const isFleetDone = now >= gunT && results.length > 0 && !results.some(isStillRacing);
  // A receiver's time can be slightly ahead of the server's, and the last finish must still lie within the race.
  const fleetDoneT = Math.max(now, ...results.map(({ finishT }) => finishT ?? now));
  return Math.min(latestT, limitT, isFleetDone ? fleetDoneT : Infinity);
}

/** Ends the race, and scores each unfinished boat from storage in case her instance failed before it could. */
export async function endRace(stores: Stores, data: RaceData, endedAt: number): Promise<void> {
  await stores.races.updateRace(data.race.id, { state: "finished", endedAt });
  await stores.rooms.setClosingTime(data.race.roomId, endedAt + ROOM_RETENTION_MS);
  if (data.race.gunT === null) return;
  for (const entry of getFleet(data).filter(({ finishT }) => finishT === null)) {
    const scorer = await loadBoatScorer(stores, data, entry.trackId, []);
    await stores.races.saveProgress(entry, scorer.getScoredProgress());
  }
}

async function writeLeaderboardTimes({ leaderboard }: Stores, data: RaceData, now: number): Promise<void> {
  const { id: raceId, courseId, endedAt } = data.race;
  await leaderboard.deleteRaceEntries(raceId);
  for (const entry of getFleet(data)) {
    const { userId, tripId, tripExpiresAt: expiresAt } = entry;
    const isClean = isCleanFinish(getBoatResult(entry, endedAt)) && !entry.hostResult && !entry.isEstimated;
    const hasTrip = tripId !== null && (expiresAt ?? Infinity) > now;
    if (!isClean || !hasTrip || !isCompletedRun(entry)) continue;
    const time = { elapsedS: getElapsedS(entry), achievedAt: entry.finishT, expiresAt };
    await leaderboard.saveIfFaster({ courseId, userId, tripId, raceId, ...time }, now);
  }
}

/** Derives the deadline, the end, the entry statuses and the leaderboard times from the stored progress. */
export async function reconcileRace(stores: Stores, raceId: string, now: number): Promise<RaceData> {
  // Marking comes before reading, so that progress saved in between stays unreconciled.
  await stores.races.markEntriesReconciled(raceId);
  let data = await loadRaceData(stores, raceId);

  if (data.race.state !== "finished") {
    const deadlineT = getDeadlineT(data, now);
    if (deadlineT !== data.race.deadlineT) await stores.races.updateRace(raceId, { deadlineT });
    if (deadlineT <= now) {
      await endRace(stores, data, deadlineT);
      data = await loadRaceData(stores, raceId);
    }
  }
  for (const entry of data.entries) {
    const { status } = getBoatResult(entry, data.race.endedAt);
    if (status !== entry.status)
      await stores.races.updateEntries({ raceId, userId: entry.userId }, { status });
  }
  if (data.race.state === "finished") await writeLeaderboardTimes(stores, data, now);
  return data;
}
