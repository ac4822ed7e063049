import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../design-system/Text";
import { radius, space } from "../design-system/tokens";
import { useColours } from "../design-system/useColours";
import type { MapLabel } from "./scene";

export const MapLabelView = memo(function MapLabelView({
  text,
  kind,
}: Pick<MapLabel, "text" | "kind">): ReactElement {
  const { tertiary, sea } = useColours();
  const isMark = kind === "mark";
  return (
    <View style={[styles.label, isMark && styles.mark, { backgroundColor: isMark ? tertiary : `${sea}CC` }]}>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        colour={isMark ? "onTertiary" : "onSurface"}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { borderRadius: radius.round, paddingHorizontal: 5, pointerEvents: "none" },
  mark: { minWidth: space.three, height: space.three, alignItems: "center", justifyContent: "center" },
});
