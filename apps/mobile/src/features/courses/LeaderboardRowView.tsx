import type { LeaderboardRow } from "@tackwake/contracts";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useUser } from "../../api/useAccount";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { radius, space, touch } from "../../design-system/tokens";
import { useColours } from "../../design-system/useColours";
import { day, stopwatch } from "../../format/times";
import { useServices } from "../../platform/useServices";

export function LeaderboardRowView({ row }: { row: LeaderboardRow }): ReactElement {
  const { surfaceVariant } = useColours();
  const isOwn = useUser()?.id === row.userId;
  const name = isOwn ? `${row.displayName} (you)` : row.displayName;
  const date = day(row.achievedAt, useServices().clock.now());
  return (
    <Row
      accessible
      role="group"
      aria-label={`Rank ${row.rank}: ${name}, ${stopwatch(row.elapsedS)}, ${date}`}
      gap={space.oneAndHalf}
      style={[styles.row, isOwn && { backgroundColor: surfaceVariant }]}
    >
      <Text variant="smallFigure" style={styles.rank}>
        {row.rank}
      </Text>
      <Column grow>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" muted>
          {date}
        </Text>
      </Column>
      <Text variant="figure">{stopwatch(row.elapsedS)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touch.underSail, paddingHorizontal: space.oneAndHalf, borderRadius: radius.card },
  rank: { minWidth: space.three },
});
