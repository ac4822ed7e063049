import type { TrackPosition } from "@tackwake/contracts";
import type { PositionBatch } from "../stores/roomStore";
import type { Stores } from "../stores/stores";

interface PendingWrite {
  roomId: string;
  batch: PositionBatch;
  /** The positions of `batch` that viewers receive. */
  relayed: TrackPosition[];
  resolve(): void;
  reject(error: unknown): void;
}

/** Collects the instance's new positions, to store them in one statement per tick. */
export class PositionWriter {
  private pending: PendingWrite[] = [];

  constructor(private readonly stores: Stores) {}

  /** Resolves once `batch` is stored and its newest `maxRelayedCount` positions are published. */
  writeBatch(roomId: string, batch: PositionBatch, maxRelayedCount: number): Promise<void> {
    const { trackId, positions } = batch;
    const relayed = positions.slice(-maxRelayedCount).map((position) => ({ trackId, ...position }));
    return new Promise((resolve, reject) => this.pending.push({ roomId, batch, relayed, resolve, reject }));
  }

  async flushBatches(): Promise<void> {
    const writes = this.pending;
    if (writes.length === 0) return;
    this.pending = [];

    const positionsByRoom = new Map<string, TrackPosition[]>();
    for (const { roomId, relayed } of writes) {
      if (!positionsByRoom.has(roomId)) positionsByRoom.set(roomId, []);
      positionsByRoom.get(roomId)!.push(...relayed);
    }
    try {
      await this.stores.tracks.appendBatches(writes.map(({ batch }) => batch));
      await this.stores.publishMessages(
        [...positionsByRoom].map(([roomId, positions]) => ({ type: "positions", roomId, positions })),
      );
      for (const write of writes) write.resolve();
    } catch (error) {
      for (const write of writes) write.reject(error);
    }
  }
}
