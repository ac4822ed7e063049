import { toPosition } from "@tackwake/contracts";
import { isUsable } from "@tackwake/sailing";
import type { PositionSource } from "../../api/uplink";
import type { Database } from "../../storage/database";
import { findLastSeq, readFixesBySeq } from "../../storage/fixes";

interface TrackSelection {
  trackId: number;
  tripId: string;
  /** Fixes up to this sequence number are never sent. */
  afterSeq: number;
  /** Returns null while nothing may be sent. */
  getOffsetMs(): number | null;
  /** Returns the server time after which positions are left out. */
  getUntilT?(): number;
}

export function createTripPositionSource(database: Database, selection: TrackSelection): PositionSource {
  const { trackId, tripId } = selection;
  let offsetMs: number | null = null;
  return {
    trackId,
    tripId,
    async getLastSeq() {
      offsetMs = selection.getOffsetMs();
      return offsetMs === null ? null : database.read((sql) => findLastSeq(sql, tripId));
    },
    async readPositions(afterSeq, lastSeq) {
      const range = { afterSeq: Math.max(afterSeq, selection.afterSeq), lastSeq };
      const fixes = await database.read((sql) => readFixesBySeq(sql, tripId, range));
      const untilT = selection.getUntilT?.() ?? Infinity;
      return fixes
        .filter(isUsable)
        .map((fix) => toPosition(fix, offsetMs!))
        .filter(({ t }) => t <= untilT);
    },
  };
}
