import { lonNear, distanceM, type LatLon } from "../geometry/earth";
import { turnDeg } from "../geometry/angles";

export type Rounding = "port" | "starboard";

export interface SingleMark extends LatLon {
  /** The side of the boat on which the mark is left. */
  rounding: Rounding;
}

export interface Gate {
  gate: [LatLon, LatLon];
}

export type Mark = SingleMark | Gate;

export interface CourseGeometry {
  startA: LatLon;
  startB: LatLon;
  finishA: LatLon;
  finishB: LatLon;
  marks: Mark[];
}

export function isGate(mark: Mark): mark is Gate {
  return "gate" in mark;
}

export function getMidpoint(first: LatLon, second: LatLon): LatLon {
  return interpolatePosition(first, second, 0.5);
}

export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: turnDeg(0, from.lon + (lonNear(to.lon, from.lon) - from.lon) * fraction),
  };
}

export function isSamePosition(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function getMarkPoints(mark: Mark): LatLon[] {
  return isGate(mark) ? mark.gate : [{ lat: mark.lat, lon: mark.lon }];
}

export function getMarkCentre(mark: Mark): LatLon {
  return isGate(mark) ? getMidpoint(...mark.gate) : { lat: mark.lat, lon: mark.lon };
}

/** Every point that defines the course, in sailing order. */
export function getCoursePoints({ startA, startB, marks, finishA, finishB }: CourseGeometry): LatLon[] {
  return [startA, startB, ...marks.flatMap(getMarkPoints), finishA, finishB];
}

/** The centres of the start line, each mark and the finish line. Leg `i` runs from index `i` to `i + 1`. */
export function getWaypoints({ startA, startB, marks, finishA, finishB }: CourseGeometry): LatLon[] {
  return [getMidpoint(startA, startB), ...marks.map(getMarkCentre), getMidpoint(finishA, finishB)];
}

export function getPathLengthM(points: readonly LatLon[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + distanceM(points[index]!, point), 0);
}

export function getCourseLengthM(course: CourseGeometry): number {
  return getPathLengthM(getWaypoints(course));
}

export function isStartLineReused({ startA, startB, finishA, finishB }: CourseGeometry): boolean {
  return isSamePosition(startA, finishA) && isSamePosition(startB, finishB);
}

export function isSameGeometry(first: CourseGeometry, second: CourseGeometry): boolean {
  return serializeGeometry(first) === serializeGeometry(second);
}

function serializeGeometry(course: CourseGeometry): string {
  const roundings = course.marks.map((mark) => (isGate(mark) ? "gate" : mark.rounding));
  return JSON.stringify([roundings, getCoursePoints(course).map(({ lat, lon }) => [lat, lon])]);
}
