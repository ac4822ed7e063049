import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Button, RoundButton } from "../../../design-system/Button";
import { Failed, Loading, Placard } from "../../../design-system/Placard";
import { readingColumn, usePagePadding } from "../../../design-system/Screen";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { useNow } from "../../../platform/useWhileSeen";
import { tripName } from "../tripName";
import { useTrips } from "../useLogbook";
import { ImportButton } from "./ImportButton";
import { TripCard } from "./TripCard";

export function TripsScreen(): ReactElement {
  return (
    <Column grow style={readingColumn}>
      <TripList />
      <Column style={[usePagePadding(), { paddingTop: space.one }]}>
        <ImportButton />
      </Column>
    </Column>
  );
}

function TripList(): ReactElement {
  const navigation = useNavigation();
  const now = useNow(10 * SECOND_MS);
  const { data: trips, error, refetch, hasNextPage, isFetching, fetchNextPage } = useTrips();
  if (error) return <Failed error={error} retry={refetch} />;
  if (!trips) return <Loading label="Opening your trips" />;
  if (trips.length === 0) {
    return (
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
    );
  }
  return (
    <FlashList
      data={trips}
      keyExtractor={({ id }) => id}
      // A new trip goes on top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.two, paddingTop: space.two }}
      onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
      renderItem={({ item: trip }) => (
        <TripCard
          trip={trip}
          now={now}
          onPress={() => navigation.navigate("Trip", { tripId: trip.id })}
          corner={
            <RoundButton
              icon="create-outline"
              label={`Rename ${tripName(trip, now)}`}
              onPress={() => navigation.navigate("RenameTrip", { tripId: trip.id })}
            />
          }
        />
      )}
    />
  );
}
