import { FlashList } from "@shopify/flash-list";
import type { Maneuver, TrackPoint } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Figure } from "../../../design-system/Figure";
import { usePagePadding } from "../../../design-system/Screen";
import { Segments } from "../../../design-system/Segments";
import { Sheet } from "../../../design-system/Sheet";
import { Column, Row } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { useIsNarrow } from "../../../design-system/useIsNarrow";
import { duration } from "../../../format/times";
import { useUnits } from "../../../preferences/usePreferences";
import { TripRaces } from "../../race/RaceCards";
import type { TripDetails } from "../tripRepository";
import { countedSpan } from "../tripAnalysis";
import { CourseResult } from "./CourseResult";
import type { Cursor } from "./cursor";
import { ManeuverRow } from "./ManeuverRow";
import { ManeuverSummaries } from "./ManeuverSummaries";
import { PerformanceSection } from "./PerformanceSection";
import { Scrubber } from "./Scrubber";
import { TripWind } from "./TripWind";

const SECTIONS = [
  { value: "maneuvers", label: "Manoeuvres" },
  { value: "speed", label: "Speed" },
] as const;

interface AnalysisSheetProps extends TripDetails {
  points: readonly TrackPoint[];
  cursor: Cursor;
  chosen: Maneuver | null;
  onChoose(maneuver: Maneuver): void;
  onSetWind(): void;
}

export function AnalysisSheet({
  trip,
  maneuvers,
  courses,
  points,
  cursor,
  chosen,
  onChoose,
  onSetWind,
}: AnalysisSheetProps): ReactElement {
  const units = useUnits();
  const figureSize = useIsNarrow() ? "smallFigure" : "figure";
  const { height } = useWindowDimensions();
  const { paddingBottom } = usePagePadding();
  const [raised, setRaised] = useState(false);
  const [section, setSection] = useState<"maneuvers" | "speed">("maneuvers");

  function showManeuver(maneuver: Maneuver): void {
    setRaised(false);
    cursor.setState({ t: maneuver.t });
    onChoose(maneuver);
  }

  const figures = (
    <Column gap={space.one} style={styles.block}>
      <Row wrap spread>
        <Figure size={figureSize} label="Max" reading={units.speed(trip.maxSpeedKn)} />
        <Figure size={figureSize} label="Average" reading={units.speed(trip.avgSpeedKn)} />
        <Figure size={figureSize} label="Distance" reading={units.distance(trip.distanceM)} />
        <Figure size={figureSize} label="Time" reading={duration(trip.durationS)} />
      </Row>
      <Scrubber points={points} span={countedSpan(trip)} cursor={cursor} />
    </Column>
  );

  return (
    <Sheet
      raised={raised}
      onRaise={setRaised}
      restingHeight={Math.max(120, 0.55 * height - 150)}
      lift={0.28 * height}
      header={figures}
    >
      <FlashList
        data={section === "maneuvers" ? maneuvers : []}
        keyExtractor={({ t }) => String(t)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Column style={[styles.block, { paddingTop: space.half }]}>
            {courses
              .filter(({ raceId }) => raceId === "")
              .map((tripCourse) => (
                <CourseResult key={tripCourse.course.id} tripCourse={tripCourse} />
              ))}
            <TripRaces tripId={trip.id} />
            <TripWind trip={trip} onSetDirection={onSetWind} />
            <ManeuverSummaries maneuvers={maneuvers} windKnown={trip.windBasis !== "none"} />
            <Column gap={space.one} style={{ paddingTop: space.one }}>
              <Segments label="Analysis" options={SECTIONS} value={section} onChange={setSection} />
              {section === "speed" && <PerformanceSection trip={trip} points={points} />}
            </Column>
          </Column>
        }
        renderItem={({ item }) => (
          <ManeuverRow maneuver={item} chosen={item === chosen} onPress={() => showManeuver(item)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.two, paddingBottom: space.one },
});
