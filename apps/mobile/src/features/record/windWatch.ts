import { type LatLon, MINUTE_MS, type WindSample } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { Services } from "../../platform/services";
import type { Database } from "../../storage/database";
import { windSamples } from "../../storage/tripSeries";

const FETCH_EVERY_MS = 10 * MINUTE_MS;
const RETRY_AFTER_MS = MINUTE_MS;
const STALE_AFTER_MS = FETCH_EVERY_MS + RETRY_AFTER_MS;

export interface WindReport {
  sample: WindSample | null;
  fetchedAt: number;
  lastFetchFailed: boolean;
}

const NO_REPORT: WindReport = { sample: null, fetchedAt: 0, lastFetchFailed: false };

export function isStale({ fetchedAt, lastFetchFailed }: WindReport, now: number): boolean {
  return lastFetchFailed || now - fetchedAt > STALE_AFTER_MS;
}

/** Fetches the wind during a trip. Fixes drive it, because timers stop in the background. */
export class WindWatch {
  readonly state = createStore<WindReport>(() => NO_REPORT);
  private tripId: string | null = null;
  private askedAt = -Infinity;
  private asking = false;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
  ) {}

  follow(tripId: string | null, last: WindSample | null = null): void {
    this.tripId = tripId;
    this.askedAt = -Infinity;
    this.state.setState({ ...NO_REPORT, sample: last, fetchedAt: last?.t ?? 0 });
  }

  async refreshIfDue(place: LatLon): Promise<void> {
    const { tripId } = this;
    const now = this.services.clock.now();
    const waitMs = this.state.getState().lastFetchFailed ? RETRY_AFTER_MS : FETCH_EVERY_MS;
    if (!tripId || this.asking || Math.abs(now - this.askedAt) < waitMs) return;
    this.askedAt = now;
    this.asking = true;
    try {
      const sample = await this.services.wind.current(place);
      if (tripId !== this.tripId) return;
      await this.database.write((sql) => windSamples.add(sql, tripId, [sample]));
      this.state.setState({ sample, fetchedAt: now, lastFetchFailed: false });
    } catch {
      this.state.setState({ lastFetchFailed: true });
    } finally {
      this.asking = false;
    }
  }
}
