import { type Countdown, COUNTDOWN_LENGTHS_S, getRemainingMs, SECOND_MS } from "@tackwake/sailing";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { stopwatch } from "../../format/times";
import { provided } from "../../platform/provided";
import { useServices } from "../../platform/useServices";
import type { CountdownController } from "./countdownController";

const REFRESH_INTERVAL_MS = 100;

export const LENGTH_OPTIONS = COUNTDOWN_LENGTHS_S.map((value) => ({ value, label: `${value / 60} min` }));

export const [CountdownContext, useCountdownController] =
  provided<CountdownController>("CountdownController");

export function useActiveCountdown(): Countdown | null {
  return useStore(useCountdownController().state, (state) => state.countdown);
}

/** Rounds up, so that the figure changes at the moment when its number is spoken. */
export function formatRemainingTime(remainingMs: number): string {
  return stopwatch(Math.ceil(remainingMs / SECOND_MS));
}

/** Rerenders the caller while `countdown` runs and the app is in the foreground. */
export function useRemainingMs(countdown: Countdown): number {
  const { clock, device } = useServices();
  const isInFront = useStore(device.state, (state) => state.inFront);
  const [uptimeMs, setUptimeMs] = useState(() => clock.getUptimeMs());
  useEffect(() => {
    if (!isInFront) return;
    const timer = setInterval(() => setUptimeMs(clock.getUptimeMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isInFront]);
  // The state is up to one interval old, which would show 4:01 right after a sync to 4:00.
  return Math.max(0, getRemainingMs(countdown, Math.max(uptimeMs, clock.getUptimeMs())));
}
