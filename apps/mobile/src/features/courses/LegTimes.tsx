import type { ReactElement } from "react";
import { Figure } from "../../design-system/Figure";
import { Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { stopwatch } from "../../format/times";

export function LegTimes({
  legTimesS,
  markCount,
}: {
  legTimesS: readonly number[];
  markCount: number;
}): ReactElement {
  return (
    <Row wrap style={{ columnGap: space.three }}>
      {legTimesS.map((legTimeS, index) => (
        <Figure
          key={index}
          size="smallFigure"
          label={index < markCount ? `To mark ${index + 1}` : "To finish"}
          reading={{ value: stopwatch(legTimeS) }}
        />
      ))}
    </Row>
  );
}
