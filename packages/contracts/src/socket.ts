import { z } from "zod";
import { createPositionsSchema, positionSchema } from "./positions";
import { idSchema, sequenceNumberSchema, timestampSchema } from "./primitives";
import { raceEntrySchema } from "./races";
import { roomSchema } from "./rooms";

export const SOCKET_PATH = "/api/socket";
/** Browsers cannot set handshake headers, so the ticket and the token follow this as further subprotocols. */
export const SOCKET_PROTOCOL = "tackwake.v1";
export const TICKET_PROTOCOL_PREFIX = "ticket.";
export const TOKEN_PROTOCOL_PREFIX = "token.";

export const MAX_POSITIONS_PER_MESSAGE = 1000;

/** A client reconnects after every close code except `unauthorized` and `notFound`. */
export const CLOSE_CODES = {
  invalidMessage: 4400,
  unauthorized: 4401,
  forbidden: 4403,
  notFound: 4404,
  rateLimited: 4429,
  unavailable: 4503,
} as const;

const positionMessageSchema = z
  .object({
    type: z.literal("position"),
    trackId: z.int32(),
    tripId: idSchema,
    /** `positions` holds every usable fix whose sequence number is above `afterSeq` and at most `lastSeq`. */
    afterSeq: sequenceNumberSchema,
    lastSeq: sequenceNumberSchema,
    positions: createPositionsSchema(MAX_POSITIONS_PER_MESSAGE),
  })
  .refine(({ afterSeq, lastSeq, positions }) => positions.length <= lastSeq - afterSeq);
export type PositionMessage = z.infer<typeof positionMessageSchema>;

export const clientMessageSchema = z.discriminatedUnion("type", [
  /** Answered with a snapshot: `state`, then each track's newest `position` if requested. */
  z.object({ type: z.literal("subscribe"), includePositions: z.boolean() }),
  z.object({ type: z.literal("ping"), uptimeMs: z.number() }),
  positionMessageSchema,
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const trackPositionSchema = positionSchema.extend({ trackId: z.int32() });
export type TrackPosition = z.infer<typeof trackPositionSchema>;

/** Each frame from the server is an array of these. */
export const serverEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("state"), room: roomSchema }),
  z.object({ type: z.literal("entry"), entry: raceEntrySchema }),
  z.object({ type: z.literal("ended"), room: roomSchema }),
  trackPositionSchema.extend({ type: z.literal("position") }),
  /** The server has stored every fix of the track up to sequence number `seq`. */
  z.object({ type: z.literal("ack"), trackId: z.int32(), seq: sequenceNumberSchema }),
  z.object({ type: z.literal("pong"), uptimeMs: z.number(), serverT: timestampSchema }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
