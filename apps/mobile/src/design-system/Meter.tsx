import { clamp } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { radius } from "./tokens";
import { useColours } from "./useColours";

const BAR = { height: 6, borderRadius: radius.round };

export function Meter({ share, style, ...props }: ViewProps & { share: number }): ReactElement {
  const { outlineVariant, primary } = useColours();
  return (
    <View style={[BAR, { backgroundColor: outlineVariant }, style]} {...props}>
      <View style={[BAR, { backgroundColor: primary, width: `${clamp(share, 0, 1) * 100}%` }]} />
    </View>
  );
}
