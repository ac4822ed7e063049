import { SECOND_MS, type TimeSpan, type TrackPoint } from "@tackwake/sailing";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RoundButton } from "../../../design-system/Button";
import { Figure } from "../../../design-system/Figure";
import { Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { timeToTheSecond } from "../../../format/times";
import type { Trip } from "../../../storage/trips";
import { countedSpan } from "../tripAnalysis";
import { useTripRepository } from "../useTripRepository";
import type { Cursor } from "./cursor";
import { EditSheet } from "./EditSheet";
import { across, shareOf, SpeedChart } from "./SpeedChart";
import { moveEnd, nearerEnd, nudgeEnd, type TrimEnd } from "./trim";

const NUDGE_MS = 10 * SECOND_MS;
const ENDS = [
  { end: "fromT", name: "Start" },
  { end: "toT", name: "End" },
] as const;

interface TrimSheetProps {
  trip: Trip;
  points: readonly TrackPoint[];
  cursor: Cursor;
  /** Called when a handle is let go. */
  onPreview(span: TimeSpan): void;
  onClose(): void;
}

export function TrimSheet({ trip, points, cursor, onPreview, onClose }: TrimSheetProps): ReactElement {
  const tripRepository = useTripRepository();
  const { surface, tertiary } = useColours();
  const whole = { fromT: trip.startedAt, toT: trip.endedAt };
  const [span, setSpan] = useState(countedSpan(trip));
  const held = useRef<TrimEnd>("fromT");

  function settle(moved: TimeSpan): void {
    setSpan(moved);
    onPreview(moved);
  }

  function drag(t: number, phase: "down" | "move" | "up"): void {
    if (phase === "down") held.current = nearerEnd(span, t);
    const moved = moveEnd(points, span, held.current, t);
    cursor.setState({ t: moved[held.current] });
    if (phase === "up") settle(moved);
    else setSpan(moved);
  }

  const trimFromT = span.fromT > whole.fromT ? span.fromT : null;
  const trimToT = span.toT < whole.toT ? span.toT : null;
  const veil = [styles.veil, { backgroundColor: surface }];

  return (
    <EditSheet
      title="Trim"
      reset={{ label: "Whole trip", onPress: () => settle(whole) }}
      onSave={() => tripRepository.applyCorrections(trip.id, { trimFromT, trimToT }).then(onClose)}
      onClose={onClose}
    >
      <Text variant="caption" muted>
        Drag the handles to the part that counts. Nothing is deleted, so you can change it again.
      </Text>
      <SpeedChart
        role="img"
        aria-label="Speed chart with trim handles"
        points={points}
        {...whole}
        onTouch={drag}
        style={styles.chart}
      >
        <View style={[veil, { left: 0, width: across(shareOf(whole, span.fromT)) }]} />
        <View style={[veil, { right: 0, width: across(1 - shareOf(whole, span.toT)) }]} />
        {ENDS.map(({ end }) => (
          <View
            key={end}
            style={[
              styles.handle,
              { left: across(shareOf(whole, span[end])), backgroundColor: tertiary, borderColor: surface },
            ]}
          />
        ))}
      </SpeedChart>
      <Row wrap gap={0} style={styles.ends}>
        {ENDS.map(({ end, name }) => (
          <Row key={end} gap={0}>
            <RoundButton
              icon="chevron-back"
              label={`${name} earlier`}
              onPress={() => settle(nudgeEnd(points, span, end, -NUDGE_MS))}
            />
            <Figure
              size="smallFigure"
              label={name}
              reading={{ value: timeToTheSecond(span[end]) }}
              style={styles.time}
            />
            <RoundButton
              icon="chevron-forward"
              label={`${name} later`}
              onPress={() => settle(nudgeEnd(points, span, end, NUDGE_MS))}
            />
          </Row>
        ))}
      </Row>
    </EditSheet>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: space.two },
  veil: { position: "absolute", top: 0, bottom: 0, opacity: 0.75, pointerEvents: "none" },
  handle: {
    position: "absolute",
    top: -6,
    bottom: -6,
    width: 14,
    marginLeft: -7,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  ends: { justifyContent: "space-around" },
  time: { alignItems: "center" },
});
