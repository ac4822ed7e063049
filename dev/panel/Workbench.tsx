import { Icon } from "@tackwake/mobile/src/design-system/Icon";
import { Text } from "@tackwake/mobile/src/design-system/Text";
import { radius, space } from "@tackwake/mobile/src/design-system/tokens";
import { useColours, useFloating } from "@tackwake/mobile/src/design-system/useColours";
import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Panel } from "./Panel";
import type { PanelProps } from "./parts";

const SIDE_BY_SIDE_WIDTH = 860;

/** The app at phone size, with the panel beside it, or in a drawer where there is no room. */
export function Workbench({ children, ...panel }: PanelProps & { children: ReactNode }): ReactElement {
  const { controls } = panel.simulator.world;
  const locked = useStore(controls, (state) => state.locked);
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [drawerOpen, setDrawerOpen] = useState(false);
  const { surfaceVariant, primary, tertiary } = useColours();
  const floating = useFloating();

  return (
    <View style={[styles.bench, wide && styles.wideBench, { backgroundColor: surfaceVariant }]}>
      <View style={wide ? [styles.card, styles.phone, floating] : styles.fill}>
        {children}
        {locked && (
          <Pressable
            role="button"
            onPress={() => controls.setState({ locked: false })}
            style={[styles.lockScreen, { backgroundColor: primary }]}
          >
            <Icon name="lock-closed" size={40} colour="onPrimary" />
            <Text colour="onPrimary">In your pocket. Tap to unlock.</Text>
          </Pressable>
        )}
      </View>
      {(wide || drawerOpen) && (
        <View style={[wide ? styles.card : styles.drawer, floating]}>
          <Panel {...panel} />
        </View>
      )}
      {!wide && (
        <Pressable
          role="button"
          aria-label="Simulator"
          aria-expanded={drawerOpen}
          hitSlop={space.one}
          onPress={() => setDrawerOpen(!drawerOpen)}
          style={[styles.pull, { backgroundColor: tertiary }]}
        >
          <Icon name={drawerOpen ? "close" : "options"} size={14} colour="onTertiary" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1, flexDirection: "row", justifyContent: "center" },
  wideBench: { gap: space.three, padding: space.two, alignItems: "center" },
  fill: { flex: 1 },
  card: { width: 400, height: "100%", maxHeight: 844, borderRadius: radius.sheet, overflow: "hidden" },
  phone: { width: 390 },
  lockScreen: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: space.two,
  },
  drawer: { position: "absolute", top: 0, bottom: 0, right: 0, width: "88%", paddingVertical: space.four },
  pull: {
    position: "absolute",
    left: 0,
    top: "30%",
    paddingVertical: space.two,
    paddingHorizontal: 1,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
  },
});
