import type { BusListener, Storage, Stores } from "@tackwake/api/src/stores/stores";
import { createQueue } from "@tackwake/mobile/src/platform/queue";
import { createAccountStore, createRateLimitStore } from "./accounts";
import { createCourseStore, createLeaderboardStore } from "./courses";
import { createRaceStore } from "./races";
import { createRoomStore, createShareStore, createTrackStore } from "./rooms";
import { Tables } from "./tables";

/** Single-process storage for `npm run dev` without a database. It has no rollback and no persistence. */
export function createMemoryStorage(): Storage {
  const tables = new Tables();
  const enqueueTransaction = createQueue();
  const listeners = new Set<BusListener>();
  const stores: Stores = {
    accounts: createAccountStore(tables),
    rateLimits: createRateLimitStore(tables),
    courses: createCourseStore(tables),
    leaderboard: createLeaderboardStore(tables),
    rooms: createRoomStore(tables),
    races: createRaceStore(tables),
    shares: createShareStore(tables),
    tracks: createTrackStore(tables),
    async publishMessages(messages) {
      for (const listener of listeners) messages.forEach((message) => listener.onMessage(message));
    },
  };
  return {
    ...stores,
    runExclusive: (_, work) => enqueueTransaction(() => work(stores)),
    async startListening(listener) {
      listeners.add(listener);
      listener.onConnectionChange(true);
    },
    checkConnection: async () => undefined,
    close: async () => listeners.clear(),
  };
}
