import type { Shift } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Icon } from "../../design-system/Icon";
import { Card, Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { useColours } from "../../design-system/useColours";

const LOOKS = {
  lifted: {
    word: "Lifted",
    advice: "Keep sailing",
    icon: "arrow-up",
    ink: "success",
    fill: "successContainer",
  },
  headed: { word: "Headed", advice: "Tack now", icon: "arrow-down", ink: "error", fill: "errorContainer" },
  steady: {
    word: "Steady",
    advice: "No shift",
    icon: "remove",
    ink: "onSurfaceVariant",
    fill: "surfaceVariant",
  },
} as const;

export function ShiftArrow({ shift }: { shift: Shift }): ReactElement {
  const { word, advice, icon, ink, fill } = LOOKS[shift.kind];
  return (
    <Card accessible style={{ backgroundColor: useColours()[fill], flex: 1, maxWidth: 190 }}>
      <Row gap={space.half}>
        <Icon name={icon} size={28} colour={ink} />
        <Column grow>
          <Text variant="title" colour={ink}>
            {shift.kind === "steady" ? word : `${word} ${shift.byDeg}°`}
          </Text>
          <Text variant="caption" colour={ink}>
            {advice}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
