import type { Maneuver, ManeuverType } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon } from "../../../design-system/Icon";
import { Meter } from "../../../design-system/Meter";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { signedAngle } from "../../../format/directions";
import { timeOfDay } from "../../../format/times";
import { inWords, metres, percent } from "../../../format/units";
import { useUnits } from "../../../preferences/usePreferences";

const NAMES: Record<ManeuverType, string> = { tack: "Tack", gybe: "Gybe", turn: "Turn" };

export function describeLoss(lostM: number): string {
  return `${inWords(metres(Math.abs(lostM)))} ${Math.round(lostM) < 0 ? "gained" : "lost"}`;
}

interface ManeuverRowProps {
  maneuver: Maneuver;
  chosen: boolean;
  onPress(): void;
}

export function ManeuverRow({ maneuver, chosen, onPress }: ManeuverRowProps): ReactElement {
  const { type, t, entrySpeedKn, minSpeedKn, retentionPct, twaBeforeDeg, twaAfterDeg, lostM } = maneuver;
  const units = useUnits();
  const { tertiary, surfaceVariant } = useColours();
  const ink = chosen ? "onTertiary" : "onSurface";
  const speeds = `${units.speed(entrySpeedKn).value} → ${inWords(units.speed(minSpeedKn))}`;
  const angles =
    twaBeforeDeg === null || twaAfterDeg === null
      ? ""
      : ` · TWA ${signedAngle(twaBeforeDeg)} to ${signedAngle(twaAfterDeg)}`;

  return (
    <TouchableRipple role="button" accessibilityHint="Shows it on the map" onPress={onPress}>
      <Row gap={space.oneAndHalf} style={styles.row}>
        <Column aria-hidden style={[styles.roundel, { backgroundColor: chosen ? tertiary : surfaceVariant }]}>
          {type === "turn" ? (
            <Icon name="arrow-redo" size={16} colour={ink} />
          ) : (
            <Text variant="strong" colour={ink}>
              {NAMES[type][0]}
            </Text>
          )}
        </Column>
        <Column grow>
          <Row>
            <Text variant="strong" style={styles.title}>{`${NAMES[type]} · ${timeOfDay(t)}`}</Text>
            <Meter share={retentionPct / 100} style={styles.meter} />
            <Text variant="smallFigure" style={styles.retention}>
              {inWords(percent(retentionPct))}
            </Text>
          </Row>
          <Row wrap spread gap={0}>
            <Text variant="caption" muted>
              {speeds + angles}
            </Text>
            {lostM !== null && (
              <Text variant="caption" muted>
                {describeLoss(lostM)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.two, paddingVertical: space.one },
  roundel: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { flex: 1 },
  meter: { width: 40 },
  retention: { minWidth: 48, textAlign: "right", flexShrink: 0 },
});
