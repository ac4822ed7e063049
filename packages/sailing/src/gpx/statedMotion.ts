import { turnDeg } from "../geometry/angles";
import { bearingDeg, distanceM } from "../geometry/earth";
import { STEERAGE_KN } from "../maneuvers/maneuver";
import { median } from "../series";
import { type Fix, GAP_MS } from "../track/fix";
import { knots } from "../units";

const SPOT_CHECKS = 200;
/** Knots in place of metres a second would be 1.94 times too much. */
const WORST_SPEED_RATIO = 1.5;
const WORST_COURSE_DEG = 45;

/**
 * GPX wants metres a second and degrees, but programs also write knots, km/h or radians.
 * Speeds or courses that the positions contradict are forgotten, and so get derived.
 */
export function forgetContradictedMotion(fixes: Fix[]): void {
  const speedRatios: number[] = [];
  const courseErrorsDeg: number[] = [];
  const stride = Math.ceil(fixes.length / SPOT_CHECKS);
  for (let index = 1; index < fixes.length; index += stride) {
    const from = fixes[index - 1]!;
    const to = fixes[index]!;
    const runKn = knots(distanceM(from, to), to.t - from.t);
    if (to.t - from.t > GAP_MS || runKn < STEERAGE_KN) continue;
    if (to.speedKn) speedRatios.push(to.speedKn / runKn);
    if (to.cogDeg) courseErrorsDeg.push(Math.abs(turnDeg(bearingDeg(from, to), to.cogDeg)));
  }

  const ratio = median(speedRatios);
  if (Math.max(ratio, 1 / ratio) > WORST_SPEED_RATIO) for (const fix of fixes) fix.speedKn = null;
  if (median(courseErrorsDeg) > WORST_COURSE_DEG) for (const fix of fixes) fix.cogDeg = null;
}
