import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { radius, space } from "./tokens";
import { useColours } from "./useColours";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 0, grow, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = space.one,
  wrap,
  spread,
  style,
  ...props
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: "row", alignItems: "center" },
        wrap && { flexWrap: "wrap" },
        spread && { justifyContent: "space-between" },
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: StackProps): ReactElement {
  const backgroundColor = useColours().surfaceVariant;
  return (
    <Column
      style={[{ backgroundColor, borderRadius: radius.card, padding: space.oneAndHalf }, style]}
      {...props}
    />
  );
}
