import { clamp } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { adjustable } from "./adjustable";
import { Meter } from "./Meter";
import { radius, space, touch } from "./tokens";
import { useColours } from "./useColours";
import { useSize } from "./useSize";

const KEYBOARD_STEP = 0.02;
const THUMB_SIZE = space.three;

interface SliderProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  onChange(fraction: number): void;
}

export function Slider({ label, valueText, fraction, onChange }: SliderProps): ReactElement {
  const [{ width }, onLayout] = useSize();
  const setFraction = (value: number): void => onChange(clamp(value, 0, 1));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setFraction(x / width))
    .onUpdate(({ x }) => setFraction(x / width));
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        onLayout={onLayout}
        style={styles.track}
        {...adjustable(label, valueText, fraction, (direction) =>
          setFraction(fraction + direction * KEYBOARD_STEP),
        )}
      >
        <Meter share={fraction} />
        <View
          style={[
            styles.thumb,
            { left: fraction * width - THUMB_SIZE / 2, backgroundColor: useColours().tertiary },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { height: touch.least, marginHorizontal: THUMB_SIZE / 2, justifyContent: "center" },
  thumb: { position: "absolute", width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
