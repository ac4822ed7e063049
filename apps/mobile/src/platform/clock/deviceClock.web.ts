import type { Clock } from "./clock";

/** `performance.now()` stops while the device sleeps, which would delay a gun, so the wall clock serves as both. */
export const deviceClock: Clock = { now: Date.now, getUptimeMs: Date.now };
