import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Figure } from "../../../design-system/Figure";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { type Size, useSize } from "../../../design-system/useSize";
import { duration } from "../../../format/times";
import { useUnits } from "../../../preferences/usePreferences";
import type { Trip } from "../../../storage/trips";
import { TrackOutline } from "../list/TrackOutline";

/** The trip's figures, draggable within `canvasSize`. */
export function Sticker({ trip, canvasSize }: { trip: Trip; canvasSize: Size }): ReactElement {
  const units = useUnits();
  const [size, onLayout] = useSize();
  // On a panorama the sticker shrinks to fit.
  const scale = Math.min(1, (0.9 * canvasSize.width) / size.width, (0.9 * canvasSize.height) / size.height);
  const maxLeft = canvasSize.width - scale * size.width;
  const maxTop = canvasSize.height - scale * size.height;
  const left = useSharedValue<number>(space.one);
  const top = useSharedValue<number>(space.one);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      left.set(clamp(left.get() + changeX, 0, maxLeft));
      top.set(clamp(top.get() + changeY, 0, maxTop));
    });
  const position = useAnimatedStyle(() => ({
    left: Math.min(left.get(), maxLeft),
    top: Math.min(top.get(), maxTop),
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        role="group"
        aria-label="Sticker"
        onLayout={onLayout}
        style={[styles.sticker, { backgroundColor: useColours().surface, transform: [{ scale }] }, position]}
      >
        <Row>
          <Column gap={space.half} style={styles.brand}>
            <TrackOutline outline={trip.outline} size={84} />
            <Text variant="button" colour="tertiary">
              Tackwake
            </Text>
          </Column>
          <Column>
            <Figure size="smallFigure" label="Max" reading={units.speed(trip.maxSpeedKn)} />
            <Figure size="smallFigure" label="Distance" reading={units.distance(trip.distanceM)} />
            <Figure size="smallFigure" label="Time" reading={duration(trip.durationS)} />
          </Column>
        </Row>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sticker: {
    position: "absolute",
    width: 196,
    padding: space.one,
    borderRadius: radius.card,
    transformOrigin: "top left",
  },
  brand: { alignItems: "center" },
});
