import {
  COUNTDOWN_LENGTHS_S,
  ENTRY_STATUSES,
  HOST_RESULTS,
  HOUR_MS,
  RESULT_REASONS,
  SECOND_MS,
} from "@tackwake/sailing";
import { z } from "zod";
import { courseSchema } from "./courses";
import { idSchema, timestampSchema } from "./primitives";

export const MAX_BOAT_COUNT = 200;
export const DEFAULT_FINISH_WINDOW_MIN = 30;
export const DEFAULT_TIME_LIMIT_MIN = 180;
/** How long after the end the host can set results and late tracks are accepted. */
export const RESULT_CORRECTION_WINDOW_MS = 48 * HOUR_MS;
/** How long after a boat finishes, retires or is removed her positions are still accepted. */
export const TRACKING_GRACE_MS = 15 * SECOND_MS;

const sequenceLengthSchema = z.literal(COUNTDOWN_LENGTHS_S);
const minutesSchema = z
  .int()
  .min(1)
  .max(24 * 60);

export const raceSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  /** Both are null once the host has deleted the account. */
  hostId: idSchema.nullable(),
  hostName: z.string().nullable(),
  code: z.string(),
  /** "running" begins with the start sequence. A postponement or recall returns to "open". */
  state: z.enum(["open", "running", "finished"]),
  createdAt: timestampSchema,
  /** 1 for the first race under a ticket; "Race again" adds one. */
  raceNumber: z.int(),
  /** The count of the host's decisions so far. */
  decisionNumber: z.int(),
  signal: z.enum(["postponed", "recalled", "abandoned"]).nullable(),
  gunT: timestampSchema.nullable(),
  sequenceLengthS: sequenceLengthSchema,
  /** The time limit after the first finisher. */
  finishWindowMin: minutesSchema,
  /** The time limit after the gun while no boat has finished. */
  timeLimitMin: minutesSchema,
  endedAt: timestampSchema.nullable(),
});
export type Race = z.infer<typeof raceSchema>;

export const raceEntrySchema = z.object({
  raceId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  /** Identifies her positions, which carry no user. */
  trackId: z.int(),
  status: z.enum(ENTRY_STATUSES),
  reason: z.enum(RESULT_REASONS).nullable(),
  startT: timestampSchema.nullable(),
  finishT: timestampSchema.nullable(),
  /** Index of the next mark; the mark count once all are rounded. */
  nextMark: z.int(),
  roundingTimes: z.array(timestampSchema),
  lastFinishCrossingT: timestampSchema.nullable(),
  isEstimated: z.boolean(),
  isSetByHost: z.boolean(),
  /** True if the race ended before her track arrived, which makes the results provisional. */
  isAwaitingData: z.boolean(),
});
export type RaceEntry = z.infer<typeof raceEntrySchema>;

export const raceRoomSchema = z.object({
  kind: z.literal("race"),
  race: raceSchema,
  course: courseSchema,
  /** In order of joining. */
  entries: z.array(raceEntrySchema),
});
export type RaceRoom = z.infer<typeof raceRoomSchema>;

export const hostDecisionSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("startSequence"),
    sequenceLengthS: sequenceLengthSchema,
    finishWindowMin: minutesSchema.default(DEFAULT_FINISH_WINDOW_MIN),
    timeLimitMin: minutesSchema.default(DEFAULT_TIME_LIMIT_MIN),
  }),
  z.object({ type: z.enum(["postpone", "recall", "abandon", "end"]) }),
  z.object({ type: z.literal("changeCourse"), courseId: idSchema }),
  z.object({ type: z.literal("removeBoat"), userId: idSchema }),
  z.object({
    type: z.literal("setResult"),
    userId: idSchema,
    /** Null returns the boat to her GPS result. */
    result: z.enum(HOST_RESULTS).nullable(),
    finishT: timestampSchema.nullable().default(null),
  }),
]);
export type HostDecision = z.infer<typeof hostDecisionSchema>;

export type RacePhase = "lobby" | "sequence" | "racing" | "finished";

export function getRacePhase({ state, gunT }: Pick<Race, "state" | "gunT">, serverT: number): RacePhase {
  if (state === "finished") return "finished";
  if (gunT === null) return "lobby";
  return serverT < gunT ? "sequence" : "racing";
}

const PHASES_BY_DECISION: Record<HostDecision["type"], RacePhase[]> = {
  startSequence: ["lobby"],
  changeCourse: ["lobby"],
  postpone: ["sequence"],
  recall: ["racing"],
  end: ["racing"],
  abandon: ["lobby", "sequence", "racing"],
  removeBoat: ["lobby", "sequence", "racing"],
  setResult: ["racing", "finished"],
};

/** The server enforces this, and the app offers only what it allows. */
export function isDecisionAllowed(type: HostDecision["type"], race: Race, serverT: number): boolean {
  const isClosed =
    race.endedAt !== null && (race.gunT === null || serverT >= race.endedAt + RESULT_CORRECTION_WINDOW_MS);
  return !isClosed && PHASES_BY_DECISION[type].includes(getRacePhase(race, serverT));
}
