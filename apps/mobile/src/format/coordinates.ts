import type { LatLon } from "@tackwake/sailing";

function formatAngle(deg: number, degreeDigitCount: number, hemispheres: string): string {
  // Rounding first carries 59.9996′ into the degrees.
  const milliminutes = Math.round(Math.abs(deg) * 60_000);
  const degrees = String(Math.floor(milliminutes / 60_000)).padStart(degreeDigitCount, "0");
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${degrees}° ${minutes}′ ${hemispheres[deg < 0 ? 1 : 0]}`;
}

/** Degrees and decimal minutes, as read out on the radio: ["54° 28.200′ N", "010° 15.600′ E"]. */
export function formatCoordinates({ lat, lon }: LatLon): [string, string] {
  return [formatAngle(lat, 2, "NS"), formatAngle(lon, 3, "EW")];
}
