import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { inWords, type Reading } from "../format/units";
import { Column } from "./Stack";
import { Text } from "./Text";

interface FigureProps {
  label: string;
  reading: Reading;
  size?: "hero" | "figure" | "smallFigure";
  style?: StyleProp<ViewStyle>;
}

export function Figure({ label, reading, size = "figure", style }: FigureProps): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${inWords(reading)}`} style={style}>
      <Text variant="overline" muted>
        {label}
      </Text>
      <Text variant={size} numberOfLines={1}>
        {reading.value}
        {reading.unit && (
          <Text variant="label" muted style={{ letterSpacing: 0, lineHeight: undefined }}>
            {` ${reading.unit}`}
          </Text>
        )}
      </Text>
    </Column>
  );
}
