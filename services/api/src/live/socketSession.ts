import {
  ApiError,
  type ClientMessage,
  clientMessageSchema,
  CLOSE_CODES,
  type ErrorCode,
  type PositionMessage,
  type ServerEvent,
} from "@tackwake/contracts";
import type { WebSocket } from "@fastify/websocket";
import type { ApiContext } from "../context";
import { isRoomOpen } from "../rooms/roomCodes";
import { getRoomByTicket, getTrackIds } from "../rooms/roomData";
import { hashText } from "../secrets";
import { encodeFrame, type LiveRoom, type RoomMember, toPositionEvent } from "./liveRoom";
import type { PositionWriter } from "./positionWriter";
import { isTrackOwner, TrackReceiver } from "./trackReceiver";

const MAX_MESSAGES_PER_SECOND = 20;
const MAX_QUEUED_MESSAGES = 20;
/** A client that lets this much pile up is too slow. It is dropped, and gets a snapshot when it returns. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

const CLOSE_CODE_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  invalid_input: CLOSE_CODES.invalidMessage,
  unauthorized: CLOSE_CODES.unauthorized,
  forbidden: CLOSE_CODES.forbidden,
  room_not_found: CLOSE_CODES.notFound,
  rate_limited: CLOSE_CODES.rateLimited,
};

export interface Credentials {
  ticket: string;
  token: string | null;
}

export interface SessionHost {
  readonly context: ApiContext;
  readonly writer: PositionWriter;
  getRoom(roomId: string): LiveRoom;
  reportError(error: unknown): void;
}

/** One client's socket: authenticates it, then handles its messages in order. */
export class SocketSession implements RoomMember {
  userId: string | null = null;
  subscription: RoomMember["subscription"] = "none";
  private room: LiveRoom | null = null;
  private receiver: TrackReceiver | null = null;
  private lastTask: Promise<void> = Promise.resolve();
  private queuedTaskCount = 0;
  private rateWindow = { startMs: 0, messageCount: 0 };
  private hasResponded = true;

  constructor(
    private readonly host: SessionHost,
    private readonly socket: WebSocket,
    credentials: Credentials,
  ) {
    socket.on("message", (data) => this.receiveMessage(String(data)));
    socket.on("pong", () => (this.hasResponded = true));
    socket.on("close", () => this.room?.members.delete(this));
    this.enqueueTask(() => this.authenticateClient(credentials));
  }

  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }

  closeWithError(error: unknown): void {
    if (!(error instanceof ApiError)) this.host.reportError(error);
    const code = error instanceof ApiError ? error.code : "unavailable";
    this.socket.close(CLOSE_CODE_BY_ERROR[code] ?? CLOSE_CODES.unavailable, code);
    this.room?.members.delete(this);
  }

  /** Terminates the socket if the client has sent nothing since the previous call. */
  checkHeartbeat(): void {
    if (!this.hasResponded) return this.socket.terminate();
    this.hasResponded = false;
    this.socket.ping();
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private async authenticateClient({ ticket, token }: Credentials): Promise<void> {
    const { storage } = this.host.context;
    const user = token === null ? null : await storage.accounts.findUserByToken(hashText(token));
    if (token !== null && !user) throw new ApiError("unauthorized", "token is unknown");
    this.userId = user?.id ?? null;
    const { id: roomId } = await getRoomByTicket(storage, ticket, this.userId);
    if (!this.isOpen) return;
    this.room = this.host.getRoom(roomId);
    this.room.members.add(this);
    await this.room.refreshIfStale();
    this.room.closeUnauthorizedMembers();
  }

  private receiveMessage(text: string): void {
    this.hasResponded = true;
    if (!this.isOpen) return;
    try {
      this.countMessage();
      const message = parseMessage(text);
      // A pong measures the clock, so it must not wait behind a position's write.
      if (message.type === "ping") {
        this.sendEvents([
          { type: "pong", uptimeMs: message.uptimeMs, serverT: this.host.context.clock.now() },
        ]);
      } else if (message.type === "subscribe") {
        this.enqueueTask(() => this.sendSnapshot(this.room!, message.includePositions));
      } else {
        this.enqueueTask(() => this.storePositions(this.room!, message));
      }
    } catch (error) {
      this.closeWithError(error);
    }
  }

  private countMessage(): void {
    const nowMs = performance.now();
    if (nowMs - this.rateWindow.startMs >= 1000) this.rateWindow = { startMs: nowMs, messageCount: 0 };
    this.rateWindow.messageCount++;
    if (
      this.rateWindow.messageCount > MAX_MESSAGES_PER_SECOND ||
      this.queuedTaskCount >= MAX_QUEUED_MESSAGES
    ) {
      throw new ApiError("rate_limited", `A socket may send ${MAX_MESSAGES_PER_SECOND} messages a second`);
    }
  }

  private async sendSnapshot(liveRoom: LiveRoom, includePositions: boolean): Promise<void> {
    const { storage, clock } = this.host.context;
    const { data, room } = liveRoom.getState();
    // The pending events are older than the snapshot, so they must not follow it.
    liveRoom.sendPendingEvents();
    this.subscription = includePositions ? "stateAndPositions" : "state";
    this.sendEvents([{ type: "state", room }]);
    if (!includePositions || !isRoomOpen(data.room, clock.now())) return;
    this.sendEvents((await storage.tracks.listLatestPositions(getTrackIds(data))).map(toPositionEvent));
  }

  private async storePositions(room: LiveRoom, message: PositionMessage): Promise<void> {
    const { trackId } = message;
    // The first message can overtake the notification of the join.
    if (!isTrackOwner(room.getState().data, this.userId, message)) {
      room.isStale = true;
      await room.refreshIfStale();
      if (!isTrackOwner(room.getState().data, this.userId, message)) {
        throw new ApiError("forbidden", "trackId and tripId do not belong to the user");
      }
    }
    if (this.receiver?.trackId !== trackId) {
      this.receiver = new TrackReceiver(this.host.context, this.host.writer, trackId);
    }
    const seq = await this.receiver.receiveMessage(room.getState().data, message);
    this.sendEvents([{ type: "ack", trackId, seq }]);
  }

  private sendEvents(events: readonly ServerEvent[]): void {
    if (events.length > 0) this.sendFrame(encodeFrame(events));
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queuedTaskCount++;
    this.lastTask = this.lastTask.then(async () => {
      try {
        if (this.isOpen) await task();
      } catch (error) {
        this.closeWithError(error);
      }
      this.queuedTaskCount--;
    });
  }
}

function parseMessage(text: string): ClientMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError("invalid_input", "The message does not match clientMessageSchema");
  }
}
