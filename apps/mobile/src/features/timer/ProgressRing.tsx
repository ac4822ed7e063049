import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useColours } from "../../design-system/useColours";

const STROKE_WIDTH = 16;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  /** The remaining part, from 1 down to 0. */
  fraction: number;
  children: ReactNode;
}

export function ProgressRing({ size, fraction, children }: ProgressRingProps): ReactElement {
  const { tertiary, surfaceVariant } = useColours();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedFraction = useSharedValue(fraction);
  useEffect(
    () => animatedFraction.set(withTiming(fraction, { duration: 100, easing: Easing.linear })),
    [animatedFraction, fraction],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={surfaceVariant} />
          <AnimatedCircle
            {...circle}
            stroke={tertiary}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
