import { type CourseGeometry, type LatLon, MARK_ZONE_M } from "@tackwake/sailing";
import { useMemo } from "react";
import type { Colours } from "../../design-system/colours";
import { useColours } from "../../design-system/useColours";
import { metresPerPoint } from "../../map/camera";
import {
  collection,
  linesThrough,
  type MapLabel,
  type Overlay,
  pointAt,
  toCoordinates,
} from "../../map/scene";
import { type CourseDraft, EMPTY_DRAFT, getCentre, getDraftWaypoints, toDraft } from "./courseDraft";

const MAX_ZOOM = 22;

export interface CourseDrawing {
  overlay: Overlay;
  labels: MapLabel[];
}

function createOverlay(
  draft: CourseDraft,
  selected: LatLon | null,
  { tertiary, surface, primary }: Colours,
): Overlay {
  const gates = draft.marks.filter(({ kind }) => kind === "gate").map(({ points }) => points);
  const lines = [draft.start, draft.isStartReused ? [] : draft.finish, ...gates];
  const buoys = draft.marks.filter(({ kind }) => kind !== "gate").map(({ points }) => points[0]!);
  const uniqueBuoys = [...new Map(buoys.map((buoy) => [`${buoy.lat},${buoy.lon}`, buoy])).values()];
  const toPaths = (paths: LatLon[][]): number[][][] =>
    paths.filter(({ length }) => length > 1).map(toCoordinates);
  return {
    id: "course",
    data: collection([
      linesThrough(toPaths([getDraftWaypoints(draft)]), { part: "legs" }),
      linesThrough(toPaths(lines), { part: "line" }),
      ...lines.flat().map((point) => pointAt(point, { part: "end" })),
      ...uniqueBuoys.map((buoy) =>
        pointAt(buoy, { part: "zone", radius: MARK_ZONE_M / metresPerPoint({ ...buoy, zoom: 0 }) }),
      ),
      ...(selected ? [pointAt(selected, { part: "selection" })] : []),
    ]),
    layers: [
      {
        type: "circle",
        filter: ["==", ["get", "part"], "zone"],
        paint: {
          "circle-color": tertiary,
          "circle-opacity": 0.2,
          // Doubling with each zoom level keeps the radius constant on the ground.
          "circle-radius": [
            "interpolate",
            ["exponential", 2],
            ["zoom"],
            0,
            ["get", "radius"],
            MAX_ZOOM,
            ["*", ["get", "radius"], 2 ** MAX_ZOOM],
          ],
        },
      },
      {
        type: "line",
        filter: ["==", ["get", "part"], "legs"],
        paint: { "line-color": tertiary, "line-width": 1.5, "line-dasharray": [2, 3] },
      },
      {
        type: "line",
        filter: ["==", ["get", "part"], "line"],
        paint: { "line-color": tertiary, "line-width": 3 },
      },
      {
        type: "circle",
        filter: ["==", ["get", "part"], "end"],
        paint: {
          "circle-color": tertiary,
          "circle-radius": 6,
          "circle-stroke-color": surface,
          "circle-stroke-width": 1.5,
        },
      },
      {
        type: "circle",
        filter: ["==", ["get", "part"], "selection"],
        paint: {
          "circle-opacity": 0,
          "circle-radius": 20,
          "circle-stroke-color": primary,
          "circle-stroke-width": 3,
        },
      },
    ],
  };
}

function createLabels({ start, finish, marks, isStartReused }: CourseDraft): MapLabel[] {
  const labelsByPosition = new Map<string, MapLabel>();
  marks.forEach(({ points }, index) => {
    const centre = getCentre(points);
    const id = `${centre.lat},${centre.lon}`;
    const earlierText = labelsByPosition.get(id)?.text;
    const text = earlierText ? `${earlierText}·${index + 1}` : String(index + 1);
    labelsByPosition.set(id, { id, ...centre, text, kind: "mark", anchor: "center" });
  });
  const namedLines = isStartReused ? { "Start · Finish": start } : { Start: start, Finish: finish };
  const lineLabels = Object.entries(namedLines)
    .filter(([, points]) => points.length === 2)
    .map(([text, points]): MapLabel => ({
      id: text,
      ...getCentre(points),
      text,
      kind: "name",
      anchor: "top",
    }));
  return [...lineLabels, ...labelsByPosition.values()];
}

export function drawDraft(draft: CourseDraft, selected: LatLon | null, colours: Colours): CourseDrawing {
  return { overlay: createOverlay(draft, selected, colours), labels: createLabels(draft) };
}

export function useCourseDrawing(course: CourseGeometry | null): CourseDrawing {
  const colours = useColours();
  return useMemo(() => drawDraft(course ? toDraft(course) : EMPTY_DRAFT, null, colours), [course, colours]);
}
