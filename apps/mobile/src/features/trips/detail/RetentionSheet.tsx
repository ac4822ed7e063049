import { type ReactElement, useState } from "react";
import { useServices } from "../../../platform/useServices";
import type { Trip } from "../../../storage/trips";
import { retained } from "../retention";
import { RetentionChoice } from "../RetentionChoice";
import { useLogbook } from "../useLogbook";
import { EditSheet } from "./EditSheet";
import { useDeleteTrip } from "./useDeleteTrip";

export function RetentionSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { clock } = useServices();
  const logbook = useLogbook();
  const deleteTrip = useDeleteTrip(trip);
  const [retention, setRetention] = useState(trip.retention);

  function save(): Promise<void> {
    const overdue = (retained(retention, trip.endedAt).expiresAt ?? Infinity) <= clock.now();
    if (overdue) return deleteTrip("It ended more than 48 hours ago, so choosing 48 h deletes it now.");
    return logbook.setRetention(trip.id, retention).then(onClose);
  }

  return (
    <EditSheet title="Keep this trip?" onSave={save} onClose={onClose}>
      <RetentionChoice value={retention} onChange={setRetention} />
    </EditSheet>
  );
}
