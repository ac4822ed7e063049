import { FlashList } from "@shopify/flash-list";
import { SECOND_MS } from "@tackwake/sailing";
import type { ReactElement, ReactNode } from "react";
import { Failed, Loading } from "../../../design-system/Placard";
import { usePagePadding } from "../../../design-system/Screen";
import { space } from "../../../design-system/tokens";
import { useNow } from "../../../platform/useWhileSeen";
import type { Trip } from "../../../storage/trips";
import { useTrips } from "../useTripRepository";
import { TripCard } from "./TripCard";

interface TripListProps {
  excludedTripId?: string;
  emptyState: ReactElement;
  onSelect(tripId: string): void;
  renderCorner?(trip: Trip, now: number): ReactNode;
}

export function TripList({
  excludedTripId,
  emptyState,
  onSelect,
  renderCorner,
}: TripListProps): ReactElement {
  const now = useNow(10 * SECOND_MS);
  const padding = usePagePadding();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useTrips();
  if (error) return <Failed error={error} retry={refetch} />;
  if (!data) return <Loading label="Opening your trips" />;
  const trips = data.filter(({ id }) => id !== excludedTripId);
  if (trips.length === 0) return emptyState;
  return (
    <FlashList
      data={trips}
      keyExtractor={({ id }) => id}
      // A new trip goes on top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: space.two }}
      onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
      renderItem={({ item }) => (
        <TripCard
          trip={item}
          now={now}
          onPress={() => onSelect(item.id)}
          corner={renderCorner?.(item, now)}
        />
      )}
    />
  );
}
