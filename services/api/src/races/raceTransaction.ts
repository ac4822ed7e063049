import type { ApiContext } from "../context";
import type { Stores } from "../stores/stores";
import { createRaceNotFoundError, loadRaceData, type RaceData } from "./raceData";
import { reconcileRace } from "./reconcileRace";

/** Runs `applyChange`, if given, under the room's lock. Then reconciles the race and notifies every instance. */
export async function updateRaceExclusively(
  { storage, clock }: ApiContext,
  raceId: string,
  applyChange?: (stores: Stores, data: RaceData) => Promise<void>,
): Promise<RaceData> {
  const race = await storage.races.findRace(raceId);
  if (!race) throw createRaceNotFoundError();
  return storage.runExclusive(race.roomId, async (stores) => {
    await applyChange?.(stores, await loadRaceData(stores, raceId));
    const data = await reconcileRace(stores, raceId, clock.now());
    await stores.publishMessages([{ type: "roomChanged", roomId: race.roomId }]);
    return data;
  });
}
