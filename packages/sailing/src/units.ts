export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const NAUTICAL_MILE_M = 1852;
export const KN_PER_MPS = 3600 / NAUTICAL_MILE_M;

export function knots(distanceM: number, durationMs: number): number {
  return (distanceM / durationMs) * SECOND_MS * KN_PER_MPS;
}

export function metresSailed(speedKn: number, durationMs: number): number {
  return (speedKn / KN_PER_MPS) * (durationMs / SECOND_MS);
}
