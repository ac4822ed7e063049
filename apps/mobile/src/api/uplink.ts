import { MAX_POSITIONS_PER_MESSAGE, type Position, type ServerEvent } from "@tackwake/contracts";
import type { RoomConnection } from "./roomConnection";

/** A quarter of the limit, so that one message also gets through a weak mobile link before the heartbeat expires. */
const PAGE_SIZE = MAX_POSITIONS_PER_MESSAGE / 4;
/** During a backlog, the newest fix is sent again after this many new ones. */
const PREVIEW_INTERVAL_FIXES = 3;

export interface PositionSource {
  trackId: number;
  tripId: string;
  /** The newest sequence number, or null while nothing may be sent. */
  getLastSeq(): Promise<number | null>;
  readPositions(afterSeq: number, lastSeq: number): Promise<Position[]>;
}

interface Exchange {
  /** True once this socket has brought an acknowledgement. */
  isSynced: boolean;
  isBusy: boolean;
  previewSeq: number;
  /** The last sequence number and position time of the message in flight. */
  sentSeq: number;
  sentT: number | null;
}

/** Sends a track over a room's socket, one unacknowledged message at a time. */
export class Uplink {
  /** The server's last acknowledgement, on any socket. */
  ackedSeq: number | null = null;
  /** The time of the newest position that the server has acknowledged. */
  lastDeliveredT: number | null = null;
  /** The server has every position up to this time. */
  completeUntilT: number | null = null;
  /** The state of the exchange on the current socket. Null while disconnected. */
  private exchange: Exchange | null = null;
  private hasNewFixes = false;
  private readonly removeListeners: (() => void)[];

  constructor(
    private readonly connection: RoomConnection,
    private readonly source: PositionSource,
  ) {
    this.removeListeners = [
      connection.state.subscribe(() => this.handleStatus()),
      connection.addEventListener((events) => this.handleEvents(events)),
    ];
    this.handleStatus();
  }

  dispose(): void {
    this.exchange = null;
    for (const removeListener of this.removeListeners) removeListener();
  }

  notifyNewFixes(): void {
    this.hasNewFixes = true;
    void this.sendNextMessage();
  }

  private handleStatus(): void {
    if (this.connection.state.getState().status !== "connected") {
      this.exchange = null;
      return;
    }
    this.exchange ??= { isSynced: false, isBusy: false, previewSeq: 0, sentSeq: 0, sentT: null };
    void this.sendNextMessage();
  }

  private handleEvents(events: readonly ServerEvent[]): void {
    for (const event of events) {
      if (event.type !== "ack" || event.trackId !== this.source.trackId || !this.exchange) continue;
      const { sentT, sentSeq } = this.exchange;
      if (sentT !== null && event.seq >= sentSeq) this.completeUntilT = sentT;
      this.ackedSeq = event.seq;
      if (sentT !== null) this.lastDeliveredT = Math.max(sentT, this.lastDeliveredT ?? sentT);
      this.exchange.isSynced = true;
      this.exchange.isBusy = false;
      void this.sendNextMessage();
    }
  }

  private async sendNextMessage(): Promise<void> {
    const { exchange, source } = this;
    if (!exchange || exchange.isBusy) return;
    exchange.isBusy = true;
    this.hasNewFixes = false;
    try {
      const newestSeq = await source.getLastSeq();
      const backlogCount = exchange.isSynced ? (newestSeq ?? 0) - this.ackedSeq! : Infinity;
      if (newestSeq === null || backlogCount <= 0) {
        exchange.isBusy = false;
        if (this.hasNewFixes) void this.sendNextMessage();
        return;
      }
      // The newest fix goes first. Its acknowledgement tells where the backlog begins.
      const isPreviewDue =
        backlogCount > PAGE_SIZE && newestSeq - exchange.previewSeq >= PREVIEW_INTERVAL_FIXES;
      const isPreview = !exchange.isSynced || isPreviewDue;
      if (isPreview) exchange.previewSeq = newestSeq;
      const afterSeq = isPreview ? Math.max(0, newestSeq - 1) : this.ackedSeq!;
      const lastSeq = Math.min(newestSeq, afterSeq + PAGE_SIZE);
      const positions = await source.readPositions(afterSeq, lastSeq);
      if (exchange !== this.exchange) return;
      exchange.sentSeq = lastSeq;
      exchange.sentT = positions.at(-1)?.t ?? null;
      const { trackId, tripId } = source;
      this.connection.sendMessage({ type: "position", trackId, tripId, afterSeq, lastSeq, positions });
    } catch {
      // The read failed. The next fix tries again.
      exchange.isBusy = false;
    }
  }
}
