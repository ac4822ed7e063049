import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Button } from "../../design-system/Button";
import { Field } from "../../design-system/Field";
import { Page, Screen } from "../../design-system/Screen";
import { useLeaveGuard } from "../../design-system/useLeaveGuard";
import { useTask } from "../../messages/useTask";
import type { Trip } from "../../storage/trips";
import { OpenedTrip } from "./OpenedTrip";
import { LONGEST_TRIP_NAME } from "./tripName";
import { useTripRepository } from "./useTripRepository";

export function RenameTripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  return <OpenedTrip tripId={route.params.tripId}>{({ trip }) => <RenameForm trip={trip} />}</OpenedTrip>;
}

function RenameForm({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const tripRepository = useTripRepository();
  const [name, setName] = useState(trip.name ?? "");
  const markSaved = useLeaveGuard(name.trim() !== (trip.name ?? ""));
  const save = useTask(async () => {
    await tripRepository.renameTrip(trip.id, name);
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen title="Rename trip">
      <Page>
        <Field
          autoFocus
          label="Trip name"
          hint="Without a name, the trip shows its date."
          maxLength={LONGEST_TRIP_NAME}
          returnKeyType="done"
          value={name}
          onChangeText={setName}
          onSubmitEditing={save.run}
        />
        <Button look="primary" label="Save" disabled={save.busy} onPress={save.run} />
      </Page>
    </Screen>
  );
}
