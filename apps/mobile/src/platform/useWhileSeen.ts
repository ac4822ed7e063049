import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { type StoreApi, useStore } from "zustand";
import { useServices } from "./useServices";

/** False in a pocket, and on a screen that another one covers. */
export function useIsSeen(): boolean {
  const inFront = useStore(useServices().device.state, (state) => state.inFront);
  return useIsFocused() && inFront;
}

/** Reads a store that changes every second, without redrawing a screen that nobody sees. */
export function useWhileSeen<State>(store: StoreApi<State>): State {
  const seen = useIsSeen();
  const subscribe = useCallback(
    (onChange: () => void) => (seen ? store.subscribe(onChange) : () => undefined),
    [seen, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

export function useNow(everyMs: number): number {
  const { clock } = useServices();
  const seen = useIsSeen();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    if (!seen) return;
    const read = (): void => setNow(clock.now());
    read();
    const timer = setInterval(read, everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs, seen]);
  return now;
}
