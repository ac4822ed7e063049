import { type Bounds, clamp, type LatLon, RAD_PER_DEG, turnDeg } from "@tackwake/sailing";
import type { Size } from "../design-system/useSize";

export interface Camera extends LatLon {
  zoom: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const WHOLE_SEA: Camera = { lat: 40, lon: -20, zoom: 1 };

/** MapLibre's world is this many points wide at zoom 0. */
const WORLD_PT = 512;
const EQUATOR_M = 40_075_017;
const MERCATOR_LIMIT_DEG = 85;
const CLOSEST_FIT_ZOOM = 17;
/** On a small map the insets could otherwise leave no room for the subject. */
const MIN_FIT_FRACTION = 0.4;

/** From 0 at the top of the world to 1 at the bottom. */
function mercatorY(lat: number): number {
  const latRad = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * RAD_PER_DEG;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

function latAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD_PER_DEG;
}

export function metresPerPoint({ lat, zoom }: Camera): number {
  return (EQUATOR_M * Math.cos(lat * RAD_PER_DEG)) / (WORLD_PT * 2 ** zoom);
}

/** Worked out here so that both maps frame a track alike, across the date line too. */
export function cameraFitting({ west, south, east, north }: Bounds, size: Size, insets: Insets): Camera {
  const width = Math.max(1, MIN_FIT_FRACTION * size.width, size.width - insets.left - insets.right);
  const height = Math.max(1, MIN_FIT_FRACTION * size.height, size.height - insets.top - insets.bottom);
  const fittingPt = Math.min((width * 360) / (east - west), height / (mercatorY(south) - mercatorY(north)));
  const zoom = clamp(Math.log2(fittingPt / WORLD_PT), 0, CLOSEST_FIT_ZOOM);
  const worldPt = WORLD_PT * 2 ** zoom;
  return {
    lat: latAt((mercatorY(south) + mercatorY(north) + (insets.bottom - insets.top) / worldPt) / 2),
    lon: turnDeg(0, (west + east + ((insets.right - insets.left) * 360) / worldPt) / 2),
    zoom,
  };
}

export function boundsInView({ lat, lon, zoom }: Camera, { width, height }: Size): Bounds {
  const worldPt = WORLD_PT * 2 ** zoom;
  return {
    west: lon - (width * 180) / worldPt,
    east: lon + (width * 180) / worldPt,
    north: latAt(mercatorY(lat) - height / 2 / worldPt),
    south: latAt(mercatorY(lat) + height / 2 / worldPt),
  };
}
