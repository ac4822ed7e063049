import { type LiveSession, SIGNAL_TIMEOUT_MS } from "@tackwake/contracts";
import { HOUR_MS } from "@tackwake/sailing";
import type { ConnectionState } from "../../api/roomConnection";
import { day, timeOfDay } from "../../format/times";
import { type Message, messages } from "../../messages/catalogue";

/** A time older than this also shows its date. */
const SAME_DAY_MS = 12 * HOUR_MS;

interface ViewerSituation {
  session: LiveSession;
  connectionStatus: ConnectionState["status"];
  /** The time of the newest position itself, never of its arrival. */
  newestT: number | null;
  serverT: number;
}

function formatTime(t: number, now: number): string {
  return now - t < SAME_DAY_MS ? timeOfDay(t) : `${day(t, now)}, ${timeOfDay(t)}`;
}

/** Returns why the trip is not live, or null if it is. Silence never reads as a safe arrival. */
export function getViewerWarning({
  session,
  connectionStatus,
  newestT,
  serverT,
}: ViewerSituation): Message | null {
  const { endReason, endedAt } = session;
  if (endReason === "tripStopped") return messages.stoppedBySailor(formatTime(endedAt!, serverT));
  if (endReason === "sharingStopped") return messages.sharingTurnedOff;
  if (connectionStatus === "notFound" && endReason === null) return messages.shareGone;
  if (connectionStatus !== "connected" && endReason === null) return messages.viewerOffline;
  if (newestT === null) return messages.noPositionYet;
  return serverT - newestT >= SIGNAL_TIMEOUT_MS ? messages.signalLost(formatTime(newestT, serverT)) : null;
}
