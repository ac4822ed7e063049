import type { ReactElement } from "react";
import { Failed, Loading, Placard } from "../../design-system/Placard";
import { Screen } from "../../design-system/Screen";
import { messages } from "../../messages/catalogue";
import type { TripDetails } from "./tripRepository";
import { useTripDetails } from "./useTripRepository";

/** Stands in front of a trip's screen while the trip loads, or when it is gone. */
export function OpenedTrip({
  tripId,
  children,
}: {
  tripId: string;
  children(entry: TripDetails): ReactElement;
}): ReactElement {
  const { data: entry, error, refetch } = useTripDetails(tripId);
  if (entry) return children(entry);
  return (
    <Screen title="Trip">
      {error && <Failed error={error} retry={refetch} />}
      {!error &&
        (entry === null ? (
          <Placard icon="hourglass-outline" {...messages.tripGone} />
        ) : (
          <Loading label="Opening the trip" />
        ))}
    </Screen>
  );
}
