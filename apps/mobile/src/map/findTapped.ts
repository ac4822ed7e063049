import { distanceM, type LatLon } from "@tackwake/sailing";
import { type Camera, metresPerPoint } from "./camera";

const TAP_RADIUS_PT = 22;

/** Returns the candidate nearest to `tap`, if it is within a finger's reach at the camera's zoom. */
export function findTapped<Candidate extends LatLon>(
  candidates: readonly Candidate[],
  tap: LatLon,
  camera: Camera,
): Candidate | null {
  const [nearest] = [...candidates].sort((a, b) => distanceM(a, tap) - distanceM(b, tap));
  return nearest && distanceM(nearest, tap) <= TAP_RADIUS_PT * metresPerPoint(camera) ? nearest : null;
}
