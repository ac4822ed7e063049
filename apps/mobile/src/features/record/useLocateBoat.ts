import { type Fix, isUsable, SECOND_MS } from "@tackwake/sailing";
import { useId } from "react";
import { messages } from "../../messages/catalogue";
import { UserFacingError } from "../../messages/errors";
import type { Gps } from "./gps";
import { useRecorder } from "./useRecorder";

const LOCATE_TIMEOUT_MS = 15 * SECOND_MS;

function waitForUsableFix(gps: Gps): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(null), LOCATE_TIMEOUT_MS);
    const unsubscribe = gps.state.subscribe(({ fix }, previous) => {
      if (fix && fix !== previous.fix && isUsable(fix)) finishWaiting(fix);
    });
    function finishWaiting(fix: Fix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}

/** Returns a function that runs GPS until the next usable fix, and rejects with a message if none comes. */
export function useLocateBoat(): () => Promise<Fix> {
  const { gps } = useRecorder();
  const consumer = `screen:${useId()}` as const;
  return async () => {
    await gps.setDemand(consumer, true);
    try {
      const fix = (await gps.requestAccess()) ? await waitForUsableFix(gps) : null;
      if (!fix) throw new UserFacingError(messages.positionUnknown);
      return fix;
    } finally {
      await gps.setDemand(consumer, false);
    }
  };
}
