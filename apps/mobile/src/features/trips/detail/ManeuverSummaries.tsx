import { type Maneuver, type ManeuverType, summariseManeuvers } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Figure } from "../../../design-system/Figure";
import { Card, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { NO_READING, percent } from "../../../format/units";
import { counted } from "../../../messages/catalogue";
import { describeLoss } from "./ManeuverRow";

export function ManeuverSummaries({
  maneuvers,
  windKnown,
}: {
  maneuvers: readonly Maneuver[];
  windKnown: boolean;
}): ReactElement {
  const types: ManeuverType[] = windKnown ? ["tack", "gybe"] : ["turn"];
  return (
    <Row style={{ alignItems: "stretch" }}>
      {types.map((type) => {
        const { count, retentionPct, lostM } = summariseManeuvers(maneuvers, type);
        return (
          <Card key={type} grow>
            {retentionPct === null ? (
              <Figure label={`No ${type}s`} reading={NO_READING} />
            ) : (
              <Figure
                label={`${counted(count, type)} ${count === 1 ? "keeps" : "keep"}`}
                reading={percent(retentionPct)}
              />
            )}
            {count > 0 && (
              <Text variant="caption" muted>
                {lostM === null
                  ? "of the entry speed"
                  : `${describeLoss(lostM)}${count === 1 ? "" : " on each"}`}
              </Text>
            )}
          </Card>
        );
      })}
    </Row>
  );
}
