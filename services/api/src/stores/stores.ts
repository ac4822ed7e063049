import type { TrackPosition } from "@tackwake/contracts";
import type { AccountStore, RateLimitStore } from "./accountStore";
import type { CourseStore, LeaderboardStore } from "./courseStore";
import type { RaceStore } from "./raceStore";
import type { RoomStore, ShareStore, TrackStore } from "./roomStore";

/** Sent to every instance, including the sender. */
export type BusMessage =
  | { type: "positions"; roomId: string; positions: TrackPosition[] }
  | { type: "roomChanged"; roomId: string }
  | { type: "tokenRevoked"; userId: string };

export interface Stores {
  accounts: AccountStore;
  rateLimits: RateLimitStore;
  courses: CourseStore;
  leaderboard: LeaderboardStore;
  rooms: RoomStore;
  races: RaceStore;
  shares: ShareStore;
  tracks: TrackStore;
  /** Inside a transaction, the messages are delivered on commit. */
  publishMessages(messages: readonly BusMessage[]): Promise<void>;
}

export interface BusListener {
  onMessage(message: BusMessage): void;
  /** Messages published while disconnected are lost. */
  onConnectionChange(isConnected: boolean): void;
}

export interface Storage extends Stores {
  /** Runs `work` in a transaction that excludes every other one with the same `lockKey`, on any instance. */
  runExclusive<Result>(lockKey: string, work: (stores: Stores) => Promise<Result>): Promise<Result>;
  startListening(listener: BusListener): Promise<void>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
