import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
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

function startIntervalTimer(intervalMs: number, onTick: () => void): () => void {
  const timer = setInterval(onTick, intervalMs);
  return () => clearInterval(timer);
}

/** Reads a clock on each tick of a timer that runs only while the screen is seen. */
export function usePolledTime(
  readTime: () => number,
  intervalMs: number,
  startTimer = startIntervalTimer,
): number {
  const isSeen = useIsSeen();
  const [time, setTime] = useState(readTime);
  const updateTime = useEffectEvent(() => setTime(readTime()));
  useEffect(() => {
    if (!isSeen) return;
    const handleTick = (): void => updateTime();
    handleTick();
    return startTimer(intervalMs, handleTick);
  }, [intervalMs, isSeen, startTimer]);
  return time;
}

export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  return usePolledTime(() => clock.now(), intervalMs);
}
