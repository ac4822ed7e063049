import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { COMPARISON_COLOURS } from "../../../design-system/colours";
import { MapLayout } from "../../../design-system/MapLayout";
import { Placard } from "../../../design-system/Placard";
import { Page, readingColumn, Screen } from "../../../design-system/Screen";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { radius, space } from "../../../design-system/tokens";
import { NO_READING } from "../../../format/units";
import { useServices } from "../../../platform/useServices";
import { useUnits } from "../../../preferences/usePreferences";
import { TripList } from "../list/TripList";
import { OpenedTrip } from "../OpenedTrip";
import { tripName, tripTimes } from "../tripName";
import type { TripDetails } from "../tripRepository";
import { COMPARISON_LINE_WIDTHS, ComparisonChart } from "./ComparisonChart";
import { getComparisonValues } from "./comparisonRows";

function Comparison({ pair }: { pair: [TripDetails, TripDetails] }): ReactElement {
  const units = useUnits();
  const now = useServices().clock.now();
  const columns = pair.map((details) => getComparisonValues(details, units));
  const labels = Object.keys(columns[0]!).filter((label) =>
    columns.some((column) => column[label] !== NO_READING.value),
  );

  const header = (
    <Row style={{ alignItems: "flex-start" }}>
      <Column style={styles.labelCell} />
      {pair.map(({ trip }, index) => (
        <Column key={trip.id} grow gap={2}>
          <Row style={styles.swatchRow}>
            <View
              style={[
                styles.swatch,
                { height: COMPARISON_LINE_WIDTHS[index], backgroundColor: COMPARISON_COLOURS[index] },
              ]}
            />
          </Row>
          <Text variant="label" numberOfLines={3}>
            {tripName(trip, now)}
          </Text>
          <Text variant="small" muted>
            {tripTimes(trip, now)}
          </Text>
        </Column>
      ))}
    </Row>
  );
  return (
    <Screen title="Compare">
      <MapLayout
        map={<ComparisonChart first={pair[0].trip} second={pair[1].trip} />}
        header={header}
        bodyFraction={0.34}
      >
        <Page>
          {labels.map((label) => (
            <Row
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${columns.map((column) => column[label]).join(" and ")}`}
            >
              <Text variant="caption" muted style={styles.labelCell}>
                {label}
              </Text>
              {columns.map((column, index) => (
                <Text key={index} variant="smallFigure" style={styles.valueCell}>
                  {column[label]}
                </Text>
              ))}
            </Row>
          ))}
        </Page>
      </MapLayout>
    </Screen>
  );
}

export function CompareScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const [otherTripId, setOtherTripId] = useState<string | null>(null);
  if (otherTripId) {
    return (
      <OpenedTrip tripId={tripId}>
        {(first) => (
          <OpenedTrip tripId={otherTripId}>{(second) => <Comparison pair={[first, second]} />}</OpenedTrip>
        )}
      </OpenedTrip>
    );
  }
  return (
    <Screen title="Compare" subtitle="Pick a second trip.">
      <Column grow style={readingColumn}>
        <TripList
          excludedTripId={tripId}
          onSelect={setOtherTripId}
          emptyState={
            <Placard
              icon="git-compare-outline"
              title="There is no other trip yet."
              advice="Record one, or import another sailor's GPX file."
            />
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  labelCell: { width: "30%" },
  valueCell: { flex: 1 },
  swatchRow: { height: space.one },
  swatch: { width: 40, borderRadius: radius.round },
});
