import type { RaceRoom } from "@tackwake/contracts";
import { type ReactElement, useState } from "react";
import { BottomModal } from "../../../design-system/BottomModal";
import { Button } from "../../../design-system/Button";
import { Segments } from "../../../design-system/Segments";
import { Column } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { LENGTH_OPTIONS } from "../../timer/useCountdown";
import { useRaceSession } from "../useRaceSession";

const FINISH_WINDOW_OPTIONS = [10, 30, 60, 180].map((value) => ({
  value,
  label: value < 60 ? `${value} min` : `${value / 60} h`,
}));
const TIME_LIMIT_OPTIONS = [1, 3, 8, 24].map((hours) => ({ value: hours * 60, label: `${hours} h` }));

function LabelledSegments<Value>(props: Parameters<typeof Segments<Value>>[0]): ReactElement {
  return (
    <Column gap={space.half}>
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Segments {...props} />
    </Column>
  );
}

export function StartSequenceButton({ room }: { room: RaceRoom }): ReactElement {
  const raceSession = useRaceSession();
  const [isOpen, setIsOpen] = useState(false);
  const [sequenceLengthS, setSequenceLengthS] = useState(room.race.sequenceLengthS);
  const [finishWindowMin, setFinishWindowMin] = useState(room.race.finishWindowMin);
  const [timeLimitMin, setTimeLimitMin] = useState(room.race.timeLimitMin);
  return (
    <>
      <Button grow look="primary" label="Start sequence" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomModal title="Start sequence" onClose={() => setIsOpen(false)}>
          <LabelledSegments
            label="Countdown"
            options={LENGTH_OPTIONS}
            value={sequenceLengthS}
            onChange={setSequenceLengthS}
          />
          <LabelledSegments
            label="Time limit after the first finisher"
            options={FINISH_WINDOW_OPTIONS}
            value={finishWindowMin}
            onChange={setFinishWindowMin}
          />
          <LabelledSegments
            label="Time limit if nobody finishes"
            options={TIME_LIMIT_OPTIONS}
            value={timeLimitMin}
            onChange={setTimeLimitMin}
          />
          <Button
            look="primary"
            icon="play"
            label="Start now"
            onPress={() =>
              raceSession.submitDecision(room, {
                type: "startSequence",
                sequenceLengthS,
                finishWindowMin,
                timeLimitMin,
              })
            }
          />
        </BottomModal>
      )}
    </>
  );
}
