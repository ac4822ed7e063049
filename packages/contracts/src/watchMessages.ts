import {
  COUNTDOWN_ACTIONS,
  COUNTDOWN_LENGTHS_S,
  COUNTDOWN_STATUSES,
  type CountdownLinkMessage,
} from "@tackwake/sailing";
import { z } from "zod";
import { type UnitPref, unitPrefSchema } from "./accounts";

export type WatchMessage =
  | CountdownLinkMessage
  | { type: "stored"; tripId: string; byteCount: number }
  | { type: "units"; unitPref: UnitPref };

const integer = z
  .string()
  .regex(/^-?\d{1,15}$/)
  .transform(Number);
const optionalInteger = z.union([z.literal("").transform(() => null), integer]);
const identifier = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

const countdownFields = z
  .tuple([
    z.literal("countdown"),
    identifier,
    integer,
    integer.pipe(z.literal(COUNTDOWN_LENGTHS_S)),
    integer,
    z.enum(COUNTDOWN_STATUSES),
    integer,
    integer,
    integer,
    optionalInteger,
  ])
  .transform(
    ([
      type,
      id,
      revision,
      lengthS,
      sentAtMs,
      status,
      gunAtMs,
      undoGunAtMs,
      undoExpiresAtMs,
      pingUptimeMs,
    ]) => {
      const schedule = { status, gunAtMs, undoGunAtMs, undoExpiresAtMs };
      return { type, id, revision, lengthS, sentAtMs, schedule, pingUptimeMs };
    },
  );

const messageFields = z.union([
  countdownFields,
  z.tuple([z.literal("ping"), integer]).transform(([type, uptimeMs]) => ({ type, uptimeMs })),
  z
    .tuple([z.literal("request"), identifier, integer, z.enum(COUNTDOWN_ACTIONS), integer])
    .transform(([type, id, revision, action, atMs]) => ({ type, id, revision, action, atMs })),
  z
    .tuple([z.literal("stored"), identifier, integer])
    .transform(([type, tripId, byteCount]) => ({ type, tripId, byteCount })),
  z.tuple([z.literal("units"), unitPrefSchema]).transform(([type, unitPref]) => ({ type, unitPref })),
]);

/** Messages are comma-separated fields, so the watch cores need no JSON library. Returns null for invalid text. */
export function parseWatchMessage(text: string): WatchMessage | null {
  return messageFields.safeParse(text.split(",")).data ?? null;
}

export function formatWatchMessage(message: WatchMessage): string {
  return [message.type, ...getFields(message)].join(",");
}

function getFields(message: WatchMessage): (string | number)[] {
  switch (message.type) {
    case "countdown": {
      const { id, revision, lengthS, sentAtMs, pingUptimeMs } = message;
      const { status, gunAtMs, undoGunAtMs, undoExpiresAtMs } = message.schedule;
      return [
        id,
        revision,
        lengthS,
        sentAtMs,
        status,
        gunAtMs,
        undoGunAtMs,
        undoExpiresAtMs,
        pingUptimeMs ?? "",
      ];
    }
    case "ping":
      return [message.uptimeMs];
    case "request":
      return [message.id, message.revision, message.action, message.atMs];
    case "stored":
      return [message.tripId, message.byteCount];
    case "units":
      return [message.unitPref];
  }
}
