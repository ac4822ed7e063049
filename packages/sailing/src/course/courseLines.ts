import { type CourseGeometry, getWaypoints } from "./course";
import { DirectedLine } from "./directedLine";

/** Counts towards the first mark, or towards the finish on a course without marks. */
export function createStartLine(course: CourseGeometry): DirectedLine {
  return new DirectedLine(course.startA, course.startB, getWaypoints(course)[1]!, "ahead");
}

/** Counts from the last mark, or from the start on a course without marks. */
export function createFinishLine(course: CourseGeometry): DirectedLine {
  return new DirectedLine(course.finishA, course.finishB, getWaypoints(course).at(-2)!, "behind");
}
