import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Row } from "./Stack";
import { Text } from "./Text";
import { radius, space, touch } from "./tokens";
import { useColours } from "./useColours";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentsProps<Value>): ReactElement {
  const { surfaceVariant, primary } = useColours();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      style={[styles.track, { backgroundColor: surfaceVariant }, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={chosen}
            borderless
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: primary }]}
          >
            <Text variant="strong" centred colour={chosen ? "onPrimary" : "onSurfaceVariant"}>
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card, padding: space.half, alignItems: "stretch" },
  segment: {
    flex: 1,
    minHeight: touch.least,
    borderRadius: radius.card - space.half,
    justifyContent: "center",
  },
  disabled: { opacity: 0.45 },
});
