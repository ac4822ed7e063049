import type { Position } from "@tackwake/contracts";
import type { TripStatistics } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { RoundButton } from "../../design-system/Button";
import { Figure } from "../../design-system/Figure";
import { Page } from "../../design-system/Screen";
import { Card, Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { formatCoordinates } from "../../format/coordinates";
import { bearing } from "../../format/directions";
import { ago, duration, timeToTheSecond } from "../../format/times";
import { NO_READING } from "../../format/units";
import { messages } from "../../messages/catalogue";
import { tell } from "../../messages/tell";
import { useServices } from "../../platform/useServices";
import { useUnits } from "../../preferences/usePreferences";

export function ViewerFigures({
  boat,
  isLive,
  serverT,
}: {
  boat: Position | null;
  isLive: boolean;
  serverT: number;
}): ReactElement {
  const units = useUnits();
  return (
    <Row spread>
      {/* An old speed would look like a boat that is still sailing. */}
      <Figure
        size="hero"
        label="Speed"
        reading={isLive && boat?.speedKn != null ? units.speed(boat.speedKn) : NO_READING}
      />
      <Column>
        <Figure label="Last update" reading={boat ? { value: timeToTheSecond(boat.t) } : NO_READING} />
        {boat && (
          <Text variant="caption" muted>
            {ago(serverT - boat.t)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function ViewerDetails({
  boat,
  figures,
}: {
  boat: Position | null;
  figures: TripStatistics;
}): ReactElement | null {
  const services = useServices();
  const units = useUnits();
  if (!boat) return null;
  const coordinates = formatCoordinates(boat);
  return (
    <Page>
      <Card>
        <Row>
          <Column grow>
            <Text variant="overline" muted>
              Last position
            </Text>
            <Text variant="smallFigure" selectable>
              {coordinates.join("\n")}
            </Text>
          </Column>
          <RoundButton
            icon="copy-outline"
            label="Copy the position"
            onPress={() => services.text.copyText(coordinates.join("  ")).then(() => tell(messages.copied))}
          />
        </Row>
      </Card>
      <Row wrap spread>
        <Figure
          label="Last COG"
          reading={boat.cogDeg === null ? NO_READING : { value: bearing(boat.cogDeg) }}
        />
        <Figure label="Distance" reading={units.distance(figures.distanceM)} />
        <Figure label="Time" reading={duration(figures.durationS)} />
        <Figure label="Max" reading={units.speed(figures.maxSpeedKn)} />
      </Row>
    </Page>
  );
}
