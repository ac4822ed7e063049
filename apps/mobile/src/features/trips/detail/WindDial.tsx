import { compassDeg, directionDeg, RAD_PER_DEG } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Path, Text as SvgText } from "react-native-svg";
import { adjustable } from "../../../design-system/adjustable";
import { Text } from "../../../design-system/Text";
import { FONT } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { bearing, compassPoint } from "../../../format/directions";

const RADIUS = 88;
const LETTERS_RADIUS = 52;
export const DIAL_STEP_DEG = 5;

export function WindDial({ deg, onChange }: { deg: number; onChange(deg: number): void }): ReactElement {
  const colours = useColours();
  const turnTo = (to: number): void => onChange(compassDeg(Math.round(to / DIAL_STEP_DEG) * DIAL_STEP_DEG));
  const point = ({ x, y }: { x: number; y: number }): void => turnTo(directionDeg(x - RADIUS, RADIUS - y));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(point).onUpdate(point);

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        style={styles.dial}
        {...adjustable("Wind direction", bearing(deg), deg / 360, (way) => turnTo(deg + way * DIAL_STEP_DEG))}
      >
        <Svg style={StyleSheet.absoluteFill} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
          <Circle r={RADIUS} fill={colours.surfaceVariant} />
          {Array.from({ length: 36 }, (_, tick) => (
            <Path
              key={tick}
              d={`M0 ${4 - RADIUS}v${tick % 3 ? 4 : 9}`}
              stroke={colours.outline}
              transform={`rotate(${tick * 10})`}
            />
          ))}
          {[0, 90, 180, 270].map((at) => (
            <SvgText
              key={at}
              x={LETTERS_RADIUS * Math.sin(at * RAD_PER_DEG)}
              y={4 - LETTERS_RADIUS * Math.cos(at * RAD_PER_DEG)}
              textAnchor="middle"
              fontFamily={FONT.strong}
              fontSize={12}
              fill={colours.onSurfaceVariant}
            >
              {compassPoint(at)}
            </SvgText>
          ))}
          <Path
            d={`M0 ${28 - RADIUS}l11 -26l-11 6l-11 -6z`}
            fill={colours.tertiary}
            transform={`rotate(${deg})`}
          />
        </Svg>
        <Text variant="figure">{bearing(deg)}</Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: 2 * RADIUS, height: 2 * RADIUS, alignItems: "center", justifyContent: "center" },
});
