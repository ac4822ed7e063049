import type { Clock } from "../platform/clock/clock";

/** The server's time, estimated from pings. Races run on it, because a phone's clock may be wrong. */
export class ServerClock {
  /** `offsetMs` is server time minus uptime, and is accurate to half of `roundTripMs`. */
  private sample: { offsetMs: number; roundTripMs: number } | null = null;

  constructor(private readonly clock: Clock) {}

  /** Falls back to the wall clock until there is a sample. */
  getServerT(): number {
    return this.sample ? this.clock.getUptimeMs() + this.sample.offsetMs : this.clock.now();
  }

  addSample(sentUptimeMs: number, serverT: number): void {
    const roundTripMs = Math.abs(this.clock.getUptimeMs() - sentUptimeMs);
    const offsetMs = Math.round(serverT - sentUptimeMs - roundTripMs / 2);
    const best = this.sample;
    // A slower sample still wins if it contradicts the best one, because one of the clocks has then moved.
    const isBetter =
      !best ||
      roundTripMs <= best.roundTripMs ||
      Math.abs(offsetMs - best.offsetMs) > (roundTripMs + best.roundTripMs) / 2 + 1;
    if (isBetter) this.sample = { offsetMs, roundTripMs };
  }

  /** Server time minus wall time, which stays meaningful across a restart. */
  getWallOffsetMs(): number {
    return this.getServerT() - this.clock.now();
  }

  restoreWallOffset(wallOffsetMs: number): void {
    this.sample ??= {
      offsetMs: this.clock.now() + wallOffsetMs - this.clock.getUptimeMs(),
      roundTripMs: Infinity,
    };
  }
}
