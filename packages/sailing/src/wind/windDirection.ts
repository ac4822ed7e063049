import { betweenDeg, compassDeg, turnDeg } from "../geometry/angles";
import { type Swing, WIDEST_TACKING_ANGLE_DEG } from "../maneuvers/maneuver";
import { clamp, indexFrom, median, type Timed } from "../series";
import { HOUR_MS } from "../units";

/** Where the wind came from at a given time. */
export type WindDirection = (t: number) => number;

interface Bearing extends Timed {
  dirDeg: number;
}

const NARROWEST_TACKING_ANGLE_DEG = 55;
const FEWEST_TACKS = 2;
const NEAREST_TACKS = 7;
/** A tack says nothing about the wind this long before or after it. */
const EVIDENCE_LASTS_MS = 2 * HOUR_MS;

/** Swings evenly from each bearing to the next. There must be at least one. */
export function windDirectionFrom(bearings: readonly Bearing[]): WindDirection {
  let before = bearings[0]!;
  let after = before;
  const lastT = bearings.at(-1)!.t;
  return (askedT) => {
    const t = clamp(askedT, bearings[0]!.t, lastT);
    if (t < before.t || t > after.t) {
      const index = indexFrom(bearings, t);
      after = bearings[index]!;
      before = bearings[index - 1] ?? after;
    }
    if (after === before) return after.dirDeg;
    return betweenDeg(before.dirDeg, after.dirDeg, (t - before.t) / (after.t - before.t));
  };
}

/** The forecast, turned to fit the tacks that were sailed in it. Null when they are too few to tell. */
export function correctedByTacks(forecast: WindDirection, swings: readonly Swing[]): WindDirection | null {
  const errors = swings.filter(isCloseHauledTack).map(({ t, beforeDeg, afterDeg }) => ({
    t,
    dirDeg: turnDeg(forecast(t), betweenDeg(beforeDeg, afterDeg, 0.5)),
  }));
  const agreed = errors.flatMap(({ t }, index): Bearing[] => {
    const nearest = errors
      .slice(Math.max(0, index - NEAREST_TACKS), index + NEAREST_TACKS)
      .filter((error) => Math.abs(error.t - t) <= EVIDENCE_LASTS_MS)
      .sort((a, b) => Math.abs(a.t - t) - Math.abs(b.t - t))
      .slice(0, NEAREST_TACKS);
    return nearest.length < FEWEST_TACKS ? [] : [{ t, dirDeg: median(nearest.map(({ dirDeg }) => dirDeg)) }];
  });
  if (agreed.length === 0) return null;

  const correctionAt = windDirectionFrom(agreed.flatMap(withFading));
  return (t) => compassDeg(forecast(t) + correctionAt(t));
}

/** Only a tack from close-hauled to close-hauled has the wind on its bisector. */
function isCloseHauledTack({ type, beforeDeg, afterDeg }: Swing): boolean {
  const angleDeg = Math.abs(turnDeg(beforeDeg, afterDeg));
  return type === "tack" && angleDeg >= NARROWEST_TACKING_ANGLE_DEG && angleDeg <= WIDEST_TACKING_ANGLE_DEG;
}

/** Far from any other tack, a correction holds for a while and then gives way to the forecast. */
function withFading(correction: Bearing, index: number, all: readonly Bearing[]): Bearing[] {
  const fade = (direction: number): Bearing[] => {
    const neighbour = all[index + direction];
    if (neighbour && Math.abs(neighbour.t - correction.t) <= 4 * EVIDENCE_LASTS_MS) return [];
    return [
      { t: correction.t + direction * EVIDENCE_LASTS_MS, dirDeg: correction.dirDeg },
      { t: correction.t + direction * 2 * EVIDENCE_LASTS_MS, dirDeg: 0 },
    ];
  };
  return [...fade(-1).reverse(), correction, ...fade(1)];
}
