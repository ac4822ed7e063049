import {
  type ClientMessage,
  CLOSE_CODES,
  type Room,
  type ServerEvent,
  SOCKET_PROTOCOL,
  TICKET_PROTOCOL_PREFIX,
  TOKEN_PROTOCOL_PREFIX,
} from "@tackwake/contracts";
import { SECOND_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { BackendTransport, Socket } from "../platform/backend/backendTransport";
import type { Clock } from "../platform/clock/clock";
import type { Account } from "./account";
import { Backoff } from "./backoff";
import type { ServerClock } from "./serverClock";

const CHECK_INTERVAL_MS = 500;
const PING_INTERVAL_MS = 15 * SECOND_MS;
/** Applies to opening the socket and to each ping. */
const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
/** Pings sent back to back after connecting. The fastest sets the clock. */
const INITIAL_PING_COUNT = 3;

export interface ConnectionState {
  status: "connecting" | "connected" | "disconnected" | "unauthorized" | "notFound";
  /** The last known state. It is kept while disconnected. */
  room: Room | null;
}

export interface ConnectionDependencies {
  backend: BackendTransport;
  clock: Clock;
  serverClock: ServerClock;
  account: Pick<Account, "getToken" | "discardRejectedToken">;
}

function applyEvent(room: Room | null, event: ServerEvent): Room | null {
  if (event.type === "state" || event.type === "ended") return event.room;
  if (event.type !== "entry" || room?.kind !== "race" || event.entry.raceId !== room.race.id) return room;
  const others = room.entries.filter(({ trackId }) => trackId !== event.entry.trackId);
  return { ...room, entries: [...others, event.entry].sort((a, b) => a.trackId - b.trackId) };
}

/** One socket to one room, with a heartbeat and reconnection. */
export class RoomConnection {
  readonly state = createStore<ConnectionState>(() => ({ status: "connecting", room: null }));
  private readonly listeners = new Set<(events: readonly ServerEvent[]) => void>();
  private readonly backoff = new Backoff(500, 10 * SECOND_MS);
  private timer: ReturnType<typeof setInterval> | null = null;
  private socket: Socket | null = null;
  private isSocketOpen = false;
  private includePositions = false;
  private pongCount = 0;
  private lastPingMs = 0;
  private responseDeadlineMs = Infinity;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly ticket: string,
  ) {}

  /** Returns a function that removes the listener. */
  addEventListener(listener: (events: readonly ServerEvent[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  connect(): void {
    this.timer ??= setInterval(() => this.checkConnection(), CHECK_INTERVAL_MS);
    this.checkConnection();
  }

  disconnect(): void {
    if (this.timer) clearInterval(this.timer);
    this.timer = null;
    this.closeSocket("connecting");
  }

  /** Replaces the socket at once, as after a change of token or network. */
  reconnect(): void {
    if (this.state.getState().status === "notFound") return;
    this.closeSocket("connecting");
    this.backoff.resetDelay();
    this.checkConnection();
  }

  setIncludePositions(includePositions: boolean): void {
    this.includePositions = includePositions;
    this.sendMessage({ type: "subscribe", includePositions });
  }

  /** Drops `message` while there is no open socket. */
  sendMessage(message: ClientMessage): void {
    if (this.isSocketOpen) this.socket?.send(JSON.stringify(message));
  }

  /** Runs on a timer. Fixes also call it, because Android freezes timers in the background. */
  checkConnection(): void {
    const { status } = this.state.getState();
    const nowMs = performance.now();
    if (!this.timer || status === "unauthorized" || status === "notFound") return;
    if (!this.socket) {
      if (this.backoff.isDue()) this.openSocket();
    } else if (nowMs > this.responseDeadlineMs) {
      this.closeSocket("disconnected");
    } else if (this.isSocketOpen && nowMs - this.lastPingMs >= PING_INTERVAL_MS) {
      this.sendPing();
    }
  }

  private openSocket(): void {
    const { backend, account } = this.dependencies;
    const token = account.getToken();
    const protocols = [SOCKET_PROTOCOL, TICKET_PROTOCOL_PREFIX + this.ticket];
    if (token) protocols.push(TOKEN_PROTOCOL_PREFIX + token);
    this.responseDeadlineMs = performance.now() + RESPONSE_TIMEOUT_MS;
    const socket: Socket = backend.openSocket(protocols, {
      onOpen: () => socket === this.socket && this.handleOpen(),
      onMessage: (text) => socket === this.socket && this.handleEvents(JSON.parse(text)),
      onClose: (code) => socket === this.socket && this.handleClose(code, token),
    });
    this.socket = socket;
  }

  private closeSocket(status: ConnectionState["status"]): void {
    const { socket } = this;
    this.socket = null;
    this.isSocketOpen = false;
    socket?.close();
    this.state.setState({ status });
  }

  private handleOpen(): void {
    this.isSocketOpen = true;
    this.pongCount = 0;
    // The ping goes first, so that the server's time is known before any state arrives.
    this.sendPing();
    this.sendMessage({ type: "subscribe", includePositions: this.includePositions });
  }

  private handleClose(code: number, token: string | null): void {
    if (code === CLOSE_CODES.notFound) return this.closeSocket("notFound");
    if (code === CLOSE_CODES.unauthorized) {
      this.closeSocket("unauthorized");
      return this.dependencies.account.discardRejectedToken(token);
    }
    this.backoff.recordFailure();
    this.closeSocket("disconnected");
  }

  private handleEvents(events: readonly ServerEvent[]): void {
    this.responseDeadlineMs = Infinity;
    for (const event of events) if (event.type === "pong") this.handlePong(event.uptimeMs, event.serverT);
    const previousRoom = this.state.getState().room;
    const room = events.reduce(applyEvent, previousRoom);
    if (room !== previousRoom) this.state.setState({ status: "connected", room });
    for (const listener of this.listeners) listener(events);
  }

  private handlePong(sentUptimeMs: number, serverT: number): void {
    this.dependencies.serverClock.addSample(sentUptimeMs, serverT);
    if (++this.pongCount < INITIAL_PING_COUNT) this.sendPing();
    // Only a socket that has lasted resets the delay, so a server that accepts and then fails is not flooded.
    else if (this.pongCount > INITIAL_PING_COUNT) this.backoff.resetDelay();
  }

  private sendPing(): void {
    this.lastPingMs = performance.now();
    this.responseDeadlineMs = Math.min(this.responseDeadlineMs, this.lastPingMs + RESPONSE_TIMEOUT_MS);
    this.sendMessage({ type: "ping", uptimeMs: this.dependencies.clock.getUptimeMs() });
  }
}
