import {
  boundsOf,
  type CourseGeometry,
  getCoursePoints,
  getMarkPoints,
  getWaypoints,
  type LatLon,
  offsetBetween,
} from "@tackwake/sailing";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Polyline } from "react-native-svg";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";

const SIZE = 72;
const DRAWING_RADIUS = 26;

export function CourseThumbnail({ course }: { course: CourseGeometry }): ReactElement {
  const { sea, tertiary } = useColours();
  const { west, south, east, north } = boundsOf(getCoursePoints(course));
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const corner = offsetBetween(centre, { lat: north, lon: east });
  const scale = DRAWING_RADIUS / Math.max(corner.eastM, corner.northM);
  function projectPoint(point: LatLon): [x: number, y: number] {
    const { eastM, northM } = offsetBetween(centre, point);
    return [SIZE / 2 + eastM * scale, SIZE / 2 - northM * scale];
  }
  const formatPath = (points: LatLon[]): string => points.map(projectPoint).join(" ");

  return (
    <View aria-hidden style={{ backgroundColor: sea, borderRadius: radius.card - space.half }}>
      <Svg width={SIZE} height={SIZE}>
        <G fill="none" stroke={tertiary} strokeWidth={2.5} strokeLinecap="round">
          <Polyline points={formatPath(getWaypoints(course))} strokeWidth={1} strokeDasharray="2 3" />
          <Polyline points={formatPath([course.startA, course.startB])} />
          <Polyline points={formatPath([course.finishA, course.finishB])} />
        </G>
        {course.marks
          .flatMap(getMarkPoints)
          .map(projectPoint)
          .map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={tertiary} />
          ))}
      </Svg>
    </View>
  );
}
