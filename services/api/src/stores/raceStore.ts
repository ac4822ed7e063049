import type { Race } from "@tackwake/contracts";
import type { Declarations, EntryStatus, RaceProgress } from "@tackwake/sailing";

export interface RaceRecord extends Omit<Race, "hostName"> {
  roomId: string;
  /** Incremented whenever the gun is set or voided. Progress scored under another version is discarded. */
  gunVersion: number;
  /** When the race ends unless every boat is done before. */
  deadlineT: number;
}

export interface StoredRace extends RaceRecord {
  hostName: string | null;
}

export interface ScoredProgress extends RaceProgress {
  gunVersion: number;
  /** The number of fixes that were scored. Of two results for one gun, the one with more fixes is newer. */
  fixCount: number;
  lastFixT: number | null;
}

export interface EntryRecord extends ScoredProgress, Declarations {
  raceId: string;
  userId: string;
  trackId: number;
  /** Null once the sailor has deleted the trip, which withdraws the time from the leaderboard. */
  tripId: string | null;
  tripExpiresAt: number | null;
  status: EntryStatus;
  trackedFromT: number;
  /** Set when she retires, is removed, or the host declares her done. */
  trackedUntilT: number | null;
  /** True once the phone has reported that it has nothing more to send. */
  isTrackComplete: boolean;
  isRemoved: boolean;
}

export interface StoredEntry extends EntryRecord {
  displayName: string;
}

export type EntryKey = Pick<EntryRecord, "raceId" | "userId">;
export type EntryFilter = EntryKey | Pick<EntryRecord, "raceId"> | { userId: string; tripId: string };

export interface RaceStore {
  insertRace(race: RaceRecord): Promise<void>;
  updateRace(id: string, changes: Partial<RaceRecord>): Promise<void>;
  findRace(id: string): Promise<StoredRace | null>;
  /** Finds the room's race with `raceNumber`, or its latest if that is null. */
  findRaceInRoom(roomId: string, raceNumber: number | null): Promise<StoredRace | null>;
  /** Races that are past their deadline or have unreconciled progress. */
  listDueRaceIds(now: number): Promise<string[]>;
  listRaceIdsOfUser(userId: string): Promise<string[]>;
  deleteRacesEndedBefore(t: number): Promise<void>;
  /** In order of joining, including removed boats. */
  listEntries(raceId: string): Promise<StoredEntry[]>;
  insertEntry(entry: EntryRecord): Promise<void>;
  updateEntries(filter: EntryFilter, changes: Partial<EntryRecord>): Promise<void>;
  deleteEntry(key: EntryKey): Promise<void>;
  /** Atomically stores `progress` as unreconciled, unless its gun is void or the stored progress is newer. */
  saveProgress(key: EntryKey, progress: ScoredProgress): Promise<void>;
  markEntriesReconciled(raceId: string): Promise<void>;
}
