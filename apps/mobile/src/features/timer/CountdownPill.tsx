import type { Countdown } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon } from "../../design-system/Icon";
import { Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { radius, space, touch } from "../../design-system/tokens";
import { useColours } from "../../design-system/useColours";
import { formatRemainingTime, useRemainingMs } from "./useCountdown";

export function CountdownPill({
  countdown,
  onPress,
}: {
  countdown: Countdown;
  onPress(): void;
}): ReactElement {
  const remainingMs = useRemainingMs(countdown);
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={[styles.pill, { backgroundColor: useColours().tertiary }]}
    >
      <Row>
        <Icon name="timer-outline" colour="onTertiary" />
        <Text variant="figure" colour="onTertiary">
          {formatRemainingTime(remainingMs)}
        </Text>
        <Text variant="label" colour="onTertiary">
          to the start
        </Text>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    justifyContent: "center",
    minHeight: touch.least,
    paddingHorizontal: space.three,
    marginBottom: space.one,
    borderRadius: radius.round,
  },
});
