import { distance } from "@turf/distance";
import { earthRadius } from "@turf/helpers";
import { directionDeg, RAD_PER_DEG, turnDeg } from "./angles";

export interface LatLon {
  lat: number;
  lon: number;
}

export interface Offset {
  eastM: number;
  northM: number;
}

/** `east` passes 180 when the area spans the date line, so it is never less than `west`. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const M_PER_DEG = earthRadius * RAD_PER_DEG;
const IN_METRES = { units: "meters" } as const;

export function distanceM(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
}

/** On a flat chart, which is true to centimetres over a race course. */
export function offsetBetween(from: LatLon, to: LatLon): Offset {
  return {
    eastM: turnDeg(from.lon, to.lon) * M_PER_DEG * Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG),
    northM: (to.lat - from.lat) * M_PER_DEG,
  };
}

export function bearingDeg(from: LatLon, to: LatLon): number {
  const { eastM, northM } = offsetBetween(from, to);
  return directionDeg(eastM, northM);
}

export function deadReckon(from: LatLon, courseDeg: number, runM: number): LatLon {
  const lat = from.lat + (runM * Math.cos(courseDeg * RAD_PER_DEG)) / M_PER_DEG;
  const parallelM = M_PER_DEG * Math.cos(((from.lat + lat) / 2) * RAD_PER_DEG);
  return { lat, lon: turnDeg(0, from.lon + (runM * Math.sin(courseDeg * RAD_PER_DEG)) / parallelM) };
}

/** The spelling of a longitude that is nearest to another, so that a line crosses the date line unbroken. */
export function lonNear(lon: number, nearLon: number): number {
  return lon + Math.round((nearLon - lon) / 360) * 360;
}

export function boundsOf(places: readonly LatLon[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  let lon = places[0]?.lon ?? 0;
  for (const place of places) {
    lon = lonNear(place.lon, lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (place.lat < bounds.south) bounds.south = place.lat;
    if (place.lat > bounds.north) bounds.north = place.lat;
  }
  return bounds;
}
