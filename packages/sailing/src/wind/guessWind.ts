import { betweenDeg, medianDeg, turnDeg } from "../geometry/angles";
import { type Maneuver, type Swing, WIDEST_TACKING_ANGLE_DEG } from "../maneuvers/maneuver";

const AGREEING_DEG = 20;
const TRIED_EVERY_DEG = 10;

/** The direction through which she turned most often and most slowly, as boats do in a tack. */
export function guessWindDeg(turns: readonly Swing[], measured: readonly Maneuver[]): number | null {
  const clues = turns.flatMap(({ beforeDeg, afterDeg }, index) =>
    Math.abs(turnDeg(beforeDeg, afterDeg)) > WIDEST_TACKING_ANGLE_DEG
      ? []
      : { throughDeg: betweenDeg(beforeDeg, afterDeg, 0.5), slowedPct: 100 - measured[index]!.retentionPct },
  );
  let best = { weight: 0, deg: null as number | null };
  for (let tried = 0; tried < 360; tried += TRIED_EVERY_DEG) {
    const agreeing = clues.filter(({ throughDeg }) => Math.abs(turnDeg(tried, throughDeg)) <= AGREEING_DEG);
    const weight = agreeing.reduce((sum, { slowedPct }) => sum + slowedPct, 0);
    if (weight > best.weight) best = { weight, deg: medianDeg(agreeing.map(({ throughDeg }) => throughDeg)) };
  }
  return best.deg;
}
