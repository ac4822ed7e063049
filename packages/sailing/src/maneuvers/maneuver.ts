import type { Timed, TimeSpan } from "../series";
import { SECOND_MS } from "../units";

/** A "turn" is a large change of course whose wind is unknown. */
export type ManeuverType = "tack" | "gybe" | "turn";

export interface Maneuver extends Timed {
  type: ManeuverType;
  entrySpeedKn: number;
  minSpeedKn: number;
  exitSpeedKn: number;
  retentionPct: number;
  twaBeforeDeg: number | null;
  twaAfterDeg: number | null;
  /** Along the wind's axis; negative is a gain. Null without wind, and where she changed her point of sail. */
  lostM: number | null;
}

/** A manoeuvre that is found but not yet measured. She left one course at `fromT` and was on the next at `toT`. */
export interface Swing extends Timed, TimeSpan {
  type: ManeuverType;
  beforeDeg: number;
  afterDeg: number;
}

/** A boat has settled once she has held a course for this long at steerage speed. */
export const SETTLED_MS = 10 * SECOND_MS;
/** Enough where the trip begins or ends before she can settle. */
export const SETTLED_AT_EDGE_MS = 2 * SECOND_MS;
export const STEERAGE_KN = 1.5;
/** A wider turn goes from reach to reach. */
export const WIDEST_TACKING_ANGLE_DEG = 135;
