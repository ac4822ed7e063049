import type { WindBasis } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Button } from "../../../design-system/Button";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { bearing } from "../../../format/directions";
import type { Trip } from "../../../storage/trips";
import { usePastWind } from "../useTripRepository";
import { WindLine } from "../WindLine";

const BASES: Record<Exclude<WindBasis, "none">, string> = {
  forecast: "from the forecast",
  track: "from your tacks",
  sailor: "as you set it",
};

export function TripWind({ trip, onSetDirection }: { trip: Trip; onSetDirection(): void }): ReactElement {
  const { windAvgKn, gustMaxKn, windDirPrevDeg, windBasis, windUsedDeg } = trip;
  const pastWind = usePastWind(trip.id);
  const wind =
    windAvgKn === null || windDirPrevDeg === null
      ? null
      : { speedKn: windAvgKn, gustKn: gustMaxKn, dirDeg: windDirPrevDeg };
  const unfetched = pastWind.isSuccess ? undefined : "No wind data. It is fetched when you are online.";

  return (
    <Column>
      <WindLine wind={wind} absent={pastWind.isFetching ? "Fetching that day's wind…" : unfetched} />
      <Row spread>
        <Text variant="caption" muted>
          {windBasis === "none"
            ? "Set its direction to tell tacks from gybes."
            : `Direction ${bearing(windUsedDeg ?? 0)}, ${BASES[windBasis]}`}
        </Text>
        <Button
          compact
          look="plain"
          icon="compass-outline"
          label="Set wind"
          onPress={onSetDirection}
          style={{ marginRight: -12 }}
        />
      </Row>
    </Column>
  );
}
