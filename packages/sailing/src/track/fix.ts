import type { LatLon } from "../geometry/earth";
import type { Timed } from "../series";
import { SECOND_MS } from "../units";

/** A position as a receiver or a file gave it. What was not given is null. */
export interface Fix extends Timed, LatLon {
  speedKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
}

/** A fix that passed the filter, with its speed and course filled in. */
export interface TrackPoint extends Fix {
  speedKn: number;
  cogDeg: number;
  /** Sailed since the point before. */
  stepM: number;
  /** Nobody knows what the boat did between the point before and this one. */
  afterGap: boolean;
}

export const WORST_ACCURACY_M = 25;
export const FASTEST_BOAT_KN = 50;
export const MOVING_KN = 0.5;
export const GAP_MS = 30 * SECOND_MS;

export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  // Receivers report 0°/0° when they have no position.
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return onEarth && (accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M));
}
