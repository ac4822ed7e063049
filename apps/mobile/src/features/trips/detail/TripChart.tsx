import {
  boundsOf,
  during,
  type Maneuver,
  nearestInTime,
  type TimeSpan,
  type TrackPoint,
} from "@tackwake/sailing";
import { type ReactElement, useMemo } from "react";
import { useStore } from "zustand";
import { RoundButton } from "../../../design-system/Button";
import { Pill } from "../../../design-system/Pill";
import { useColours } from "../../../design-system/useColours";
import { Chart } from "../../../map/Chart";
import {
  boatOverlay,
  fadedOverlay,
  heatOverlay,
  maneuverOverlay,
  type ManeuverPin,
} from "../../../map/trackOverlays";
import { useViewport } from "../../../map/useViewport";
import { useUnits } from "../../../preferences/usePreferences";
import { useDrawnTrack } from "../useDrawnTrack";
import type { Cursor } from "./cursor";
import { describeMoment } from "./Scrubber";

const AROUND_MANEUVER_MS = 30_000;

interface TripChartProps {
  points: readonly TrackPoint[];
  counted: TimeSpan;
  maneuvers: readonly Maneuver[];
  chosen: Maneuver | null;
  onShowAll(): void;
  cursor: Cursor;
}

function pins(maneuvers: readonly Maneuver[], points: readonly TrackPoint[]): ManeuverPin[] {
  return points.length > 0 ? maneuvers.map(({ t, type }) => ({ ...nearestInTime(points, t)!, type })) : [];
}

export function TripChart({
  points,
  counted,
  maneuvers,
  chosen,
  onShowAll,
  cursor,
}: TripChartProps): ReactElement {
  const colours = useColours();
  const units = useUnits();
  const { runs, trimmedRuns, bounds } = useDrawnTrack(points, counted);
  const { t } = useStore(cursor);
  const boat = t === null ? undefined : nearestInTime(points, t);

  const closeUp = chosen ? during(points, chosen.t - AROUND_MANEUVER_MS, chosen.t + AROUND_MANEUVER_MS) : [];
  const viewport = useViewport(closeUp.length > 0 ? boundsOf(closeUp) : bounds, { resumeOn: chosen });

  const overlays = [
    useMemo(() => fadedOverlay(trimmedRuns, colours), [trimmedRuns, colours]),
    useMemo(() => heatOverlay("track", runs, colours), [runs, colours]),
    useMemo(
      () => maneuverOverlay("maneuvers", pins(maneuvers, points), colours.surface, colours.onSurface),
      [maneuvers, points, colours],
    ),
    useMemo(
      () =>
        maneuverOverlay("chosen", pins(chosen ? [chosen] : [], points), colours.tertiary, colours.onTertiary),
      [chosen, points, colours],
    ),
    boatOverlay(t === chosen?.t ? null : boat, colours),
  ];

  function showAll(): void {
    onShowAll();
    viewport.resume();
  }

  return (
    <Chart
      label="Map of the trip"
      viewport={viewport}
      overlays={overlays}
      heatLegend
      pills={
        bounds ? boat && <Pill label={describeMoment(boat, units)} /> : <Pill label="Drawing the track…" />
      }
      buttons={
        (viewport.dragged || chosen) && (
          <RoundButton floating icon="scan" label="Show the whole trip" onPress={showAll} />
        )
      }
    />
  );
}
