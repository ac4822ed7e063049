import type { ConnectionState } from "../../api/roomConnection";
import { Uplink } from "../../api/uplink";
import { findLastSeq } from "../../storage/fixes";
import type { FeatureContext } from "../featureContext";
import { createTripPositionSource } from "../record/tripPositionSource";
import type { Participation } from "./participation";

interface RaceLinkCallbacks {
  onConnectionChange(): void;
  /** Returns null while no position may be sent. */
  getOffsetMs(): number | null;
  getUntilT(): number;
}

/** Holds the socket and the uplink that a participation needs. */
export class RaceLink {
  private lease: { ticket: string; disposers: (() => void)[] } | null = null;
  private sender: { key: string; uplink: Uplink } | null = null;

  constructor(
    private readonly context: FeatureContext,
    private readonly callbacks: RaceLinkCallbacks,
  ) {}

  setParticipation(participation: Participation | null): void {
    const { connections, database } = this.context;
    const boat = participation?.boat?.isEntered ? participation.boat : null;
    const key = boat ? `${boat.trackId}:${boat.afterSeq}` : "";
    if (this.sender && this.sender.key !== key) {
      this.sender.uplink.dispose();
      this.sender = null;
    }
    if (this.lease && this.lease.ticket !== participation?.ticket) {
      for (const dispose of this.lease.disposers) dispose();
      this.lease = null;
    }
    if (!participation) return;

    const { ticket } = participation;
    const connection = connections.getConnection(ticket);
    this.lease ??= {
      ticket,
      disposers: [
        connection.state.subscribe(this.callbacks.onConnectionChange),
        connections.acquireConnection(ticket, { includePositions: false }),
      ],
    };
    if (!boat || this.sender) return;
    const source = createTripPositionSource(database, { ...boat, ...this.callbacks });
    this.sender = { key, uplink: new Uplink(connection, source) };
  }

  getConnectionState(): ConnectionState | null {
    return this.lease && this.context.connections.getConnection(this.lease.ticket).state.getState();
  }

  notifyNewFixes(): void {
    this.sender?.uplink.notifyNewFixes();
  }

  async isTripDelivered(tripId: string): Promise<boolean> {
    const lastSeq = await this.context.database.read((sql) => findLastSeq(sql, tripId));
    return (this.sender?.uplink.ackedSeq ?? -1) >= lastSeq;
  }
}
