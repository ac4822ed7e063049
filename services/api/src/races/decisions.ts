import { ApiError, type HostDecision, isDecisionAllowed } from "@tackwake/contracts";
import { NO_DECLARATIONS, SECOND_MS } from "@tackwake/sailing";
import type { Handler } from "../context";
import { getVisibleCourse } from "../courses/courses";
import type { EntryRecord, RaceRecord } from "../stores/raceStore";
import type { Stores } from "../stores/stores";
import { createInitialProgress } from "./boatScorer";
import { loadRaceData, type RaceData, toRaceRoom } from "./raceData";
import { updateRaceExclusively } from "./raceTransaction";
import { endRace } from "./reconcileRace";

/** Applies `changes`, which set or void the gun, and discards everything scored against the previous gun. */
async function replaceGun(
  stores: Stores,
  { race, entries }: RaceData,
  changes: Partial<RaceRecord>,
): Promise<void> {
  const gunVersion = race.gunVersion + 1;
  await stores.races.updateRace(race.id, { ...changes, gunVersion });
  await stores.races.updateEntries({ raceId: race.id }, createInitialProgress(gunVersion));
  for (const { userId, trackId, retiredAt, hostResult, isRemoved } of entries) {
    if (isRemoved) continue;
    const key = { raceId: race.id, userId };
    if (retiredAt !== null) {
      // Her phone has left the race, and may join again.
      await stores.races.deleteEntry(key);
      await stores.tracks.deleteTrack(trackId);
    } else if (hostResult !== null) {
      await stores.races.updateEntries(key, { ...NO_DECLARATIONS, trackedUntilT: null });
    }
  }
}

function getFleetEntry({ entries }: RaceData, userId: string): EntryRecord {
  const entry = entries.find((candidate) => candidate.userId === userId && !candidate.isRemoved);
  if (!entry) throw new ApiError("race_changed", "decision.userId has no entry in this race");
  return entry;
}

function getResultChanges(
  data: RaceData,
  { userId, result, finishT }: Extract<HostDecision, { type: "setResult" }>,
  now: number,
): Partial<EntryRecord> {
  if (result === "finished" && (finishT === null || finishT <= data.race.gunT! || finishT > now)) {
    throw new ApiError("invalid_input", "decision.finishT must lie between the gun and the present");
  }
  const isOffCourse = result === "finished" || result === "retired";
  return {
    hostResult: result,
    hostFinishT: result === "finished" ? finishT : null,
    trackedUntilT: getFleetEntry(data, userId).retiredAt ?? (isOffCourse ? now : null),
  };
}

async function applyDecision(
  stores: Stores,
  data: RaceData,
  decision: HostDecision,
  now: number,
): Promise<void> {
  const { id: raceId, hostId } = data.race;
  switch (decision.type) {
    case "startSequence": {
      const { type, ...settings } = decision;
      const gunT = now + settings.sequenceLengthS * SECOND_MS;
      return replaceGun(stores, data, { ...settings, state: "running", signal: null, gunT });
    }
    case "postpone":
      return replaceGun(stores, data, { state: "open", signal: "postponed", gunT: null });
    case "recall":
      return replaceGun(stores, data, { state: "open", signal: "recalled", gunT: null });
    case "abandon":
      await replaceGun(stores, data, { signal: "abandoned", gunT: null });
      return endRace(stores, await loadRaceData(stores, raceId), now);
    case "end":
      return endRace(stores, data, now);
    case "changeCourse":
      await getVisibleCourse(stores, decision.courseId, hostId!);
      return stores.races.updateRace(raceId, { courseId: decision.courseId });
    case "removeBoat": {
      const { userId, trackedUntilT } = getFleetEntry(data, decision.userId);
      return stores.races.updateEntries(
        { raceId, userId },
        { isRemoved: true, trackedUntilT: trackedUntilT ?? now },
      );
    }
    case "setResult":
      return stores.races.updateEntries(
        { raceId, userId: decision.userId },
        getResultChanges(data, decision, now),
      );
  }
}

/** `decisionNumber` must be the next one, so a repeated request cannot start a second sequence. */
export const submitDecision: Handler<"submitDecision"> = async (context, { input, user, now }) => {
  const { id, decisionNumber, decision } = input;
  const updated = await updateRaceExclusively(context, id, async (stores, data) => {
    const { race } = data;
    if (race.hostId !== user.id) throw new ApiError("forbidden", "Only the host can submit a decision");
    if (decisionNumber !== race.decisionNumber + 1) {
      throw new ApiError(
        "race_changed",
        `Expected decisionNumber ${race.decisionNumber + 1}, got ${decisionNumber}`,
      );
    }
    if (!isDecisionAllowed(decision.type, race, now)) {
      throw new ApiError("race_changed", `"${decision.type}" is not allowed in this phase of the race`);
    }
    await stores.races.updateRace(id, { decisionNumber });
    await applyDecision(stores, data, decision, now);
  });
  return toRaceRoom(updated);
};
