import { Column, Row } from "@tackwake/mobile/src/design-system/Stack";
import { Text } from "@tackwake/mobile/src/design-system/Text";
import { radius, space } from "@tackwake/mobile/src/design-system/tokens";
import { useColours } from "@tackwake/mobile/src/design-system/useColours";
import { useTask } from "@tackwake/mobile/src/messages/useTask";
import type { Runtime } from "@tackwake/mobile/src/shell/runtime";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { Simulator } from "../simulator/simulator";

export interface PanelProps {
  simulator: Simulator;
  runtime: Runtime;
}

export function useSimulatedTime({ world }: Simulator): number {
  const [now, setNow] = useState(world.getTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(world.getTime()), 500);
    return () => clearInterval(timer);
  }, [world]);
  return now;
}

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column role="group" aria-label={title} gap={space.half}>
      <Text variant="overline" muted>
        {title}
      </Text>
      <Row wrap gap={space.half}>
        {children}
      </Row>
      {note ? <Text variant="caption">{note}</Text> : null}
    </Column>
  );
}

interface ChipProps {
  label: string;
  onPress(): unknown;
  role?: "button" | "radio" | "switch";
  on?: boolean;
}

export function Chip({ label, onPress, role = "button", on }: ChipProps): ReactElement {
  const { primary, surfaceVariant } = useColours();
  const { run, busy } = useTask(onPress);
  return (
    <Pressable
      role={role}
      aria-checked={on}
      aria-busy={busy}
      onPress={run}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: on ? primary : surfaceVariant, opacity: pressed || busy ? 0.6 : 1 },
      ]}
    >
      <Text variant="label" colour={on ? "onPrimary" : "onSurface"}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoicesProps<Value> {
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): unknown;
}

export function Choices<const Value>({ options, value, onChange }: ChoicesProps<Value>): ReactElement[] {
  return Object.entries(options).map(([label, option]) => (
    <Chip key={label} role="radio" label={label} on={option === value} onPress={() => onChange(option)} />
  ));
}

const styles = StyleSheet.create({
  chip: { minHeight: 32, paddingHorizontal: 10, borderRadius: radius.small, justifyContent: "center" },
});
