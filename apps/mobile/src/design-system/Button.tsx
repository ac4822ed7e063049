import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";
import { useTask } from "../messages/useTask";
import type { ColourRole } from "./colours";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { radius, space, touch } from "./tokens";
import { useColours, useFloating } from "./useColours";

const LOOKS = {
  primary: { fill: "primary", ink: "onPrimary" },
  tonal: { fill: "surfaceVariant", ink: "onSurface" },
  danger: { fill: "error", ink: "onError" },
  plain: { fill: null, ink: "onSurface" },
} satisfies Record<string, { fill: ColourRole | null; ink: ColourRole }>;

interface Pressed {
  label: string;
  /** The button stays locked until a returned promise settles, and a failure is shown. */
  onPress(): unknown;
  disabled?: boolean;
}

interface ButtonProps extends Pressed {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  disabled,
  look = "tonal",
  icon,
  compact,
  grow,
  style,
}: ButtonProps): ReactElement {
  const colours = useColours();
  const task = useTask(onPress);
  const { fill, ink } = LOOKS[look];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={task.busy}
      borderless
      disabled={disabled}
      onPress={task.run}
      rippleColor={`${colours[ink]}29`}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        fill && { backgroundColor: colours[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Row gap={6} style={styles.content}>
        {task.busy ? (
          <ActivityIndicator aria-hidden size={20} color={colours[ink]} />
        ) : (
          icon && <Icon name={icon} colour={ink} />
        )}
        <Text variant="button" colour={ink} centred>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

interface RoundButtonProps extends Pressed {
  icon: IconName;
  floating?: boolean;
  active?: boolean;
}

export function RoundButton({
  label,
  onPress,
  disabled,
  icon,
  floating,
  active,
}: RoundButtonProps): ReactElement {
  const task = useTask(onPress);
  const lifted = useFloating();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={task.busy}
      borderless
      disabled={disabled}
      onPress={task.run}
      style={[styles.round, floating && lifted, disabled && styles.disabled]}
    >
      {task.busy ? (
        <ActivityIndicator aria-hidden size={20} />
      ) : (
        <Icon name={icon} size={22} colour={active ? "tertiary" : "onSurface"} />
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.underSail,
    borderRadius: radius.card,
    paddingHorizontal: space.oneAndHalf,
    justifyContent: "center",
  },
  compact: { minHeight: touch.least },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { justifyContent: "center" },
  disabled: { opacity: 0.45 },
  round: {
    width: touch.least,
    height: touch.least,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
