import { clamp, nearestInTime, type TimeSpan, type TrackPoint } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { adjustable } from "../../../design-system/adjustable";
import { useColours } from "../../../design-system/useColours";
import { bearing } from "../../../format/directions";
import { timeToTheSecond } from "../../../format/times";
import { inWords, type Units } from "../../../format/units";
import { useUnits } from "../../../preferences/usePreferences";
import type { Cursor } from "./cursor";
import { across, CHART_BARS, shareOf, SpeedChart } from "./SpeedChart";

export function describeMoment({ t, speedKn, cogDeg }: TrackPoint, units: Units): string {
  return `${timeToTheSecond(t)} · ${inWords(units.speed(speedKn))} · ${bearing(cogDeg)}`;
}

interface ScrubberProps {
  points: readonly TrackPoint[];
  span: TimeSpan;
  cursor: Cursor;
}

export function Scrubber({ points, span, cursor }: ScrubberProps): ReactElement {
  const units = useUnits();
  const { primary } = useColours();
  const { t } = useStore(cursor);
  const shownT = t ?? span.fromT;
  const point = nearestInTime(points, shownT);
  const moveTo = (to: number): void => cursor.setState({ t: clamp(to, span.fromT, span.toT) });
  const step = (direction: number): void =>
    moveTo(shownT + (direction * (span.toT - span.fromT)) / CHART_BARS);

  return (
    <SpeedChart
      points={points}
      {...span}
      onTouch={moveTo}
      {...adjustable("Speed chart", point ? describeMoment(point, units) : "", shareOf(span, shownT), step)}
    >
      {t !== null && (
        <View style={[styles.hairline, { left: across(shareOf(span, t)), backgroundColor: primary }]} />
      )}
    </SpeedChart>
  );
}

const styles = StyleSheet.create({
  hairline: { position: "absolute", top: 0, bottom: -2, width: 2, marginLeft: -1, pointerEvents: "none" },
});
