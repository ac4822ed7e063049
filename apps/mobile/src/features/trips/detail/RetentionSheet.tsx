import { type ReactElement, useState } from "react";
import { useServices } from "../../../platform/useServices";
import { mayHoldTime } from "../../../storage/tripCourses";
import { retained } from "../retention";
import { RetentionChoice } from "../RetentionChoice";
import type { TripDetails } from "../tripRepository";
import { useTripRepository } from "../useTripRepository";
import { EditSheet } from "./EditSheet";
import { useDeleteTrip } from "./useDeleteTrip";

export function RetentionSheet({
  details,
  onClose,
}: {
  details: TripDetails;
  onClose(): void;
}): ReactElement {
  const { trip, courses } = details;
  const { clock } = useServices();
  const tripRepository = useTripRepository();
  const deleteTrip = useDeleteTrip(details);
  const [retention, setRetention] = useState(trip.retention);

  function saveRetention(): Promise<void> {
    const isExpired = (retained(retention, trip.endedAt).expiresAt ?? Infinity) <= clock.now();
    if (isExpired) return deleteTrip("It ended more than 48 hours ago, so choosing 48 h deletes it now.");
    return tripRepository.setRetention(trip.id, retention).then(onClose);
  }

  return (
    <EditSheet title="Keep this trip?" onSave={saveRetention} onClose={onClose}>
      <RetentionChoice mayHoldTime={mayHoldTime(courses)} value={retention} onChange={setRetention} />
    </EditSheet>
  );
}
