import { useNavigation } from "@react-navigation/native";
import {
  type Countdown,
  COUNTDOWN_LENGTHS_S,
  type CountdownLengthS,
  getGunT,
  SECOND_MS,
} from "@tackwake/sailing";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { Button, RoundButton } from "../../design-system/Button";
import { readingColumn, Screen, usePagePadding } from "../../design-system/Screen";
import { Segments } from "../../design-system/Segments";
import { Column } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { TouchLock } from "../../design-system/TouchLock";
import { timeToTheSecond } from "../../format/times";
import { usePreferences } from "../../preferences/usePreferences";
import { useGpsWhileOpen } from "../record/useCurrentFix";
import { useRecorder } from "../record/useRecorder";
import { isRaceCountdown } from "./countdownController";
import { CountdownControls } from "./CountdownControls";
import { TimerFace } from "./TimerFace";
import { TimerReadiness } from "./TimerReadiness";
import { LENGTH_OPTIONS, useActiveCountdown, useCountdownController, useRemainingMs } from "./useCountdown";

/** The controls stay outside the scroll view, which would delay their touch-down. */
function TimerLayout({ face, controls }: { face: ReactNode; controls: ReactNode }): ReactElement {
  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap: space.two, paddingVertical: space.two }}>
        {face}
        <TimerReadiness />
      </ScrollView>
      {controls}
    </>
  );
}

function RunningTimer({ countdown }: { countdown: Countdown }): ReactElement {
  const remainingMs = useRemainingMs(countdown);
  return (
    <TimerLayout
      face={
        <TimerFace
          remainingMs={remainingMs}
          lengthS={countdown.lengthS}
          caption={`Gun at ${timeToTheSecond(getGunT(countdown))}`}
        />
      }
      controls={
        !isRaceCountdown(countdown) && <CountdownControls countdown={countdown} remainingMs={remainingMs} />
      }
    />
  );
}

export function TimerScreen(): ReactElement {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const controller = useCountdownController();
  const preferences = usePreferences();
  const isMuted = useStore(preferences, (state) => state.isMuted);
  const countdown = useActiveCountdown();
  const [lengthS, setLengthS] = useState<CountdownLengthS>(COUNTDOWN_LENGTHS_S[0]);
  useGpsWhileOpen();

  // Once the gun has started the trip, the sailor needs the instruments.
  useEffect(
    () =>
      recorder.state.subscribe(({ recording }, previous) => {
        const hasStarted = recording?.stoppedAt === null && previous.recording?.stoppedAt !== null;
        if (hasStarted) navigation.navigate("Tabs", { screen: "Record" }, { pop: true });
      }),
    [recorder, navigation],
  );

  return (
    <Screen
      title="Timer"
      actions={
        <>
          <RoundButton
            icon={isMuted ? "volume-mute" : "volume-high-outline"}
            label={isMuted ? "Unmute" : "Mute"}
            active={isMuted}
            onPress={() => preferences.setState({ isMuted: !isMuted })}
          />
          <TouchLock />
        </>
      }
    >
      <Column grow style={[readingColumn, usePagePadding()]}>
        <Segments
          label="Length"
          options={LENGTH_OPTIONS}
          value={countdown?.lengthS ?? lengthS}
          disabled={countdown !== null}
          onChange={setLengthS}
        />
        {countdown ? (
          <RunningTimer countdown={countdown} />
        ) : (
          <TimerLayout
            face={<TimerFace remainingMs={lengthS * SECOND_MS} lengthS={lengthS} caption="Ready" />}
            controls={
              <Button
                look="primary"
                icon="play"
                label="Start countdown"
                style={{ minHeight: 84 }}
                onPress={() => controller.armCountdown(lengthS)}
              />
            }
          />
        )}
      </Column>
    </Screen>
  );
}
