import { type CourseGeometry, getPathLengthM, getWaypoints } from "../course/course";
import { RAD_PER_DEG, turnDeg } from "../geometry/angles";
import { bearingDeg, distanceM, type LatLon } from "../geometry/earth";
import { type BoatResult, isCleanFinish, isStillRacing } from "./results";

/** A leg within this angle of the wind is a beat. */
const MAX_BEAT_ANGLE_DEG = 40;
/** The angle between a layline and the axis of a beat. */
const LAYLINE_ANGLE_DEG = 45;

export interface RacingBoat extends BoatResult {
  /** Index of the next mark; the mark count once all are rounded. */
  nextMark: number;
  position: LatLon | null;
}

export interface Standing<Boat> {
  boat: Boat;
  /** Null for a boat that is out of the race or has no position. */
  rank: number | null;
  /** Distance to sail beyond the leader's. Null for a boat that is no longer racing or has no position. */
  gapM: number | null;
}

/**
 * Orders the fleet: finishers by time, then racing boats by marks rounded and distance to sail, then the rest.
 * The first leg is taken to point into the wind, as a race committee lays it, so every phone gets the same order.
 */
export function getStandings<Boat extends RacingBoat>(
  course: CourseGeometry,
  boats: readonly Boat[],
): Standing<Boat>[] {
  const waypoints = getWaypoints(course);
  const windDeg = bearingDeg(waypoints[0]!, waypoints[1]!);
  const lengthsAfterLegM = waypoints.map((_, index) => getPathLengthM(waypoints.slice(index + 1)));

  const finishers = boats.filter(isCleanFinish).sort((a, b) => a.finishT - b.finishT);
  const racers = boats
    .filter((boat) => isStillRacing(boat) && boat.reason === null && boat.position !== null)
    .map((boat) => {
      const leg = [waypoints[boat.nextMark]!, waypoints[boat.nextMark + 1]!] as const;
      const remainingM = getLegRemainingM(...leg, boat.position!, windDeg) + lengthsAfterLegM[boat.nextMark]!;
      return { boat, remainingM };
    })
    .sort((a, b) => b.boat.nextMark - a.boat.nextMark || a.remainingM - b.remainingM);

  const leaderRemainingM = finishers.length > 0 ? 0 : (racers[0]?.remainingM ?? 0);
  const ranked: Standing<Boat>[] = [
    ...finishers.map((boat) => ({
      boat,
      rank: 1 + finishers.findIndex(({ finishT }) => finishT === boat.finishT),
      gapM: null,
    })),
    ...racers.map(({ boat, remainingM }, index) => ({
      boat,
      rank: finishers.length + index + 1,
      gapM: Math.max(0, remainingM - leaderRemainingM),
    })),
  ];
  const rankedBoats = new Set(ranked.map(({ boat }) => boat));
  const unranked = boats.filter((boat) => !rankedBoats.has(boat));
  return [...ranked, ...unranked.map((boat) => ({ boat, rank: null, gapM: null }))];
}

function getLegRemainingM(legStart: LatLon, legEnd: LatLon, boat: LatLon, windDeg: number): number {
  const directM = distanceM(boat, legEnd);
  const axisDeg = bearingDeg(legStart, legEnd);
  if (Math.abs(turnDeg(windDeg, axisDeg)) > MAX_BEAT_ANGLE_DEG) return directM;
  // Between the laylines only progress along the axis counts. Overstanding gains nothing more.
  const offAxisDeg = Math.min(Math.abs(turnDeg(axisDeg, bearingDeg(boat, legEnd))), LAYLINE_ANGLE_DEG);
  return directM * Math.cos(offAxisDeg * RAD_PER_DEG);
}
