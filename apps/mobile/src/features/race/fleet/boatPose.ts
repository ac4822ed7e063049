import type { Position } from "@tackwake/contracts";
import {
  bearingDeg,
  betweenDeg,
  deadReckon,
  distanceM,
  GAP_MS,
  indexFrom,
  interpolatePosition,
  knots,
  type LatLon,
  metresSailed,
  SECOND_MS,
} from "@tackwake/sailing";

/** How far a boat is moved on past her newest position. */
const MAX_EXTRAPOLATION_MS = 3 * SECOND_MS;

/** Each boat's positions in time order, by track id. */
export type FleetTracks = ReadonlyMap<number, readonly Position[]>;

export interface BoatPose extends LatLon {
  cogDeg: number;
  speedKn: number;
  /** The time since the position that the pose is based on. */
  ageMs: number;
}

export function isSilent({ ageMs }: BoatPose): boolean {
  return ageMs > GAP_MS;
}

/** Where the boat is at time `t`, or null if she has no position. */
export function getBoatPose(positions: readonly Position[] | undefined, t: number): BoatPose | null {
  if (!positions?.length) return null;
  const index = Math.max(0, indexFrom(positions, t + 1) - 1);
  const from = positions[index]!;
  const next = positions[index + 1];
  const ageMs = Math.max(0, t - from.t);

  // Android reports an unknown speed or course as 0.
  const [earlier, later] = next ? [from, next] : [positions[index - 1] ?? from, from];
  const cogDeg = from.cogDeg || bearingDeg(earlier, later);
  const speedKn = from.speedKn || knots(distanceM(earlier, later), later.t - earlier.t || SECOND_MS);

  if (next && next.t - from.t <= GAP_MS) {
    const fraction = ageMs / (next.t - from.t);
    return {
      ...interpolatePosition(from, next, fraction),
      cogDeg: betweenDeg(cogDeg, next.cogDeg || cogDeg, fraction),
      speedKn,
      ageMs,
    };
  }
  const runM = metresSailed(speedKn, Math.min(ageMs, MAX_EXTRAPOLATION_MS));
  return { ...deadReckon(from, cogDeg, runM), cogDeg, speedKn, ageMs };
}
