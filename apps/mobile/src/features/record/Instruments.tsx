import { isUsable, SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Figure } from "../../design-system/Figure";
import { Column, Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { bearing } from "../../format/directions";
import { ago, stopwatch, timeOfDay } from "../../format/times";
import { NO_READING } from "../../format/units";
import { useOnline } from "../../platform/useServices";
import { useNow, useWhileSeen } from "../../platform/useWhileSeen";
import { useUnits } from "../../preferences/usePreferences";
import type { Recording } from "../../storage/recording";
import { SoloGuidance } from "../courses/SoloCourseStatus";
import { useSoloCourse } from "../courses/useCourses";
import { WindLine } from "../trips/WindLine";
import { ShiftArrow } from "./ShiftArrow";
import { useCurrentFix } from "./useCurrentFix";
import { useRecorder } from "./useRecorder";
import { isStale } from "./windWatch";

export function Instruments({ recording }: { recording: Recording | null }): ReactElement {
  const units = useUnits();
  const recorder = useRecorder();
  const now = useNow(SECOND_MS);
  const online = useOnline();
  const { boat, distanceM, shift } = useWhileSeen(recorder.live.state);
  const wind = useStore(recorder.wind.state);
  const hasCourse = useStore(useSoloCourse().state, ({ selection }) => selection !== null);
  const fix = useCurrentFix();
  const motion = fix && isUsable(fix) ? (boat ?? fix) : null;

  return (
    <Column gap={space.one} style={styles.instruments}>
      <SoloGuidance />
      <Row spread style={styles.speedRow}>
        <Figure
          size={hasCourse ? "figure" : "hero"}
          label="Speed"
          reading={motion?.speedKn == null ? NO_READING : units.speed(motion.speedKn)}
        />
        {motion && shift && <ShiftArrow shift={shift} />}
      </Row>
      <Row>
        <Figure
          style={styles.third}
          label="COG"
          reading={motion?.cogDeg == null ? NO_READING : { value: bearing(motion.cogDeg) }}
        />
        <Figure style={styles.third} label="Distance" reading={units.distance(distanceM)} />
        <Figure
          style={styles.third}
          label="Time"
          reading={{ value: stopwatch(recording ? (now - recording.startedAt) / SECOND_MS : 0) }}
        />
      </Row>
      <WindLine
        wind={wind.sample}
        absent={recording ? undefined : "Wind shows once you start."}
        age={ago(now - wind.fetchedAt)}
        stale={!online || isStale(wind, now)}
      />
    </Column>
  );
}

/** What the raised sheet adds. */
export function MoreInstruments({ recording }: { recording: Recording | null }): ReactElement {
  const units = useUnits();
  const { maxSpeedKn, avgSpeedKn } = useWhileSeen(useRecorder().live.state);
  return (
    <Row style={[styles.instruments, { paddingTop: space.oneAndHalf }]}>
      <Figure style={styles.third} label="Max" reading={units.speed(maxSpeedKn)} />
      <Figure style={styles.third} label="Average" reading={units.speed(avgSpeedKn)} />
      <Figure
        style={styles.third}
        label="Started"
        reading={recording ? { value: timeOfDay(recording.startedAt) } : NO_READING}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  instruments: { paddingHorizontal: space.two },
  // As high as the lifted/headed arrow, so that the sheet does not move when that appears.
  speedRow: { minHeight: 68 },
  third: { flexGrow: 1, minWidth: "30%" },
});
