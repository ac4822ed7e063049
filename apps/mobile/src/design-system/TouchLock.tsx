import { type ReactElement, useEffect, useState } from "react";
import { BackHandler, Platform, Pressable, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { radius, space, touch } from "./tokens";
import { useColours } from "./useColours";

const HOLD_MS = 1000;

/** Spray taps a screen. Locked, it can still be read, and only a long press on the bar opens it. */
export function TouchLock({ floating }: { floating?: boolean }): ReactElement {
  const [locked, setLocked] = useState(false);
  const { primary, tertiary } = useColours();
  const marginBottom = space.two + useSafeAreaInsets().bottom;
  const unlock = (): void => setLocked(false);

  useEffect(() => {
    if (!locked || Platform.OS !== "android") return;
    const swallowBack = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => swallowBack.remove();
  }, [locked]);

  return (
    <>
      <RoundButton
        floating={floating}
        active={locked}
        icon={locked ? "lock-closed" : "lock-closed-outline"}
        label="Lock the screen"
        onPress={() => setLocked(true)}
      />
      {locked && (
        <Portal>
          <Pressable accessible={false} tabIndex={-1} style={styles.shield}>
            <Pressable
              role="button"
              delayLongPress={HOLD_MS}
              onLongPress={unlock}
              accessibilityActions={[{ name: "activate" }]}
              onAccessibilityAction={unlock}
              style={({ pressed }) => [
                styles.bar,
                { marginBottom, backgroundColor: pressed ? tertiary : primary },
              ]}
            >
              <Row>
                <Icon name="lock-closed" colour="onPrimary" />
                <Text variant="button" colour="onPrimary" selectable={false}>
                  Hold to unlock
                </Text>
              </Row>
            </Pressable>
          </Pressable>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shield: { flex: 1, justifyContent: "flex-end" },
  bar: {
    minHeight: touch.underSail,
    marginHorizontal: space.two,
    borderRadius: radius.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
