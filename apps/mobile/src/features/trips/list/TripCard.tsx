import type { ReactElement, ReactNode } from "react";
import { Figure } from "../../../design-system/Figure";
import { Badge } from "../../../design-system/Pill";
import { PressableCard } from "../../../design-system/PressableCard";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { useIsNarrow } from "../../../design-system/useIsNarrow";
import { duration, roughly } from "../../../format/times";
import { useUnits } from "../../../preferences/usePreferences";
import type { Trip } from "../../../storage/trips";
import { tripName, tripTimes } from "../tripName";
import { TrackOutline } from "./TrackOutline";

interface TripCardProps {
  trip: Trip;
  now: number;
  onPress(): void;
  corner?: ReactNode;
}

export function TripCard({ trip, now, onPress, corner }: TripCardProps): ReactElement {
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const figures = (
    <Row wrap spread>
      <Figure size="smallFigure" label="Distance" reading={units.distance(trip.distanceM)} />
      <Figure size="smallFigure" label="Time" reading={duration(trip.durationS)} />
      <Figure size="smallFigure" label="Max" reading={units.speed(trip.maxSpeedKn)} />
    </Row>
  );
  return (
    <PressableCard onPress={onPress} corner={corner}>
      <Column gap={space.one}>
        <Row gap={space.oneAndHalf} style={{ alignItems: "flex-start" }}>
          <TrackOutline outline={trip.outline} size={88} />
          <Column grow gap={space.one}>
            <Column>
              <Text variant="title" numberOfLines={2} style={{ marginRight: space.four }}>
                {tripName(trip, now)}
              </Text>
              <Text variant="caption" muted>
                {tripTimes(trip, now)}
              </Text>
            </Column>
            {!isNarrow && figures}
            {(trip.expiresAt !== null || trip.source !== "phone") && (
              <Row wrap>
                {trip.expiresAt !== null && (
                  <Badge
                    warning
                    icon="hourglass-outline"
                    label={`48 h · ${roughly(trip.expiresAt - now)} left`}
                  />
                )}
                {trip.source === "import" && <Badge icon="download-outline" label="Imported" />}
                {trip.source === "watch" && <Badge icon="watch-outline" label="Watch" />}
              </Row>
            )}
          </Column>
        </Row>
        {isNarrow && figures}
      </Column>
    </PressableCard>
  );
}
