import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Banner } from "../../design-system/Banner";
import { Button } from "../../design-system/Button";
import { Page } from "../../design-system/Screen";
import { FixedSheet } from "../../design-system/Sheet";
import { Column } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { duration } from "../../format/times";
import { inWords } from "../../format/units";
import { messages } from "../../messages/catalogue";
import { tell } from "../../messages/tell";
import { useUnits } from "../../preferences/usePreferences";
import type { Retention } from "../../storage/trips";
import { useSoloCourse } from "../courses/useCourses";
import { useConfirmLeavingRace, useRaceSession } from "../race/useRaceSession";
import { RetentionChoice } from "../trips/RetentionChoice";
import { useRecorder } from "./useRecorder";

export function RetentionPrompt({ interrupted }: { interrupted: boolean }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const recorder = useRecorder();
  const { distanceM, durationS, maxSpeedKn } = useStore(recorder.live.state);
  const [retention, setRetention] = useState<Retention>("permanent");

  const confirmLeavingRace = useConfirmLeavingRace();
  const hasCourse = useStore(useSoloCourse().state, ({ selection }) => selection !== null);
  const hasRace = useStore(useRaceSession().state, ({ participation }) => Boolean(participation?.boat));

  async function saveTrip(): Promise<void> {
    if (!(await confirmLeavingRace())) return;
    const tripId = await recorder.saveRecording(retention);
    if (tripId) navigation.navigate("Trip", { tripId });
    else tell(messages.nothingRecorded);
  }

  return (
    <FixedSheet>
      <Page>
        <Column>
          <Text variant="headline" role="heading">
            Keep this trip?
          </Text>
          <Text muted>
            {`${inWords(units.distance(distanceM))} in ${inWords(duration(durationS))} · max ${inWords(units.speed(maxSpeedKn))}`}
          </Text>
        </Column>
        {interrupted && <Banner message={messages.tripInterrupted} />}
        <RetentionChoice mayHoldTime={hasCourse || hasRace} value={retention} onChange={setRetention} />
        {/* "Keep recording" lies where Stop was, so that spray which taps twice undoes itself. */}
        <Column gap={space.one}>
          <Button look="primary" label="Save" onPress={saveTrip} />
          <Button label="Keep recording" onPress={() => recorder.resumeRecording()} />
        </Column>
      </Page>
    </FixedSheet>
  );
}
