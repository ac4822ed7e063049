import { isDeepStrictEqual } from "node:util";
import { getRoomEndedAt, type Room, type ServerEvent, type TrackPosition } from "@tackwake/contracts";
import type { ApiContext } from "../context";
import {
  canAccessRoom,
  createRoomNotFoundError,
  loadRoomData,
  type RoomData,
  toRoom,
} from "../rooms/roomData";

export interface RoomMember {
  readonly userId: string | null;
  readonly subscription: "none" | "state" | "stateAndPositions";
  sendFrame(frame: Buffer): void;
  closeWithError(error: unknown): void;
}

export function encodeFrame(events: readonly ServerEvent[]): Buffer {
  return Buffer.from(JSON.stringify(events));
}

export function toPositionEvent(position: TrackPosition): ServerEvent {
  return { type: "position", ...position };
}

function getChangeEvents(previous: Room, room: Room): ServerEvent[] {
  if (isDeepStrictEqual(previous, room)) return [];
  if (getRoomEndedAt(previous) === null && getRoomEndedAt(room) !== null) return [{ type: "ended", room }];
  if (previous.kind !== "race" || room.kind !== "race") return [{ type: "state", room }];

  const isOnlyEntryChange =
    isDeepStrictEqual([previous.race, previous.course], [room.race, room.course]) &&
    previous.entries.every(({ trackId }, index) => trackId === room.entries[index]?.trackId);
  if (!isOnlyEntryChange) return [{ type: "state", room }];
  return room.entries
    .filter((entry, index) => !isDeepStrictEqual(entry, previous.entries[index]))
    .map((entry) => ({ type: "entry", entry }));
}

/** One room's sockets on this instance, and the state that they were last sent. */
export class LiveRoom {
  readonly members = new Set<RoomMember>();
  /** True once a change has been announced that `data` may not contain. */
  isStale = true;
  private data: RoomData | null = null;
  private room: Room | null = null;
  private lastRefresh: Promise<unknown> = Promise.resolve();
  private pendingEvents: ServerEvent[] = [];

  constructor(
    private readonly context: ApiContext,
    readonly id: string,
  ) {}

  /** Returns the cached state. Throws if the room no longer exists. */
  getState(): { data: RoomData; room: Room } {
    if (!this.data || !this.room) throw createRoomNotFoundError();
    return { data: this.data, room: this.room };
  }

  /** Reloads stale state and broadcasts the difference. Calls are serialised, so states never go backwards. */
  refreshIfStale(): Promise<void> {
    const refresh = this.lastRefresh.then(() => (this.isStale ? this.reloadState() : undefined));
    this.lastRefresh = refresh.catch(() => (this.isStale = true));
    return refresh;
  }

  closeUnauthorizedMembers(): void {
    if (!this.data) return;
    const now = this.context.clock.now();
    for (const member of this.members) {
      if (!canAccessRoom(this.data, member.userId, now)) member.closeWithError(createRoomNotFoundError());
    }
  }

  broadcastEvents(events: readonly ServerEvent[]): void {
    this.pendingEvents.push(...events);
    // A frame costs a system call per socket, so `entry` events wait for the next positions or the next tick.
    if (events.every(({ type }) => type === "entry")) return;
    // One tick's positions may arrive in several notifications, which this joins into one frame.
    setImmediate(() => this.sendPendingEvents());
  }

  sendPendingEvents(): void {
    const events = this.pendingEvents;
    if (events.length === 0) return;
    this.pendingEvents = [];
    const stateEvents = events.filter(({ type }) => type !== "position");
    const fullFrame = encodeFrame(events);
    const stateFrame = stateEvents.length > 0 ? encodeFrame(stateEvents) : null;
    for (const member of this.members) {
      if (member.subscription === "stateAndPositions") member.sendFrame(fullFrame);
      else if (member.subscription === "state" && stateFrame) member.sendFrame(stateFrame);
    }
  }

  private async reloadState(): Promise<void> {
    this.isStale = false;
    const previous = this.room;
    this.data = await loadRoomData(this.context.storage, this.id);
    this.room = this.data && toRoom(this.data);
    if (previous && this.room) this.broadcastEvents(getChangeEvents(previous, this.room));
    if (!this.room) for (const member of this.members) member.closeWithError(createRoomNotFoundError());
  }
}
