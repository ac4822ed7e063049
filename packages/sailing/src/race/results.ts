import type { RaceProgress } from "./raceScorer";

export const ENTRY_STATUSES = ["joined", "started", "finished", "dnf"] as const;
export const RESULT_REASONS = ["ocs", "dns", "dsq", "retired"] as const;
export const HOST_RESULTS = ["ocs", "dsq", "retired", "finished"] as const;

export type EntryStatus = (typeof ENTRY_STATUSES)[number];
export type ResultReason = (typeof RESULT_REASONS)[number];
export type HostResult = (typeof HOST_RESULTS)[number];

/** What people have declared about a boat, as opposed to what her track shows. */
export interface Declarations {
  retiredAt: number | null;
  hostResult: HostResult | null;
  /** Set when `hostResult` is "finished". */
  hostFinishT: number | null;
}

export const NO_DECLARATIONS: Declarations = { retiredAt: null, hostResult: null, hostFinishT: null };

export interface BoatResult {
  status: EntryStatus;
  /** A boat with a reason gets no place, even if she has a `finishT`. */
  reason: ResultReason | null;
  finishT: number | null;
}

/** `endedAt` is null while the race is under way. A later finish does not count. */
export function getBoatResult(boat: RaceProgress & Declarations, endedAt: number | null): BoatResult {
  const finishT = boat.finishT !== null && boat.finishT <= (endedAt ?? Infinity) ? boat.finishT : null;
  if (boat.hostResult === "finished") return { status: "finished", reason: null, finishT: boat.hostFinishT };
  if (boat.hostResult !== null) return { status: "dnf", reason: boat.hostResult, finishT };

  const startReason = boat.startT === null ? "ocs" : null;
  if (finishT !== null && finishT <= (boat.retiredAt ?? Infinity)) {
    return { status: "finished", reason: startReason, finishT };
  }
  if (boat.retiredAt !== null) return { status: "dnf", reason: "retired", finishT: null };

  const isOnCourse = boat.startT !== null || boat.isOverEarly || boat.roundingTimes.length > 0;
  if (endedAt !== null) return { status: "dnf", reason: isOnCourse ? startReason : "dns", finishT: null };
  return isOnCourse
    ? { status: "started", reason: startReason, finishT: null }
    : { status: "joined", reason: null, finishT: null };
}

export function isStillRacing({ status }: Pick<BoatResult, "status">): boolean {
  return status === "joined" || status === "started";
}

export function isCleanFinish<Result extends BoatResult>(
  result: Result,
): result is Result & { finishT: number } {
  return result.status === "finished" && result.reason === null;
}

/** Counted from 1, by finish time; boats with equal times share a place. Null without a clean finish. */
export function getFinishPlace(result: BoatResult, fleet: readonly BoatResult[]): number | null {
  if (!isCleanFinish(result)) return null;
  return 1 + fleet.filter((other) => isCleanFinish(other) && other.finishT < result.finishT).length;
}
