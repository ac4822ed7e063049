import type { ReactElement } from "react";
import { Switch } from "react-native-paper";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { space, touch } from "./tokens";
import { useColours } from "./useColours";

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row gap={space.two} style={{ minHeight: touch.least }}>
      <Column grow>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" muted>
          {description}
        </Text>
      </Column>
      <Switch aria-label={label} color={useColours().tertiary} value={value} onValueChange={onChange} />
    </Row>
  );
}
