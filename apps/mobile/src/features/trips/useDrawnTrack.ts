import {
  type Bounds,
  boundsOf,
  Heatmap,
  type HeatRun,
  indexFrom,
  stepThrough,
  type TimeSpan,
  type TrackPoint,
  type Work,
} from "@tackwake/sailing";
import { useEffect, useState } from "react";
import { tellFailure } from "../../messages/tell";
import { pace } from "../../platform/pace";
import { useServices } from "../../platform/useServices";
import { countedPoints } from "./tripAnalysis";

interface DrawnTrack {
  runs: HeatRun[];
  trimmedRuns: HeatRun[];
  /** Of the part that counts. Null until it is drawn. */
  bounds: Bounds | null;
}

const UNDRAWN: DrawnTrack = { runs: [], trimmedRuns: [], bounds: null };

function* runsOf(points: readonly TrackPoint[]): Work<HeatRun[]> {
  const heatmap = new Heatmap();
  yield* stepThrough(points, (point) => heatmap.push(point));
  return heatmap.runs;
}

function* draw(points: readonly TrackPoint[], span: TimeSpan): Work<DrawnTrack> {
  if (points.length === 0) return UNDRAWN;
  const counted = countedPoints(points, span);
  const before = yield* runsOf(points.slice(0, indexFrom(points, counted[0]!.t) + 1));
  const after = yield* runsOf(points.slice(indexFrom(points, counted.at(-1)!.t)));
  return { runs: yield* runsOf(counted), trimmedRuns: before.concat(after), bounds: boundsOf(counted) };
}

/** Prepares a track for the map between frames, since a long one takes a phone a second or more. */
export function useDrawnTrack(points: readonly TrackPoint[], { fromT, toT }: TimeSpan): DrawnTrack {
  const { device } = useServices();
  const [drawn, setDrawn] = useState(UNDRAWN);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    pace(device, draw(points, { fromT, toT }), { signal }).then(
      (result) => signal.aborted || setDrawn(result),
      tellFailure,
    );
    return () => controller.abort();
  }, [device, points, fromT, toT]);
  return drawn;
}
