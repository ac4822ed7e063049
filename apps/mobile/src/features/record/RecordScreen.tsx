import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Button } from "../../design-system/Button";
import { Failed } from "../../design-system/Placard";
import { usePagePadding } from "../../design-system/Screen";
import { Sheet } from "../../design-system/Sheet";
import { Column, Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { Instruments, MoreInstruments } from "./Instruments";
import { RecordChart } from "./RecordChart";
import { RetentionPrompt } from "./RetentionPrompt";
import { useGpsWhileOpen } from "./useCurrentFix";
import { useRecorder } from "./useRecorder";

const MORE_HEIGHT = 60;

export function RecordScreen(): ReactElement {
  const recorder = useRecorder();
  const { restored, restoreError, recording, interrupted } = useStore(
    recorder.state,
    useShallow((state) => state),
  );
  const [raised, setRaised] = useState(false);
  const { fontScale } = useWindowDimensions();
  const padding = usePagePadding();
  useGpsWhileOpen();
  if (restoreError) return <Failed error={restoreError} retry={() => recorder.recover()} />;

  const sailing = recording?.stoppedAt === null;
  const controls = (
    <Row style={[padding, { paddingTop: space.oneAndHalf }]}>
      {sailing ? (
        <Button grow look="primary" icon="stop" label="Stop" onPress={() => recorder.stop()} />
      ) : (
        <Button
          grow
          look="primary"
          icon="play"
          label="Start"
          disabled={!restored}
          onPress={() => recorder.start()}
        />
      )}
    </Row>
  );

  return (
    <Column grow>
      <RecordChart sailing={sailing} />
      {recording && !sailing ? (
        <RetentionPrompt interrupted={interrupted} />
      ) : (
        <Sheet
          raised={raised}
          onRaise={setRaised}
          restingHeight={0}
          lift={MORE_HEIGHT * fontScale}
          header={<Instruments recording={recording} />}
          footer={controls}
        >
          {raised && <MoreInstruments recording={recording} />}
        </Sheet>
      )}
    </Column>
  );
}
