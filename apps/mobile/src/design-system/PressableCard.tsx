import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { radius, space } from "./tokens";
import { useColours } from "./useColours";

interface PressableCardProps {
  onPress(): void;
  children: ReactElement;
  /** A second control, at the top right. */
  corner?: ReactNode;
}

export function PressableCard({ onPress, children, corner }: PressableCardProps): ReactElement {
  return (
    <View style={styles.slot}>
      <TouchableRipple
        role="button"
        borderless
        onPress={onPress}
        style={[styles.card, { backgroundColor: useColours().surfaceVariant }]}
      >
        {children}
      </TouchableRipple>
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginBottom: space.one },
  card: { borderRadius: radius.card, padding: space.oneAndHalf },
  corner: { position: "absolute", top: 0, right: 0 },
});
