import { compassDeg } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { RoundButton } from "../../../design-system/Button";
import { Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import type { Trip } from "../../../storage/trips";
import { useTripRepository } from "../useTripRepository";
import { EditSheet } from "./EditSheet";
import { DIAL_STEP_DEG, WindDial } from "./WindDial";

export function WindSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const tripRepository = useTripRepository();
  const [deg, setDeg] = useState(compassDeg(Math.round(trip.windUsedDeg ?? 0)));
  const save = (sailorWindDeg: number | null): Promise<void> =>
    tripRepository.applyCorrections(trip.id, { sailorWindDeg }).then(onClose);

  return (
    <EditSheet
      title="Wind direction"
      reset={trip.sailorWindDeg === null ? null : { label: "Automatic", onPress: () => save(null) }}
      onSave={() => save(deg)}
      onClose={onClose}
    >
      <Text variant="caption" muted>
        Where did the wind come from? Tacks, gybes and wind angles are worked out again.
      </Text>
      <Row style={{ justifyContent: "center" }}>
        <RoundButton
          icon="remove"
          label={`Back ${DIAL_STEP_DEG}°`}
          onPress={() => setDeg(compassDeg(deg - DIAL_STEP_DEG))}
        />
        <WindDial deg={deg} onChange={setDeg} />
        <RoundButton
          icon="add"
          label={`Veer ${DIAL_STEP_DEG}°`}
          onPress={() => setDeg(compassDeg(deg + DIAL_STEP_DEG))}
        />
      </Row>
    </EditSheet>
  );
}
