import { type ReactElement, useEffect } from "react";
import { BackHandler, Platform, Pressable, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { RoundButton } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { radius, space, touch } from "./tokens";
import { useColours } from "./useColours";

const HOLD_MS = 1000;

/** Shared by all screens, so that the lock holds when the gun moves the app from Timer to Record. */
const useTouchLock = create(() => ({ isLocked: false }));

function unlockScreen(): void {
  useTouchLock.setState({ isLocked: false });
}

export function TouchLock({ floating }: { floating?: boolean }): ReactElement {
  const { isLocked } = useTouchLock();
  return (
    <RoundButton
      floating={floating}
      active={isLocked}
      icon={isLocked ? "lock-closed" : "lock-closed-outline"}
      label="Lock the screen"
      onPress={() => useTouchLock.setState({ isLocked: true })}
    />
  );
}

/** Blocks taps from spray. The screen stays readable, and only a long press on the bar unlocks it. */
export function TouchShield(): ReactElement | null {
  const { isLocked } = useTouchLock();
  const { primary, tertiary } = useColours();
  const marginBottom = space.two + useSafeAreaInsets().bottom;

  useEffect(() => {
    if (!isLocked || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, [isLocked]);

  if (!isLocked) return null;
  return (
    <Portal>
      {/* On Android, gestures pass through a view that has no background. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.shield, { backgroundColor: `${primary}01` }]}
      >
        <Pressable
          role="button"
          delayLongPress={HOLD_MS}
          onLongPress={unlockScreen}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={unlockScreen}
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
