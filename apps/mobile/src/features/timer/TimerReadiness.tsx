import { isUsable, SECOND_MS } from "@tackwake/sailing";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "../../design-system/Banner";
import { Icon, type IconName } from "../../design-system/Icon";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { messages } from "../../messages/catalogue";
import { useServices } from "../../platform/useServices";
import { useNow } from "../../platform/useWhileSeen";
import { usePreferences } from "../../preferences/usePreferences";
import { canLocate } from "../record/gps";
import { useCurrentFix } from "../record/useCurrentFix";
import { useRecorder } from "../record/useRecorder";
import { isRaceCountdown, startsRecording } from "./countdownController";
import { useCountdownController } from "./useCountdown";

/** Two missed heartbeats. */
const WATCH_TIMEOUT_MS = 12 * SECOND_MS;

function StatusItem({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap={space.half}>
      <Icon name={icon} size={16} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}

/** Tells the sailor what will and will not happen at the gun. */
export function TimerReadiness(): ReactElement {
  const { sound, location } = useServices();
  const recorder = useRecorder();
  const { countdown, lastWatchMessageT } = useStore(useCountdownController().state);
  const access = useStore(recorder.gps.state, (state) => state.access);
  const isRecording = useStore(recorder.state, ({ recording }) => recording?.stoppedAt === null);
  const isMuted = useStore(usePreferences(), (preferences) => preferences.isMuted);
  const { data: hasVoice = true } = useQuery({
    queryKey: ["germanVoice"],
    queryFn: () => sound.hasGermanVoice(),
  });
  const fix = useCurrentFix();
  const isWatchLinked = useNow(SECOND_MS) - (lastWatchMessageT ?? 0) < WATCH_TIMEOUT_MS;

  function describeGun(): string {
    if (isRaceCountdown(countdown)) return "The race's host sets this gun.";
    if (countdown && !countdown.isOwner) return "Your watch speaks, and records at the gun.";
    const lockAdvice = access?.permission === "always" ? "You can lock the phone." : "Keep the screen on.";
    return `${isRecording ? "Your recording carries on." : "Recording starts at the gun."}\n${lockAdvice}`;
  }

  return (
    <Column gap={space.one}>
      <Row wrap style={{ justifyContent: "center", columnGap: space.two }}>
        {fix && isUsable(fix) ? (
          <StatusItem icon="checkmark-circle" label="GPS ready" />
        ) : (
          <StatusItem icon="ellipse-outline" label="No GPS yet" />
        )}
        {hasVoice && (
          <StatusItem
            icon={isMuted ? "volume-mute" : "volume-high"}
            label={isMuted ? "Muted" : "German voice"}
          />
        )}
        {countdown && isWatchLinked && <StatusItem icon="watch-outline" label="Watch in step" />}
      </Row>
      {!hasVoice && <Banner message={messages.noGermanVoice} />}
      {startsRecording(countdown) && access && !canLocate(access) ? (
        <Banner
          message={messages.timerWithoutLocation}
          wayOut={
            location.openSettings && {
              label: "Settings",
              onPress: () => location.openSettings?.(access.switchedOn ? "app" : "location"),
            }
          }
        />
      ) : (
        <Text muted centred>
          {describeGun()}
        </Text>
      )}
    </Column>
  );
}
