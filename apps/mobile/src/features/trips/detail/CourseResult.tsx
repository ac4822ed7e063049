import { getElapsedS, getLegTimesS, isCompletedRun } from "@tackwake/sailing";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../design-system/Button";
import { Figure } from "../../../design-system/Figure";
import { Card, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { stopwatch } from "../../../format/times";
import { messages } from "../../../messages/catalogue";
import type { TripCourse } from "../../../storage/tripCourses";
import { LegTimes } from "../../courses/LegTimes";

function describeFailure({ progress, course }: TripCourse): string {
  if (progress.startT === null) return "Start line not crossed";
  const roundedCount = progress.roundingTimes.length;
  return roundedCount < course.marks.length
    ? messages.markNotRounded(roundedCount + 1).title
    : "Finish line not crossed";
}

export function CourseResult({ tripCourse }: { tripCourse: TripCourse }): ReactElement {
  const navigation = useNavigation();
  const { course, progress } = tripCourse;
  return (
    <Card gap={space.one} style={{ marginBottom: space.one }}>
      <Text variant="strong">{course.name}</Text>
      <Row spread>
        {isCompletedRun(progress) ? (
          <Figure label="Course time" reading={{ value: stopwatch(getElapsedS(progress)) }} />
        ) : (
          <Text variant="strong" colour="error">
            {describeFailure(tripCourse)}
          </Text>
        )}
        <Button
          compact
          look="primary"
          label="Leaderboard"
          onPress={() => navigation.navigate("Leaderboard", { courseId: course.id, courseName: course.name })}
        />
      </Row>
      {isCompletedRun(progress) && (
        <LegTimes legTimesS={getLegTimesS(progress.startT, progress)} markCount={course.marks.length} />
      )}
      {isCompletedRun(progress) && progress.isEstimated && (
        <Text variant="caption" muted>
          Estimated across a gap in the track, so it does not go on the leaderboard.
        </Text>
      )}
    </Card>
  );
}
