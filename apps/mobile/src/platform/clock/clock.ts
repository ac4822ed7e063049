import type { Instant } from "@tackwake/sailing";

export interface Clock {
  /** The wall clock, with the signature of `Date.now`. */
  now(): number;
  /** A monotonic clock in whole milliseconds, which a change of the wall clock does not move. */
  getUptimeMs(): number;
}

export function readInstant(clock: Clock): Instant {
  return { wallT: clock.now(), uptimeMs: clock.getUptimeMs() };
}
