import { clamp, speedBand, type TimeSpan, type TrackPoint } from "@tackwake/sailing";
import { memo, type ReactElement, type ReactNode } from "react";
import { type DimensionValue, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { HEAT_COLOURS } from "../../../design-system/colours";
import { useSize } from "../../../design-system/useSize";
import { speedBars } from "./speedBars";

const CHART_HEIGHT = 60;
export const CHART_BARS = 100;

interface Charted extends TimeSpan {
  points: readonly TrackPoint[];
}

export function shareOf({ fromT, toT }: TimeSpan, t: number): number {
  return clamp((t - fromT) / (toT - fromT), 0, 1);
}

export function across(share: number): DimensionValue {
  return `${share * 100}%`;
}

const Bars = memo(function Bars({ points, fromT, toT }: Charted): ReactElement {
  const speedsKn = speedBars(points, { fromT, toT }, CHART_BARS);
  const topKn = Math.max(1, ...speedsKn);
  const paths = HEAT_COLOURS.map(() => "");
  speedsKn.forEach((speedKn, bar) => {
    const height = Math.max(1, (speedKn / topKn) * CHART_HEIGHT).toFixed(1);
    paths[speedBand(speedKn)] += `M${bar} ${CHART_HEIGHT}v-${height}h1v${height}z`;
  });
  return (
    <Svg
      width="100%"
      height={CHART_HEIGHT}
      viewBox={`0 0 ${CHART_BARS} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {paths.map((path, band) => (path ? <Path key={band} d={path} fill={HEAT_COLOURS[band]} /> : null))}
    </Svg>
  );
});

interface SpeedChartProps extends Charted, ViewProps {
  onTouch(t: number, phase: "down" | "move" | "up"): void;
  /** Drawn over the bars. */
  children?: ReactNode;
}

export function SpeedChart({
  points,
  fromT,
  toT,
  onTouch,
  children,
  ...view
}: SpeedChartProps): ReactElement {
  const [{ width }, onLayout] = useSize();
  const timeAt = (x: number): number => Math.round(fromT + clamp(x / width, 0, 1) * (toT - fromT));
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => onTouch(timeAt(x), "down"))
    .onUpdate(({ x }) => onTouch(timeAt(x), "move"))
    .onFinalize(({ x }) => onTouch(timeAt(x), "up"));
  return (
    <GestureDetector gesture={scrub}>
      <View collapsable={false} onLayout={onLayout} {...view}>
        <Bars points={points} fromT={fromT} toT={toT} />
        {children}
      </View>
    </GestureDetector>
  );
}
