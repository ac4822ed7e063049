import { type Message, messages } from "../../messages/catalogue";
import { type GpsState, FIX_TIMEOUT_MS } from "./gps";

export interface RecordWarning {
  message: Message;
  cure: "ask" | "appSettings" | "locationSettings" | "restartGps" | "retryWrite" | null;
}

interface Situation {
  gps: GpsState;
  sailing: boolean;
  writeFailed: boolean;
  inBrowser: boolean;
  now: number;
}

/** The gravest thing that stands between the sailor and a good track. */
export function recordWarning({
  gps,
  sailing,
  writeFailed,
  inBrowser,
  now,
}: Situation): RecordWarning | null {
  const { access } = gps;
  if (writeFailed) return { message: messages.trackNotStored, cure: "retryWrite" };
  if (access?.switchedOn === false)
    return { message: messages.locationSwitchedOff, cure: "locationSettings" };
  if (access?.permission === "unasked") return { message: messages.locationUnasked, cure: "ask" };
  if (access?.permission === "denied") {
    return inBrowser
      ? { message: messages.locationDeniedInBrowser, cure: null }
      : { message: messages.locationDenied, cure: "appSettings" };
  }
  if (access?.precise === false) return { message: messages.locationApproximate, cure: "appSettings" };
  if (gps.hasStartFailed) return { message: messages.locationWouldNotStart, cure: "restartGps" };
  if (!sailing) return null;
  if (now - gps.waitingSince > FIX_TIMEOUT_MS) return { message: messages.noPosition, cure: "restartGps" };
  if (access?.permission !== "whileInUse") return null;
  return inBrowser
    ? { message: messages.screenOnOnlyInBrowser, cure: null }
    : { message: messages.screenOnOnly, cure: "appSettings" };
}
