import { analysePerformance, type TrackPoint } from "@tackwake/sailing";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Figure } from "../../../design-system/Figure";
import { Card, Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { NO_READING, type Reading } from "../../../format/units";
import { pace } from "../../../platform/pace";
import { useServices } from "../../../platform/useServices";
import { useUnits } from "../../../preferences/usePreferences";
import type { Trip } from "../../../storage/trips";
import { countedPoints, countedSpan } from "../tripAnalysis";
import { useTripRepository } from "../useTripRepository";
import { PolarPlot } from "./PolarPlot";

export function PerformanceSection({
  trip,
  points,
}: {
  trip: Trip;
  points: readonly TrackPoint[];
}): ReactElement {
  const { device } = useServices();
  const tripRepository = useTripRepository();
  const units = useUnits();
  const span = countedSpan(trip);
  const { data: performance } = useQuery({
    queryKey: ["performance", trip.id, span, trip.windBasis, trip.windUsedDeg],
    async queryFn({ signal }) {
      const wind = { samples: await tripRepository.listWindSamples(trip.id), sailorDeg: trip.sailorWindDeg };
      return pace(device, analysePerformance(countedPoints(points, span), wind, trip.maxSpeedKn), { signal });
    },
    enabled: points.length > 0,
    staleTime: Infinity,
  });
  if (!performance) return <Text muted>Working out your speeds…</Text>;

  const { best10SKn, best500MKn, upwindPortKn, upwindStarboardKn, tackingAngleDeg, polar } = performance;
  const formatSpeed = (speedKn: number | null): Reading =>
    speedKn === null ? NO_READING : units.speed(speedKn);
  return (
    <Column gap={space.one}>
      <Row>
        <Card grow>
          <Figure label="Best 10 s" reading={formatSpeed(best10SKn)} />
        </Card>
        <Card grow>
          <Figure label="Best 500 m" reading={formatSpeed(best500MKn)} />
        </Card>
      </Row>
      <Card>
        <Row wrap spread>
          <Figure label="Upwind port" reading={formatSpeed(upwindPortKn)} />
          <Figure label="Starboard" reading={formatSpeed(upwindStarboardKn)} />
          <Figure
            label="Tacking angle"
            reading={tackingAngleDeg === null ? NO_READING : { value: `${Math.round(tackingAngleDeg)}°` }}
          />
        </Row>
      </Card>
      {polar.length > 0 ? (
        <PolarPlot polar={polar} />
      ) : (
        <Text muted>
          {trip.windBasis === "none"
            ? "Set the wind to see your speed by wind angle."
            : "This trip is too short for a polar plot."}
        </Text>
      )}
    </Column>
  );
}
