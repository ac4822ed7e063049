import { toPosition } from "@tackwake/contracts";
import { isUsable, SECOND_MS } from "@tackwake/sailing";
import type { ServerClock } from "../../api/serverClock";
import type { PositionSource } from "../../api/uplink";
import type { Database } from "../../storage/database";
import { findLastSeq, readFixesBySeq } from "../../storage/fixes";
import type { Recorder } from "./recorder";

/** A smaller difference is delivery delay, and the receiver's own time is then the more accurate. */
const MIN_FIX_OFFSET_MS = 2 * SECOND_MS;

/** What to add to a stored fix's time to get server time. Null until a few fixes have arrived. */
export function measureFixOffsetMs(recorder: Recorder, serverClock: ServerClock): number | null {
  const fixT = recorder.getCurrentFixT();
  if (fixT === null) return null;
  const offsetMs = Math.round(serverClock.getServerT() - fixT);
  return Math.abs(offsetMs) < MIN_FIX_OFFSET_MS ? 0 : offsetMs;
}

interface TrackSelection {
  trackId: number;
  tripId: string;
  /** Fixes up to this sequence number are never sent. */
  afterSeq: number;
  /** Returns null while nothing may be sent. */
  getOffsetMs(): number | null;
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
      return fixes.filter(isUsable).map((fix) => toPosition(fix, offsetMs!));
    },
  };
}
