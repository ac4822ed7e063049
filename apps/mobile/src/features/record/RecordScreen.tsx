import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../design-system/Button";
import { Failed } from "../../design-system/Placard";
import { usePagePadding } from "../../design-system/Screen";
import { Sheet } from "../../design-system/Sheet";
import { Column, Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { useIsNarrow } from "../../design-system/useIsNarrow";
import { ShareLiveButton } from "../live/ShareLive";
import { Instruments, MoreInstruments } from "./Instruments";
import { RecordChart } from "./RecordChart";
import { RetentionPrompt } from "./RetentionPrompt";
import { useGpsWhileOpen } from "./useCurrentFix";
import { useRecorder } from "./useRecorder";

const MORE_HEIGHT = 60;

function RecordControls({ isRecording, isReady }: { isRecording: boolean; isReady: boolean }): ReactElement {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const hasIcons = !useIsNarrow();
  return (
    <Row style={[usePagePadding(), { paddingTop: space.oneAndHalf }]}>
      <Button
        grow
        icon={hasIcons ? "timer-outline" : undefined}
        label="Timer"
        onPress={() => navigation.navigate("Timer")}
      />
      <Button
        look="primary"
        style={{ flexGrow: 4 }}
        icon={isRecording ? "stop" : "play"}
        label={isRecording ? "Stop" : "Start"}
        disabled={!isReady}
        onPress={() => (isRecording ? recorder.stopRecording() : recorder.startRecording())}
      />
      <ShareLiveButton hasIcon={hasIcons} />
    </Row>
  );
}

export function RecordScreen(): ReactElement {
  const recorder = useRecorder();
  const { restored, restoreError, recording, interrupted } = useStore(recorder.state);
  const [isRaised, setIsRaised] = useState(false);
  const { fontScale } = useWindowDimensions();
  useGpsWhileOpen();
  if (restoreError) return <Failed error={restoreError} retry={() => recorder.recoverState()} />;

  const isRecording = recording?.stoppedAt === null;
  return (
    <Column grow>
      <RecordChart isRecording={isRecording} />
      {recording && !isRecording ? (
        <RetentionPrompt interrupted={interrupted} />
      ) : (
        <Sheet
          raised={isRaised}
          onRaise={setIsRaised}
          restingHeight={0}
          lift={MORE_HEIGHT * fontScale}
          header={<Instruments recording={recording} />}
          footer={<RecordControls isRecording={isRecording} isReady={restored} />}
        >
          {isRaised && <MoreInstruments recording={recording} />}
        </Sheet>
      )}
    </Column>
  );
}
