import { MINUTE_MS } from "@tackwake/sailing";
import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";
import { raceRoomSchema } from "./races";

/** How long the code, the link and the positions outlast a race or a shared trip. */
export const ROOM_RETENTION_MS = 10 * MINUTE_MS;
/** A boat whose newest position is older than this has lost signal. */
export const SIGNAL_TIMEOUT_MS = MINUTE_MS;

export const liveSessionSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  code: z.string(),
  state: z.enum(["active", "ended"]),
  /** The time of the newest position when this state was read. Later `position` events supersede it. */
  lastPointAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  endReason: z.enum(["tripStopped", "sharingStopped", "timedOut"]).nullable(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const shareRoomSchema = z.object({ kind: z.literal("share"), session: liveSessionSchema });

/** A room is what one ticket gives access to: a shared trip, or the latest of a series of races. */
export const roomSchema = z.discriminatedUnion("kind", [raceRoomSchema, shareRoomSchema]);
export type Room = z.infer<typeof roomSchema>;

export function getRoomEndedAt(room: Room): number | null {
  return room.kind === "race" ? room.race.endedAt : room.session.endedAt;
}
