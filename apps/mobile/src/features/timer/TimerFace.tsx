import { SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { useSize } from "../../design-system/useSize";
import { ProgressRing } from "./ProgressRing";
import { formatRemainingTime } from "./useCountdown";

const MIN_RING_SIZE = 190;
const MAX_RING_SIZE = 420;

interface TimerFaceProps {
  remainingMs: number;
  lengthS: number;
  caption: string;
}

/** The ring and the time, as large as the screen allows. */
export function TimerFace({ remainingMs, lengthS, caption }: TimerFaceProps): ReactElement {
  const [{ width, height }, onLayout] = useSize();
  const size = Math.min(width, height, MAX_RING_SIZE);
  const time = formatRemainingTime(remainingMs);
  const fontSize = size * (time.length > 4 ? 0.28 : 0.34);
  return (
    <Column onLayout={onLayout} style={styles.area}>
      {size > 0 && (
        <Column style={styles.centre}>
          <ProgressRing size={size} fraction={Math.min(1, remainingMs / (lengthS * SECOND_MS))}>
            <Text variant="overline" muted>
              To the start
            </Text>
            <Text
              variant="hero"
              role="timer"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: 1.1 * fontSize }}
            >
              {time}
            </Text>
            <Text muted maxFontSizeMultiplier={1.1}>
              {caption}
            </Text>
          </ProgressRing>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_RING_SIZE },
  centre: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
