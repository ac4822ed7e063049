import { compassDeg } from "@tackwake/sailing";

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

/** 046° */
export function bearing(deg: number): string {
  return `${String(compassDeg(Math.round(deg))).padStart(3, "0")}°`;
}

/** −46° */
export function signedAngle(deg: number): string {
  return `${deg < 0 ? "−" : ""}${Math.abs(deg)}°`;
}

/** NNE */
export function compassPoint(deg: number): string {
  return POINTS[Math.round((compassDeg(deg) / 360) * POINTS.length) % POINTS.length]!;
}
