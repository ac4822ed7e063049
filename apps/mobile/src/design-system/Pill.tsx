import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColourRole } from "./colours";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { radius, space } from "./tokens";
import { useColours, useFloating } from "./useColours";

/** A status on the map. */
export function Pill({ label, dot }: { label: string; dot?: ColourRole }): ReactElement {
  return (
    <Row gap={6} style={[styles.pill, useFloating()]}>
      {dot && <Icon name="ellipse" size={10} colour={dot} />}
      <Text variant="label">{label}</Text>
    </Row>
  );
}

/** A fact about a card. */
export function Badge({
  label,
  icon,
  warning,
}: {
  label: string;
  icon: IconName;
  warning?: boolean;
}): ReactElement {
  const backgroundColor = useColours()[warning ? "warningContainer" : "surface"];
  const ink = warning ? "warning" : "onSurfaceVariant";
  return (
    <Row gap={space.half} style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} colour={ink} />
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: space.four, paddingHorizontal: space.oneAndHalf, borderRadius: radius.round },
  badge: { minHeight: space.three, paddingHorizontal: space.one, borderRadius: radius.round },
});
