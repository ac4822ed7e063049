import { distanceM, type LatLon } from "../geometry/earth";
import { type CourseGeometry, getWaypoints, isGate, isStartLineReused } from "./course";
import { DirectedLine } from "./directedLine";
import { MARK_ZONE_M } from "./markZone";

export const MAX_MARK_COUNT = 30;
const MIN_LINE_LENGTH_M = 10;
const MAX_LINE_LENGTH_M = 5000;
/** Closer to a line's axis than this, a point does not define the crossing direction. */
const MIN_LINE_CLEARANCE_M = 10;

/** Returns the first defect that makes the course impossible to time, as text for the user, or null. */
export function findCourseError(course: CourseGeometry): string | null {
  const { startA, startB, finishA, finishB, marks } = course;
  if (marks.length > MAX_MARK_COUNT) return `A course can have up to ${MAX_MARK_COUNT} marks.`;
  if (marks.length === 0 && isStartLineReused(course)) {
    return "A course that finishes at its start line needs a mark.";
  }

  const waypoints = getWaypoints(course);
  const names = ["the start", ...marks.map((_, index) => `mark ${index + 1}`), "the finish"];
  function findLineError(name: string, endA: LatLon, endB: LatLon, referenceIndex: number): string | null {
    const lengthM = distanceM(endA, endB);
    if (lengthM < MIN_LINE_LENGTH_M) return `${name} is shorter than ${MIN_LINE_LENGTH_M} m.`;
    if (lengthM > MAX_LINE_LENGTH_M) return `${name} is longer than ${MAX_LINE_LENGTH_M / 1000} km.`;
    const reference = waypoints[referenceIndex]!;
    const clearanceM = new DirectedLine(endA, endB, reference, "ahead").getDistanceAheadM(reference);
    return clearanceM < MIN_LINE_CLEARANCE_M
      ? `${name} is in line with ${names[referenceIndex]}. Turn it across the course.`
      : null;
  }

  const markErrors = marks.map((mark, index) => {
    if (index > 0 && distanceM(waypoints[index]!, waypoints[index + 1]!) < MARK_ZONE_M) {
      return `Marks ${index} and ${index + 1} are less than ${MARK_ZONE_M} m apart.`;
    }
    return isGate(mark) ? findLineError(`Gate ${index + 1}`, ...mark.gate, index) : null;
  });
  const errors = [
    findLineError("The start line", startA, startB, 1),
    ...markErrors,
    findLineError("The finish line", finishA, finishB, marks.length),
  ];
  return errors.find((error) => error !== null) ?? null;
}
