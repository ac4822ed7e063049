import { useNavigation } from "@react-navigation/native";
import { bearingDeg, distanceM, getWaypoints, isGate, isStartLineReused } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Button } from "../../design-system/Button";
import { Section } from "../../design-system/Section";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { bearing } from "../../format/directions";
import { inWords } from "../../format/units";
import { useUnits } from "../../preferences/usePreferences";
import { formatTarget } from "./GuidancePanel";
import { LeaderboardRowView } from "./LeaderboardRowView";
import type { ListedCourse } from "./pendingCourses";
import { usePages } from "./useCourses";

const PREVIEW_ROW_COUNT = 3;

export function MarkList({ course }: { course: ListedCourse }): ReactElement {
  const units = useUnits();
  const waypoints = getWaypoints(course);
  const names = [
    ...course.marks.map((mark, index) =>
      formatTarget({ target: isGate(mark) ? "gate" : mark.rounding, markNumber: index + 1 }),
    ),
    isStartLineReused(course) ? "Finish at the start line" : "Finish line",
  ];
  return (
    <Section title="Marks">
      {names.map((name, index) => {
        const leg = [waypoints[index]!, waypoints[index + 1]!] as const;
        return (
          <Row key={name} spread>
            <Text>{name}</Text>
            <Text
              variant="caption"
              muted
            >{`${inWords(units.distance(distanceM(...leg)))} · ${bearing(bearingDeg(...leg))}`}</Text>
          </Row>
        );
      })}
    </Section>
  );
}

export function LeaderboardPreview({ course }: { course: ListedCourse }): ReactElement {
  const navigation = useNavigation();
  const { data, error } = usePages("getLeaderboard", { id: course.id });
  const { rows = [], ownRow = null } = data?.[0] ?? {};
  const previewRows = [
    ...rows.slice(0, PREVIEW_ROW_COUNT),
    ...(ownRow && ownRow.rank > PREVIEW_ROW_COUNT ? [ownRow] : []),
  ];

  function getEmptyText(): string {
    if (data || course.isPending) return "No times yet. Race it to set the first.";
    return error ? "The times cannot be loaded now." : "Loading times…";
  }

  return (
    <Section title="Leaderboard">
      {previewRows.length === 0 ? (
        <Text muted>{getEmptyText()}</Text>
      ) : (
        <>
          <Column>
            {previewRows.map((row) => (
              <LeaderboardRowView key={row.userId} row={row} />
            ))}
          </Column>
          <Button
            compact
            label="All times"
            onPress={() =>
              navigation.navigate("Leaderboard", { courseId: course.id, courseName: course.name })
            }
          />
        </>
      )}
    </Section>
  );
}
