import { FlashList } from "@shopify/flash-list";
import type { RaceEntry } from "@tackwake/contracts";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useUser } from "../../api/useAccount";
import { Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { radius, space } from "../../design-system/tokens";
import { useColours } from "../../design-system/useColours";
import { getBoatColour } from "./fleet/fleetDrawing";
import type { ResultRow } from "./results/resultRows";

interface BoatRowProps extends Omit<ResultRow, "entry">, Pick<RaceEntry, "trackId"> {
  name: string;
  colour: string;
  isOwn: boolean;
  onSelect(trackId: number): void;
}

const BoatRow = memo(function BoatRow({
  trackId,
  rank,
  name,
  note,
  result,
  colour,
  isOwn,
  onSelect,
}: BoatRowProps): ReactElement {
  const { surfaceVariant } = useColours();
  return (
    <TouchableRipple
      role="button"
      aria-label={[rank, name, result, note].filter(Boolean).join(", ")}
      borderless
      onPress={() => onSelect(trackId)}
      style={[styles.row, isOwn && { backgroundColor: surfaceVariant }]}
    >
      <Row>
        <Text variant="smallFigure" style={styles.rank}>
          {rank}
        </Text>
        <View style={[styles.dot, { backgroundColor: colour }]} />
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" muted numberOfLines={2} style={styles.note}>
          {note}
        </Text>
        <Text variant="smallFigure" style={styles.result}>
          {result}
        </Text>
      </Row>
    </TouchableRipple>
  );
});

interface BoatListProps {
  rows: readonly ResultRow[];
  emptyText: string;
  /** Keep its identity stable, so that unchanged rows are not rendered again. */
  onSelect(trackId: number): void;
}

/** The lobby, the standings and the results. */
export function BoatList({ rows, emptyText, onSelect }: BoatListProps): ReactElement {
  const colours = useColours();
  const userId = useUser()?.id;
  return (
    <View role="group" aria-label="Boats" style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => String(entry.trackId)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text muted style={styles.empty}>
            {emptyText}
          </Text>
        }
        renderItem={({ item: { entry, ...row } }) => {
          const isOwn = entry.userId === userId;
          const name = isOwn ? "You" : entry.displayName;
          return (
            <BoatRow
              {...row}
              trackId={entry.trackId}
              name={name}
              colour={getBoatColour(entry, isOwn, colours)}
              isOwn={isOwn}
              onSelect={onSelect}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: space.one },
  empty: { padding: space.one },
  row: { minHeight: 52, justifyContent: "center", paddingHorizontal: space.one, borderRadius: radius.card },
  rank: { minWidth: space.three, flexShrink: 0 },
  dot: { width: 14, height: 14, borderRadius: radius.round },
  name: { flex: 1 },
  note: { maxWidth: "30%", textAlign: "right" },
  result: { minWidth: 68, flexShrink: 0, textAlign: "right" },
});
