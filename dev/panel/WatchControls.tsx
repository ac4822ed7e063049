import { DARK } from "@tackwake/mobile/src/design-system/colours";
import { Column, Row } from "@tackwake/mobile/src/design-system/Stack";
import { Text } from "@tackwake/mobile/src/design-system/Text";
import { radius, space } from "@tackwake/mobile/src/design-system/tokens";
import { formatRemainingTime } from "@tackwake/mobile/src/features/timer/useCountdown";
import { getRemainingMs, MINUTE_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { DaySail } from "../simulator/routes";
import { formatWatchTrip } from "../stand-ins/simulatedWatch";
import { Chip, type PanelProps, Section, useSimulatedTime } from "./parts";

export function WatchControls({ simulator }: PanelProps): ReactElement {
  const { watch, world, services } = simulator;
  const { isConnected, unitPref, cueLog, outbox } = useStore(watch.state);
  const now = useSimulatedTime(simulator);
  const countdown = watch.engine.getActiveCountdown();

  function sendTrip(): void {
    const tripId = services.newId();
    const fixes = new DaySail(() => world.controls.getState().breeze).fixesBetween(now - 20 * MINUTE_MS, now);
    watch.sendTrip(tripId, formatWatchTrip(tripId, fixes));
  }

  return (
    <Section title="Watch" note={cueLog.join(" · ") || "Its buzzes and words show here."}>
      <Row grow>
        <Column style={styles.face}>
          <Text variant="figure" style={styles.faceText}>
            {countdown ? formatRemainingTime(getRemainingMs(countdown, now)) : "Ready"}
          </Text>
          <Text
            variant="small"
            style={styles.faceText}
          >{`${unitPref} · ${Object.keys(outbox).length} waiting`}</Text>
        </Column>
        <Row grow wrap gap={space.half}>
          <Chip
            role="switch"
            label="Linked"
            on={isConnected}
            onPress={() => watch.state.setState({ isConnected: !isConnected })}
          />
          <Chip
            label="Arm 5 min"
            onPress={() => watch.engine.armCountdown(services.newId(), 300, watch.now)}
          />
          <Chip label="Sync" onPress={() => watch.engine.performAction("sync", watch.now)} />
          <Chip label="Cancel" onPress={() => watch.engine.performAction("cancel", watch.now)} />
          <Chip label="Send a trip" onPress={sendTrip} />
        </Row>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: DARK.tertiary,
    backgroundColor: DARK.surface,
  },
  faceText: { color: DARK.onSurface },
});
