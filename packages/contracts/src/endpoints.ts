import { z } from "zod";
import { displayNameSchema, recipientSchema, sessionSchema, unitPrefSchema, userSchema } from "./accounts";
import { courseInputSchema, courseSchema, leaderboardRowSchema, MAX_COURSE_NAME_LENGTH } from "./courses";
import { createPositionsSchema, MAX_UPLOADED_POSITIONS } from "./positions";
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  secretSchema,
  sequenceNumberSchema,
  sixDigitCodeSchema,
  timestampSchema,
} from "./primitives";
import { hostDecisionSchema, raceRoomSchema } from "./races";
import { trackPositionSchema } from "./socket";

export const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
export const TRACK_BODY_LIMIT_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_INDEX = 200;
const DEFAULT_TIMEOUT_MS = 15_000;
const TRACK_TIMEOUT_MS = 120_000;

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:id` is a field of `input`. The other fields are the query of a GET, and otherwise the JSON body. */
  path: string;
  /** True if the endpoint also answers without a bearer token. */
  allowsGuests?: true;
  bodyLimitBytes?: number;
  timeoutMs?: number;
  input: z.ZodType<object>;
  output: z.ZodType<object>;
}

const empty = z.object({});
const byId = z.object({ id: idSchema });
const pageIndex = z.coerce.number<number>().int().min(0).max(MAX_PAGE_INDEX).default(0);
const uploadedTrack = createPositionsSchema(MAX_UPLOADED_POSITIONS);
const positionCursor = z.object({ trackId: z.int32(), t: timestampSchema });

/** The REST interface. The server registers its routes from this table, and the app calls them through it. */
export const endpoints = {
  getSignInOptions: {
    method: "GET",
    path: "/api/sign-in/options",
    allowsGuests: true,
    input: empty,
    output: z.object({ isSmsAvailable: z.boolean() }),
  },
  requestSignInCode: {
    method: "POST",
    path: "/api/sign-in/codes",
    allowsGuests: true,
    input: z.object({ recipient: recipientSchema }),
    output: empty,
  },
  createSession: {
    method: "POST",
    path: "/api/session",
    allowsGuests: true,
    input: z.object({ recipient: recipientSchema, code: sixDigitCodeSchema }),
    output: sessionSchema.extend({ isNewUser: z.boolean() }),
  },
  deleteSession: { method: "DELETE", path: "/api/session", input: empty, output: empty },
  getAccount: { method: "GET", path: "/api/account", input: empty, output: userSchema },
  updateAccount: {
    method: "PATCH",
    path: "/api/account",
    input: z.object({ displayName: displayNameSchema.optional(), unitPref: unitPrefSchema.optional() }),
    output: userSchema,
  },
  deleteAccount: { method: "DELETE", path: "/api/account", input: empty, output: empty },

  listCourses: {
    method: "GET",
    path: "/api/courses",
    input: z
      .object({
        scope: z.enum(["mine", "community"]),
        search: createTextSchema(0, MAX_COURSE_NAME_LENGTH).default(""),
        lat: z.coerce.number<number>().pipe(latitudeSchema).optional(),
        lon: z.coerce.number<number>().pipe(longitudeSchema).optional(),
        page: pageIndex,
      })
      .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), "lat and lon go together"),
    output: z.object({ courses: z.array(courseSchema), hasNextPage: z.boolean() }),
  },
  getCourse: { method: "GET", path: "/api/courses/:id", input: byId, output: courseSchema },
  saveCourse: { method: "PUT", path: "/api/courses/:id", input: courseInputSchema, output: courseSchema },
  deleteCourse: { method: "DELETE", path: "/api/courses/:id", input: byId, output: empty },

  getLeaderboard: {
    method: "GET",
    path: "/api/courses/:id/leaderboard",
    input: byId.extend({ page: pageIndex }),
    output: z.object({
      rows: z.array(leaderboardRowSchema),
      ownRow: leaderboardRowSchema.nullable(),
      hasNextPage: z.boolean(),
    }),
  },
  submitTime: {
    method: "POST",
    path: "/api/courses/:id/leaderboard",
    bodyLimitBytes: TRACK_BODY_LIMIT_BYTES,
    timeoutMs: TRACK_TIMEOUT_MS,
    input: byId.extend({
      tripId: idSchema,
      elapsedS: z.int32().min(1),
      expiresAt: timestampSchema.nullable(),
      track: uploadedTrack,
    }),
    output: empty,
  },
  setTripExpiry: {
    method: "PATCH",
    path: "/api/trips/:id",
    input: byId.extend({ expiresAt: timestampSchema.nullable() }),
    output: empty,
  },
  deleteTrip: { method: "DELETE", path: "/api/trips/:id", input: byId, output: empty },

  createRace: {
    method: "PUT",
    path: "/api/races/:id",
    input: byId.extend({ courseId: idSchema, previousRaceId: idSchema.nullable().default(null) }),
    output: z.object({ ticket: secretSchema, room: raceRoomSchema }),
  },
  getRace: { method: "GET", path: "/api/races/:id", input: byId, output: raceRoomSchema },
  submitDecision: {
    method: "POST",
    path: "/api/races/:id/decisions",
    input: byId.extend({ decisionNumber: z.int32(), decision: hostDecisionSchema }),
    output: raceRoomSchema,
  },
  joinRace: {
    method: "PUT",
    path: "/api/races/:id/entry",
    input: byId.extend({ ticket: secretSchema, tripId: idSchema, afterSeq: sequenceNumberSchema }),
    output: z.object({ trackId: z.int32(), trackedFromT: timestampSchema, room: raceRoomSchema }),
  },
  completeEntry: {
    method: "PATCH",
    path: "/api/races/:id/entry",
    bodyLimitBytes: TRACK_BODY_LIMIT_BYTES,
    timeoutMs: TRACK_TIMEOUT_MS,
    input: byId.extend({ tripId: idSchema, retiredAt: timestampSchema.nullable(), track: uploadedTrack }),
    output: empty,
  },

  startShare: {
    method: "PUT",
    path: "/api/shares/:id",
    input: byId.extend({ tripId: idSchema }),
    output: z.object({ code: sixDigitCodeSchema, ticket: secretSchema, trackId: z.int32() }),
  },
  endShare: {
    method: "PATCH",
    path: "/api/shares/:id",
    bodyLimitBytes: TRACK_BODY_LIMIT_BYTES,
    timeoutMs: TRACK_TIMEOUT_MS,
    input: byId.extend({
      endReason: z.enum(["tripStopped", "sharingStopped"]),
      endedAt: timestampSchema,
      /** The positions that the socket had not delivered when the trip stopped. */
      track: uploadedTrack.default([]),
    }),
    output: empty,
  },

  // Codes and tickets travel in POST bodies, because proxies log URLs.
  lookUpCode: {
    method: "POST",
    path: "/api/rooms/lookup",
    allowsGuests: true,
    input: z.object({ code: sixDigitCodeSchema }),
    output: z.object({ kind: z.enum(["race", "share"]), ticket: secretSchema }),
  },
  listPositions: {
    method: "POST",
    path: "/api/rooms/positions",
    timeoutMs: TRACK_TIMEOUT_MS,
    allowsGuests: true,
    input: z.object({
      ticket: secretSchema,
      /** Selects one race of the room. Null for a shared trip. */
      raceId: idSchema.nullable().default(null),
      after: positionCursor.nullable().default(null),
    }),
    output: z.object({ positions: z.array(trackPositionSchema), next: positionCursor.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof endpoints;
export type EndpointInput<Name extends EndpointName> = z.input<(typeof endpoints)[Name]["input"]>;
export type ParsedInput<Name extends EndpointName> = z.output<(typeof endpoints)[Name]["input"]>;
export type EndpointOutput<Name extends EndpointName> = z.output<(typeof endpoints)[Name]["output"]>;

export interface HttpRequest {
  method: Endpoint["method"];
  path: string;
  timeoutMs: number;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export function buildRequest<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): HttpRequest {
  const { method, path, timeoutMs = DEFAULT_TIMEOUT_MS }: Endpoint = endpoints[name];
  const { id, ...fields } = input as Record<string, unknown>;
  const request = { method, timeoutMs, path: path.replace(":id", encodeURIComponent(String(id))) };
  return method === "GET" || method === "DELETE"
    ? { ...request, query: fields }
    : { ...request, body: fields };
}
