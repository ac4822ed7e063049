import { type Fix, KN_PER_MPS } from "@tackwake/sailing";

/** The shape that expo-location and browsers share. */
interface Position {
  timestamp: number;
  coords: Pick<GeolocationCoordinates, "latitude" | "longitude" | "speed" | "heading"> & {
    accuracy: number | null;
  };
}

export function toFix({
  timestamp,
  coords: { latitude, longitude, speed, heading, accuracy },
}: Position): Fix {
  return {
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    speedKn: isKnown(speed) ? speed * KN_PER_MPS : null,
    cogDeg: isKnown(heading) ? heading : null,
    accuracyM: accuracy,
  };
}

/** Unknown is −1 on iOS, and null or NaN in a browser. */
function isKnown(value: number | null): value is number {
  return value !== null && value >= 0;
}
