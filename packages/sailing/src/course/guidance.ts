import { bearingDeg, distanceM, type LatLon } from "../geometry/earth";
import { MOVING_KN } from "../track/fix";
import { KN_PER_MPS, SECOND_MS } from "../units";
import type { CourseProgress } from "./attempt";
import { type CourseGeometry, getMarkCentre, getMidpoint, isGate, type Rounding } from "./course";
import { createFinishLine, createStartLine } from "./courseLines";
import type { DirectedLine } from "./directedLine";

/** What a boat sails to next. */
export interface Guidance {
  target: "start" | "finish" | "gate" | Rounding;
  /** Counted from 1; null for a line. */
  markNumber: number | null;
  /** To the nearest point of a line, or to the centre of a mark or gate. */
  distanceM: number;
  /** To the target's centre. */
  bearingDeg: number;
}

export function getGuidance(course: CourseGeometry, progress: CourseProgress, boat: LatLon): Guidance {
  const markIndex = progress.roundingTimes.length;
  if (progress.finishT !== null || (progress.startT === null && markIndex === 0)) {
    return getLineGuidance("start", createStartLine(course), getMidpoint(course.startA, course.startB), boat);
  }
  const mark = course.marks[markIndex];
  if (!mark) {
    return getLineGuidance(
      "finish",
      createFinishLine(course),
      getMidpoint(course.finishA, course.finishB),
      boat,
    );
  }
  const centre = getMarkCentre(mark);
  return {
    target: isGate(mark) ? "gate" : mark.rounding,
    markNumber: markIndex + 1,
    distanceM: distanceM(boat, centre),
    bearingDeg: bearingDeg(boat, centre),
  };
}

function getLineGuidance(
  target: "start" | "finish",
  line: DirectedLine,
  centre: LatLon,
  boat: LatLon,
): Guidance {
  return {
    target,
    markNumber: null,
    distanceM: getLineDistanceM(line, boat),
    bearingDeg: bearingDeg(boat, centre),
  };
}

function getLineDistanceM(line: DirectedLine, boat: LatLon): number {
  return Math.hypot(line.getDistanceAheadM(boat), line.getDistanceOutsideM(boat));
}

export interface StartApproach {
  distanceM: number;
  isOverLine: boolean;
  /** Time to the gun less the time to the line at the current speed. Null when stopped or over the line. */
  timeToBurnS: number | null;
}

export function getStartApproach(
  course: CourseGeometry,
  boat: LatLon & { speedKn: number },
  remainingMs: number,
): StartApproach {
  const line = createStartLine(course);
  const lineDistanceM = getLineDistanceM(line, boat);
  const isOverLine = line.getDistanceAheadM(boat) > 0;
  const timeToBurnS =
    isOverLine || boat.speedKn < MOVING_KN
      ? null
      : remainingMs / SECOND_MS - lineDistanceM / (boat.speedKn / KN_PER_MPS);
  return { distanceM: lineDistanceM, isOverLine, timeToBurnS };
}
