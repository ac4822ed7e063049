import { type Bounds, boundsOf, type TrackPoint } from "@tackwake/sailing";
import { type ReactElement, useMemo } from "react";
import { RoundButton } from "../../../design-system/Button";
import { COMPARISON_COLOURS } from "../../../design-system/colours";
import { Pill } from "../../../design-system/Pill";
import { Chart } from "../../../map/Chart";
import { collection, linesThrough, type Overlay } from "../../../map/scene";
import { useViewport } from "../../../map/useViewport";
import type { Trip } from "../../../storage/trips";
import { countedSpan } from "../tripAnalysis";
import { useDrawnTrack } from "../useDrawnTrack";
import { useTrack } from "../useTripRepository";

const NO_POINTS: TrackPoint[] = [];
/** The first line is wider, so that the two also differ without colour. */
export const COMPARISON_LINE_WIDTHS = [5, 2.5] as const;

function useTrackOverlay(trip: Trip, index: 0 | 1): { overlay: Overlay; bounds: Bounds | null } {
  const { data: points = NO_POINTS } = useTrack(trip.id);
  const { runs, bounds } = useDrawnTrack(points, countedSpan(trip));
  const overlay = useMemo(
    (): Overlay => ({
      id: `trip-${index}`,
      data: collection(runs.length > 0 ? [linesThrough(runs.map(({ line }) => line))] : []),
      layers: [
        {
          type: "line",
          layout: { "line-cap": "round", "line-join": "round" },
          paint: { "line-color": COMPARISON_COLOURS[index], "line-width": COMPARISON_LINE_WIDTHS[index] },
        },
      ],
    }),
    [runs, index],
  );
  return { overlay, bounds };
}

export function ComparisonChart({ first, second }: { first: Trip; second: Trip }): ReactElement {
  const tracks = [useTrackOverlay(first, 0), useTrackOverlay(second, 1)];
  const corners = tracks.flatMap(({ bounds }) =>
    bounds
      ? [
          { lat: bounds.south, lon: bounds.west },
          { lat: bounds.north, lon: bounds.east },
        ]
      : [],
  );
  const viewport = useViewport(corners.length > 0 ? boundsOf(corners) : null);
  return (
    <Chart
      label="Map of both trips"
      viewport={viewport}
      overlays={tracks.map(({ overlay }) => overlay)}
      pills={tracks.some(({ bounds }) => !bounds) && <Pill label="Drawing the tracks…" />}
      buttons={
        viewport.dragged && (
          <RoundButton floating icon="scan" label="Show both trips" onPress={viewport.resume} />
        )
      }
    />
  );
}
