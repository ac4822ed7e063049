import { POLAR_BIN_DEG, type PolarPoint, RAD_PER_DEG } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";
import { FONT } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { signedAngle } from "../../../format/directions";
import { inWords } from "../../../format/units";
import { useUnits } from "../../../preferences/usePreferences";

const RADIUS = 100;
const RING_COUNT = 3;
const SPOKE_ANGLES_DEG = [-135, -90, -45, 0, 45, 90, 135, 180];

function projectPolar(angleDeg: number, radius: number): { x: number; y: number } {
  return { x: radius * Math.sin(angleDeg * RAD_PER_DEG), y: -radius * Math.cos(angleDeg * RAD_PER_DEG) };
}

/** Mean speed by true wind angle, with the wind from the top. `polar` is not empty. */
export function PolarPlot({ polar }: { polar: readonly PolarPoint[] }): ReactElement {
  const { tertiary, outlineVariant, onSurfaceVariant } = useColours();
  const units = useUnits();
  const toUnits = (speedKn: number): number => Number(units.speed(speedKn).value);
  const fastest = polar.reduce((best, point) => (point.speedKn > best.speedKn ? point : best));
  const ringStep = Math.ceil(toUnits(fastest.speedKn) / RING_COUNT);
  const ringSpeeds = Array.from({ length: RING_COUNT }, (_, index) => (index + 1) * ringStep);
  const getRadius = (speed: number): number => (RADIUS * speed) / (ringStep * RING_COUNT);
  const dots = polar.map(({ twaDeg, speedKn }) => projectPolar(twaDeg, getRadius(toUnits(speedKn))));
  // Only neighbouring bins are joined, so that no speed is drawn for an angle that was not sailed.
  const path = dots.map(
    ({ x, y }, index) =>
      `${polar[index]!.twaDeg - (polar[index - 1]?.twaDeg ?? Infinity) === POLAR_BIN_DEG ? "L" : "M"}${x} ${y}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Polar plot. Fastest at ${signedAngle(fastest.twaDeg)}: ${inWords(units.speed(fastest.speedKn))}`}
    >
      <Svg width="100%" height={260} viewBox="-150 -122 300 244">
        <G fill="none" stroke={outlineVariant}>
          {ringSpeeds.map((speed) => (
            <Circle key={speed} r={getRadius(speed)} />
          ))}
          {SPOKE_ANGLES_DEG.map((angleDeg) => (
            <Line
              key={angleDeg}
              x2={projectPolar(angleDeg, RADIUS).x}
              y2={projectPolar(angleDeg, RADIUS).y}
            />
          ))}
        </G>
        <G fill={onSurfaceVariant} fontFamily={FONT.text} fontSize={10} textAnchor="middle">
          {SPOKE_ANGLES_DEG.map((angleDeg) => (
            <SvgText key={angleDeg} {...projectPolar(angleDeg, RADIUS + 14)} dy={3}>
              {angleDeg === 0 ? "Wind" : `${Math.abs(angleDeg)}°`}
            </SvgText>
          ))}
          {ringSpeeds.map((speed) => (
            <SvgText key={speed} y={11 - getRadius(speed)}>{`${speed} ${units.speedUnit}`}</SvgText>
          ))}
          <SvgText x={-110} y={112}>
            Starboard tack
          </SvgText>
          <SvgText x={110} y={112}>
            Port tack
          </SvgText>
        </G>
        <Path d={path.join("")} fill="none" stroke={tertiary} strokeWidth={2} strokeLinejoin="round" />
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={tertiary} />
        ))}
      </Svg>
    </View>
  );
}
