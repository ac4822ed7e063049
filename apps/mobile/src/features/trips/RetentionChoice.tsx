import type { ReactElement } from "react";
import { Segments } from "../../design-system/Segments";
import { Column } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import type { Retention } from "../../storage/trips";

const OPTIONS = [
  { value: "permanent", label: "Permanent" },
  { value: "h48", label: "48 h" },
] as const;

const MEANINGS: Record<Retention, string> = {
  permanent: "The trip stays on this device until you delete it.",
  h48: "The trip is deleted 48 hours after it ended.",
};

export function RetentionChoice({
  value,
  mayHoldTime,
  onChange,
}: {
  /** True if a leaderboard time may rest on the trip. */
  mayHoldTime: boolean;
  value: Retention;
  onChange(value: Retention): void;
}): ReactElement {
  return (
    <Column gap={space.one}>
      <Segments label="Retention" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="caption" muted>
        {MEANINGS[value]}
        {mayHoldTime && value === "h48" && " Its leaderboard time goes with it."}
      </Text>
    </Column>
  );
}
