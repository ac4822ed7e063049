import type { WebSocket } from "@fastify/websocket";
import { ApiError, CLOSE_CODES } from "@tackwake/contracts";
import type { ApiContext } from "../context";
import type { BusListener, BusMessage } from "../stores/stores";
import { LiveRoom, toPositionEvent } from "./liveRoom";
import { PositionWriter } from "./positionWriter";
import { type Credentials, type SessionHost, SocketSession } from "./socketSession";

const MAX_SOCKET_COUNT = 10_000;
/** A full fleet and its spectators may share the club's Wi-Fi. */
const MAX_SOCKETS_PER_ADDRESS = 600;

/** All sockets of this instance, grouped by room. */
export class LiveHub implements BusListener, SessionHost {
  readonly writer: PositionWriter;
  /** False while this instance could miss the other instances' messages. */
  isListening = false;
  private readonly rooms = new Map<string, LiveRoom>();
  private readonly sessions = new Set<SocketSession>();
  private readonly socketCountByAddress = new Map<string, number>();

  constructor(
    readonly context: ApiContext,
    readonly reportError: (error: unknown) => void,
  ) {
    this.writer = new PositionWriter(context.storage);
  }

  acceptSocket(socket: WebSocket, clientAddress: string, credentials: Credentials): void {
    if (!this.isListening || this.sessions.size >= MAX_SOCKET_COUNT) {
      return socket.close(CLOSE_CODES.unavailable, "unavailable");
    }
    if ((this.socketCountByAddress.get(clientAddress) ?? 0) >= MAX_SOCKETS_PER_ADDRESS) {
      return socket.close(CLOSE_CODES.rateLimited, "rate_limited");
    }
    const session = new SocketSession(this, socket, credentials);
    this.sessions.add(session);
    this.changeSocketCount(clientAddress, 1);
    socket.on("close", () => {
      this.sessions.delete(session);
      this.changeSocketCount(clientAddress, -1);
    });
  }

  getRoom(roomId: string): LiveRoom {
    if (!this.rooms.has(roomId)) this.rooms.set(roomId, new LiveRoom(this.context, roomId));
    return this.rooms.get(roomId)!;
  }

  onMessage(message: BusMessage): void {
    if (message.type === "tokenRevoked") {
      // Each of the user's devices reconnects, and the one that signed out is refused.
      return this.closeSessions((session) => session.userId === message.userId);
    }
    const room = this.rooms.get(message.roomId);
    if (!room) return;
    if (message.type === "roomChanged") room.isStale = true;
    else room.broadcastEvents(message.positions.map(toPositionEvent));
  }

  onConnectionChange(isConnected: boolean): void {
    this.isListening = isConnected;
    if (isConnected) return;
    this.closeSessions(() => true);
    this.rooms.clear();
  }

  /** Reloads changed rooms, and drops empty rooms and sockets whose access has expired. */
  async refreshRooms(): Promise<void> {
    for (const room of this.rooms.values()) {
      if (room.members.size === 0) {
        this.rooms.delete(room.id);
        continue;
      }
      room.sendPendingEvents();
      if (room.isStale) await room.refreshIfStale().catch(this.reportError);
      room.closeUnauthorizedMembers();
    }
  }

  checkHeartbeats(): void {
    for (const session of this.sessions) session.checkHeartbeat();
  }

  private closeSessions(shouldClose: (session: SocketSession) => boolean): void {
    const error = new ApiError("unavailable", "The client must reconnect");
    for (const session of this.sessions) if (shouldClose(session)) session.closeWithError(error);
  }

  private changeSocketCount(clientAddress: string, change: number): void {
    const count = (this.socketCountByAddress.get(clientAddress) ?? 0) + change;
    if (count === 0) this.socketCountByAddress.delete(clientAddress);
    else this.socketCountByAddress.set(clientAddress, count);
  }
}
