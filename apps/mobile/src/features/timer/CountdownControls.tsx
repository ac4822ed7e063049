import { applyAction, type Countdown, type CountdownAction } from "@tackwake/sailing";
import { type ReactElement, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Button } from "../../design-system/Button";
import { confirm } from "../../design-system/Confirm";
import { Icon } from "../../design-system/Icon";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { radius, space } from "../../design-system/tokens";
import { useColours } from "../../design-system/useColours";
import { formatRemainingTime, useCountdownController } from "./useCountdown";

/** Acts at touch-down, which is the moment that the sailor means. `targetMs` is null while Sync is off. */
function SyncButton({ targetMs, onSync }: { targetMs: number | null; onSync(): void }): ReactElement {
  const { primary, tertiary } = useColours();
  const hasTouchedDown = useRef(false);

  function handlePressIn(): void {
    hasTouchedDown.current = true;
    onSync();
  }

  // A screen reader activates the button without a touch-down.
  function handlePress(): void {
    if (!hasTouchedDown.current) onSync();
    hasTouchedDown.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label="Sync"
      disabled={targetMs === null}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.sync,
        { backgroundColor: pressed ? tertiary : primary },
        targetMs === null && styles.disabled,
      ]}
    >
      <Row>
        <Icon name="sync" size={26} colour="onPrimary" />
        <Text variant="headline" colour="onPrimary" selectable={false}>
          {targetMs === null ? "Sync" : `Sync to ${formatRemainingTime(targetMs)}`}
        </Text>
      </Row>
    </Pressable>
  );
}

export function CountdownControls({
  countdown,
  remainingMs,
}: {
  countdown: Countdown;
  remainingMs: number;
}): ReactElement {
  const controller = useCountdownController();
  const atMs = countdown.schedule.gunAtMs - remainingMs;
  const isAllowed = (action: CountdownAction): boolean =>
    applyAction(countdown.schedule, action, atMs) !== null;
  const synced = applyAction(countdown.schedule, "sync", atMs);

  async function cancelCountdown(): Promise<void> {
    const question = {
      title: "Cancel the countdown?",
      consequence: "There will be no gun.",
      yes: "Cancel it",
      no: "Keep counting",
    };
    if (await confirm(question)) controller.performAction("cancel");
  }

  return (
    <Column gap={space.one}>
      <SyncButton
        targetMs={synced && synced.gunAtMs - atMs}
        onSync={() => controller.performAction("sync")}
      />
      <Row>
        <Button
          grow
          label="−1 min"
          disabled={!isAllowed("minusMinute")}
          onPress={() => controller.performAction("minusMinute")}
        />
        <Button
          grow
          label="Undo"
          disabled={!isAllowed("undo")}
          onPress={() => controller.performAction("undo")}
        />
        <Button grow label="Cancel" onPress={cancelCountdown} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sync: { minHeight: 84, borderRadius: radius.card, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.45 },
});
