import type { RaceRecord, RaceStore, StoredRace } from "@tackwake/api/src/stores/raceStore";
import { isAtOrBefore, type Tables } from "./tables";

export function createRaceStore(tables: Tables): RaceStore {
  const { races, entries } = tables;
  function findLatestRace(filter: Partial<RaceRecord>): StoredRace | null {
    const race = races.listRows(filter).at(-1);
    return race ? { ...race, hostName: tables.findDisplayName(race.hostId) } : null;
  }
  function mergeRaceIds(raceRows: { id: string }[], entryRows: { raceId: string }[]): string[] {
    return [...new Set([...raceRows.map(({ id }) => id), ...entryRows.map(({ raceId }) => raceId)])];
  }

  return {
    insertRace: async (race) => races.insertRow(race),
    updateRace: async (id, changes) => races.updateRows({ id }, changes),
    findRace: async (id) => findLatestRace({ id }),

    findRaceInRoom: async (roomId, raceNumber) =>
      findLatestRace(raceNumber === null ? { roomId } : { roomId, raceNumber }),

    listDueRaceIds: async (now) =>
      mergeRaceIds(
        races.listRows(({ endedAt, deadlineT }) => endedAt === null && deadlineT <= now),
        entries.listRows({ isReconciled: false }),
      ),

    listRaceIdsOfUser: async (userId) =>
      mergeRaceIds(races.listRows({ hostId: userId }), entries.listRows({ userId })),

    async deleteRacesEndedBefore(t) {
      races.deleteRows(({ endedAt }) => isAtOrBefore(endedAt, t));
      tables.deleteOrphans();
    },

    listEntries: async (raceId) =>
      entries
        .listRows({ raceId })
        .map((entry) => ({ ...entry, displayName: tables.findDisplayName(entry.userId)! })),

    insertEntry: async (entry) => entries.insertRow({ ...entry, isReconciled: true }),
    updateEntries: async (filter, changes) => entries.updateRows(filter, changes),
    deleteEntry: async ({ raceId, userId }) => entries.deleteRows({ raceId, userId }),

    async saveProgress({ raceId, userId }, progress) {
      const key = { raceId, userId, gunVersion: progress.gunVersion };
      if ((entries.findRow(key)?.fixCount ?? 0) > progress.fixCount) return;
      entries.updateRows(key, { ...progress, isReconciled: false });
    },

    markEntriesReconciled: async (raceId) => entries.updateRows({ raceId }, { isReconciled: true }),
  };
}
