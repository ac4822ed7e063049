import { median } from "../series";

export const RAD_PER_DEG = Math.PI / 180;

/** From 0 up to, but not including, 360. */
export function compassDeg(deg: number): number {
  return deg >= 0 && deg < 360 ? deg : ((deg % 360) + 360) % 360;
}

/** The shorter way from one direction to another: −180 to 180, clockwise positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  const turn = toDeg - fromDeg;
  return turn >= -180 && turn < 180 ? turn : compassDeg(turn + 180) - 180;
}

export function directionDeg(east: number, north: number): number {
  return compassDeg(Math.atan2(east, north) / RAD_PER_DEG);
}

/** `share` of the shorter way from one direction to another; a half gives their bisector. */
export function betweenDeg(fromDeg: number, toDeg: number, share: number): number {
  return compassDeg(fromDeg + turnDeg(fromDeg, toDeg) * share);
}

export function meanDeg(directions: readonly number[]): number {
  let east = 0;
  let north = 0;
  for (const deg of directions) {
    east += Math.sin(deg * RAD_PER_DEG);
    north += Math.cos(deg * RAD_PER_DEG);
  }
  return directionDeg(east, north);
}

export function medianDeg(directions: readonly number[]): number {
  const centreDeg = meanDeg(directions);
  return compassDeg(centreDeg + median(directions.map((deg) => turnDeg(centreDeg, deg))));
}

/** True wind angle: positive on port tack, negative on starboard. */
export function twaDeg(cogDeg: number, windFromDeg: number): number {
  return turnDeg(windFromDeg, cogDeg);
}
