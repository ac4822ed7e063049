import { useFocusEffect } from "@react-navigation/native";
import { type Fix, SECOND_MS } from "@tackwake/sailing";
import { useCallback } from "react";
import { useNow, useWhileSeen } from "../../platform/useWhileSeen";
import { useRecorder } from "./useRecorder";

const CURRENT_FOR_MS = 15 * SECOND_MS;

/** Null once the newest fix is too old to steer by. */
export function useCurrentFix(): Fix | null {
  const { fix, heardAt } = useWhileSeen(useRecorder().gps.state);
  return useNow(SECOND_MS) - heardAt < CURRENT_FOR_MS ? fix : null;
}

/** Runs GPS while this screen is open, to show the boat before any trip. */
export function useGpsWhileOpen(): void {
  const { gps } = useRecorder();
  useFocusEffect(
    useCallback(() => {
      void gps.need("chart", true);
      return () => void gps.need("chart", false);
    }, [gps]),
  );
}
