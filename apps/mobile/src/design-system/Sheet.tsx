import { type ReactElement, type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { readingColumn } from "./Screen";
import { radius, space } from "./tokens";
import { useColours, useFloating } from "./useColours";

/** The map runs on under the sheet's round corners by this much. */
export const SHEET_OVERLAP = radius.sheet;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_S = 0.15;

interface SheetProps {
  raised: boolean;
  onRaise(raised: boolean): void;
  /** The height of `children` at the lower stop, and what the upper stop adds. */
  restingHeight: number;
  lift: number;
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

/** The two-stop sheet below a map. It rises over the map, which therefore never has to resize. */
export function Sheet({
  raised,
  onRaise,
  restingHeight,
  lift,
  header,
  children,
  footer,
}: SheetProps): ReactElement {
  const risen = useSharedValue(0);
  useEffect(() => risen.set(withTiming(raised ? lift : 0)), [risen, raised, lift]);

  const drag = Gesture.Pan()
    .activeOffsetY([-space.one, space.one])
    .failOffsetX([-space.two, space.two])
    .onChange(({ changeY }) => risen.set(clamp(risen.get() - changeY, 0, lift)))
    .onEnd(({ velocityY }) => {
      const up = risen.get() - velocityY * FLICK_S > lift / 2;
      risen.set(withTiming(up ? lift : 0));
      scheduleOnRN(onRaise, up);
    });
  const overlap = useAnimatedStyle(() => ({ marginTop: -SHEET_OVERLAP - risen.get() }));
  const stretch = useAnimatedStyle(() => ({ height: restingHeight + risen.get() }));

  return (
    <Animated.View style={[styles.sheet, useFloating(), overlap]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={readingColumn}>
          <Pressable
            role="button"
            aria-label={raised ? "Show less" : "Show more"}
            hitSlop={space.oneAndHalf}
            onPress={() => onRaise(!raised)}
            style={styles.handle}
          >
            <View style={[styles.grip, { backgroundColor: useColours().outline }]} />
          </Pressable>
          {header}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.body, readingColumn, stretch]}>{children}</Animated.View>
      <View style={readingColumn}>{footer}</View>
    </Animated.View>
  );
}

/** A sheet with one stop, as high as its content. */
export function FixedSheet({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.sheet, styles.fixed, useFloating()]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fixed: { marginTop: -SHEET_OVERLAP, paddingTop: space.one, maxHeight: "80%" },
  handle: { height: space.three, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: radius.round, opacity: 0.6 },
  body: { overflow: "hidden" },
});
