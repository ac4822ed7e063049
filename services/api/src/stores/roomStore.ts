import type { LiveSession, Position, Room, TrackPosition } from "@tackwake/contracts";

export interface RoomRecord {
  id: string;
  kind: Room["kind"];
  ticket: string;
  closesAt: number | null;
}

export interface StoredRoom extends RoomRecord {
  /** Null once the code has returned to the pool. */
  code: string | null;
}

export interface RoomStore {
  insertRoom(room: RoomRecord): Promise<void>;
  findRoom(field: "id" | "ticket" | "code", value: string): Promise<StoredRoom | null>;
  setClosingTime(id: string, closesAt: number | null): Promise<void>;
  /** Atomically assigns `code` to the room. Returns false if another room holds it. */
  claimCode(roomId: string, code: string): Promise<boolean>;
  releaseCodesClosedBefore(t: number): Promise<void>;
  /** Cascades to races, shared trips, tracks and positions. */
  deleteRoomsClosedBefore(kind: Room["kind"], t: number): Promise<void>;
}

export interface ShareRecord extends LiveSession {
  roomId: string;
  ownerId: string;
  createdAt: number;
}

export interface StoredShare extends ShareRecord {
  trackId: number;
}

export interface ShareStore {
  insertShare(share: ShareRecord): Promise<void>;
  updateShare(id: string, changes: Partial<ShareRecord>): Promise<void>;
  listShares(field: "id" | "roomId" | "ownerId", value: string): Promise<StoredShare[]>;
  /** Active shares with no position, and no start, after `t`. */
  listSharesSilentSince(t: number): Promise<StoredShare[]>;
}

export type TrackParent = { raceId: string } | { liveSessionId: string };

export interface StoredTrack {
  ackedSeq: number;
  positionCount: number;
}

export interface PositionBatch {
  trackId: number;
  positions: Position[];
  /** True for positions sent ahead of a backlog. They only serve as the track's latest position. */
  isPreview: boolean;
  ackedSeq: number;
}

export interface PositionCursor {
  trackId: number;
  t: number;
}

export interface TrackStore {
  /** Returns the new track's id. */
  insertTrack(parent: TrackParent, ackedSeq: number): Promise<number>;
  findTrack(id: number): Promise<StoredTrack | null>;
  resetAckedSeq(id: number, ackedSeq: number): Promise<void>;
  deleteTrack(id: number): Promise<void>;
  deleteTracksOfRacesEndedBefore(t: number): Promise<void>;
  /** One statement that skips repeated positions and deleted tracks, and updates each share's `lastPointAt`. */
  appendBatches(batches: readonly PositionBatch[]): Promise<void>;
  listLatestPositions(trackIds: readonly number[]): Promise<TrackPosition[]>;
  /** Ordered by track and time, without previews. A null `limit` returns all. */
  listPositions(
    trackIds: readonly number[],
    after: PositionCursor | null,
    limit: number | null,
  ): Promise<TrackPosition[]>;
}
