import { useFocusEffect } from "@react-navigation/native";
import { type Fix, SECOND_MS } from "@tackwake/sailing";
import { useCallback, useId } from "react";
import { useNow, useWhileSeen } from "../../platform/useWhileSeen";
import { useRecorder } from "./useRecorder";

const CURRENT_FOR_MS = 15 * SECOND_MS;

/** Null once the newest fix is too old to steer by. */
export function useCurrentFix(): Fix | null {
  const { fix, receivedAt } = useWhileSeen(useRecorder().gps.state);
  return useNow(SECOND_MS) - receivedAt < CURRENT_FOR_MS ? fix : null;
}

/** Runs GPS while this screen is open, to show the boat before any trip. */
export function useGpsWhileOpen(): void {
  const { gps } = useRecorder();
  const consumer = `screen:${useId()}` as const;
  useFocusEffect(
    useCallback(() => {
      void gps.setDemand(consumer, true);
      return () => void gps.setDemand(consumer, false);
    }, [gps, consumer]),
  );
}
