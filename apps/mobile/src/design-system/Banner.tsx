import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Message } from "../messages/catalogue";
import { Button } from "./Button";
import type { ColourRole } from "./colours";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { radius, space } from "./tokens";
import { useColours, useFloating } from "./useColours";

const TONES: Record<Message["tone"], { fill: ColourRole; ink: ColourRole; icon: IconName }> = {
  problem: { fill: "errorContainer", ink: "error", icon: "alert-circle" },
  warning: { fill: "warningContainer", ink: "warning", icon: "warning" },
  news: { fill: "surfaceVariant", ink: "onSurface", icon: "information-circle" },
};

export interface WayOut {
  label: string;
  onPress(): unknown;
}

interface BannerProps {
  message: Message;
  wayOut?: WayOut | null;
  floating?: boolean;
}

export function Banner({ message, wayOut, floating }: BannerProps): ReactElement {
  const { fill, ink, icon } = TONES[message.tone];
  const lifted = useFloating();
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, floating && lifted, { backgroundColor: useColours()[fill] }]}
    >
      <Icon name={icon} colour={ink} />
      <Column grow>
        <Text variant="label" colour={ink}>
          {message.title}
        </Text>
        {message.advice && <Text variant="caption">{message.advice}</Text>}
      </Column>
      {wayOut && <Button compact look="primary" {...wayOut} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    paddingVertical: space.one,
    paddingHorizontal: space.oneAndHalf,
    minHeight: 48,
  },
});
