import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, RoundButton } from "../../../design-system/Button";
import { Placard } from "../../../design-system/Placard";
import { readingColumn, usePagePadding } from "../../../design-system/Screen";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { tripName } from "../tripName";
import { ImportButton, type OpenedFile } from "./ImportButton";
import { TripList } from "./TripList";

export function TripsScreen({ route }: { route: { params?: { openedFile: OpenedFile } } }): ReactElement {
  const navigation = useNavigation();
  return (
    <Column grow style={readingColumn}>
      <TripList
        onSelect={(tripId) => navigation.navigate("Trip", { tripId })}
        renderCorner={(trip, now) => (
          <RoundButton
            icon="create-outline"
            label={`Rename ${tripName(trip, now)}`}
            onPress={() => navigation.navigate("RenameTrip", { tripId: trip.id })}
          />
        )}
        emptyState={
          <Placard
            icon="navigate-outline"
            title="No trips yet. Tap Record."
            advice="Each trip shows your speed on the map, and what every tack and gybe cost."
          >
            <Button
              look="primary"
              label="Record"
              onPress={() => navigation.navigate("Tabs", { screen: "Record" })}
            />
          </Placard>
        }
      />
      <Column style={[usePagePadding(), { paddingTop: space.one }]}>
        <ImportButton openedFile={route.params?.openedFile} />
      </Column>
    </Column>
  );
}
