import {
  bearingDeg,
  type CourseGeometry,
  deadReckon,
  distanceM,
  type Fix,
  type LatLon,
} from "@tackwake/sailing";
import { KIEL, NOON } from "./sailing";

export type Point = [eastM: number, northM: number];

export function toLatLon([eastM, northM]: Point, origin: LatLon = KIEL) {
  return deadReckon(deadReckon(origin, 90, eastM), 0, northM);
}

/** A 100 m start line on the origin, which is also the finish. */
export function createCourse(marks: CourseGeometry["marks"], origin: LatLon = KIEL): CourseGeometry {
  const [startA, startB] = [toLatLon([-50, 0], origin), toLatLon([50, 0], origin)];
  return { startA, startB, finishA: startA, finishB: startB, marks };
}

export const ONE_MARK_COURSE = createCourse([{ ...toLatLon([0, 300]), rounding: "port" }]);

/** Starts 5 s before the line at 4 m/s, leaves the mark 20 m to port, and finishes 170 s after starting. */
// prettier-ignore
export const CLEAN_LAP: Point[] = [[20, -20], [20, 320], [-20, 320], [-20, -40]];

/** One fix a second along `path`. */
export function followPath(path: Point[], { t = NOON, speedMps = 4, origin = KIEL } = {}): Fix[] {
  const corners = path.map((point) => toLatLon(point, origin));
  const fixes: Fix[] = [];
  let alongM = 0;
  for (const [index, to] of corners.slice(1).entries()) {
    const from = corners[index]!;
    const cogDeg = bearingDeg(from, to);
    for (; alongM < distanceM(from, to); alongM += speedMps) {
      const position = deadReckon(from, cogDeg, alongM);
      fixes.push({
        t: t + 1000 * fixes.length,
        ...position,
        speedKn: speedMps * 1.94384,
        cogDeg,
        accuracyM: 4,
      });
    }
    alongM -= distanceM(from, to);
  }
  return fixes;
}
