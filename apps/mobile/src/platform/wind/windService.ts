import type { LatLon, TimeSpan, WindSample } from "@tackwake/sailing";

/** Both calls reject when the service is slow, refuses or cannot be reached. */
export interface WindService {
  current(place: LatLon): Promise<WindSample>;
  /** Hourly samples that cover the span. Empty when the service has none. */
  past(place: LatLon, span: TimeSpan): Promise<WindSample[]>;
}
