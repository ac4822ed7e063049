import { type CourseGeometry, distanceM, getCourseLengthM, type LatLon } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Badge } from "../../../design-system/Pill";
import { PressableCard } from "../../../design-system/PressableCard";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { inWords, type Units } from "../../../format/units";
import { counted } from "../../../messages/catalogue";
import { useUnits } from "../../../preferences/usePreferences";
import type { ListedCourse } from "../pendingCourses";
import { CourseThumbnail } from "./CourseThumbnail";

export function formatCourseSummary(course: CourseGeometry, units: Units): string {
  return `${inWords(units.distance(getCourseLengthM(course)))} · ${counted(course.marks.length, "mark")}`;
}

interface CourseCardProps {
  course: ListedCourse;
  isOwn: boolean;
  /** The position that the list is sorted by, if any. */
  near: LatLon | null;
  onPress(): void;
}

export function CourseCard({ course, isOwn, near, onPress }: CourseCardProps): ReactElement {
  const units = useUnits();
  return (
    <PressableCard onPress={onPress}>
      <Row gap={space.oneAndHalf}>
        <CourseThumbnail course={course} />
        <Column grow gap={2}>
          <Text variant="title" numberOfLines={2}>
            {course.name}
          </Text>
          <Text variant="caption" muted>
            {formatCourseSummary(course, units)}
          </Text>
          <Row wrap gap={space.half}>
            {isOwn && course.isPublic && <Badge icon="people-outline" label="Public" />}
            {!course.isPublic && <Badge icon="lock-closed-outline" label="Private" />}
            {!isOwn && course.ownerName !== null && <Badge icon="person-outline" label={course.ownerName} />}
            {near && (
              <Badge
                icon="location-outline"
                label={`${inWords(units.distance(distanceM(near, course.startA)))} away`}
              />
            )}
            {course.isPending && <Badge warning icon="cloud-upload-outline" label="Waiting to upload" />}
          </Row>
        </Column>
      </Row>
    </PressableCard>
  );
}
