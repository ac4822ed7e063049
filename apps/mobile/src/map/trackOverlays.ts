import type { HeatRun, LatLon, ManeuverType } from "@tackwake/sailing";
import { type Colours, HEAT_COLOURS } from "../design-system/colours";
import { collection, linesThrough, type Overlay, pointAt } from "./scene";

const ROUNDED = { "line-cap": "round", "line-join": "round" } as const;

export function heatOverlay(id: string, runs: readonly HeatRun[], colours: Colours): Overlay {
  // Thousands of small features are slow to draw, so there is one for each colour.
  const features = [false, true].flatMap((gap) =>
    HEAT_COLOURS.flatMap((colour, band) => {
      const lines = runs.filter((run) => run.band === band && run.gap === gap).map(({ line }) => line);
      return lines.length > 0 ? linesThrough(lines, { colour, gap }) : [];
    }),
  );
  return {
    id,
    data: collection(features),
    layers: [
      {
        type: "line",
        filter: ["==", ["get", "gap"], false],
        layout: { "line-join": "round" },
        paint: { "line-color": colours.surface, "line-width": 7 },
      },
      {
        type: "line",
        filter: ["==", ["get", "gap"], false],
        layout: ROUNDED,
        paint: { "line-color": ["get", "colour"], "line-width": 4 },
      },
      {
        type: "line",
        filter: ["==", ["get", "gap"], true],
        paint: { "line-color": ["get", "colour"], "line-width": 2.5, "line-dasharray": [2, 2] },
      },
    ],
  };
}

/** Track that does not count, such as what is trimmed off. */
export function fadedOverlay(runs: readonly HeatRun[], colours: Colours): Overlay {
  return {
    id: "faded",
    data: collection(runs.length > 0 ? [linesThrough(runs.map(({ line }) => line))] : []),
    layers: [{ type: "line", layout: ROUNDED, paint: { "line-color": colours.outline, "line-width": 2 } }],
  };
}

export function boatOverlay(
  boat: (LatLon & { cogDeg: number | null }) | null | undefined,
  colours: Colours,
): Overlay {
  return {
    id: "boat",
    data: collection(boat ? [pointAt(boat, { cogDeg: boat.cogDeg ?? 0 })] : []),
    layers: [
      {
        type: "symbol",
        layout: {
          "icon-image": "boat",
          "icon-size": 0.7,
          "icon-rotate": ["get", "cogDeg"],
          "icon-allow-overlap": true,
          "icon-ignore-placement": true,
        },
        paint: { "icon-color": colours.primary, "icon-halo-color": colours.surface, "icon-halo-width": 2 },
      },
    ],
  };
}

export interface ManeuverPin extends LatLon {
  type: ManeuverType;
}

export function maneuverOverlay(
  id: string,
  pins: readonly ManeuverPin[],
  fill: string,
  ink: string,
): Overlay {
  return {
    id,
    data: collection(pins.map((pin) => pointAt(pin, { type: pin.type }))),
    layers: [
      {
        // The halo draws the rim and fills the letter. Roundels that would pile up give way until zoomed in.
        type: "symbol",
        layout: { "icon-image": ["get", "type"], "icon-size": 0.5, "icon-padding": 0 },
        paint: { "icon-color": fill, "icon-halo-color": ink, "icon-halo-width": 1.5 },
      },
    ],
  };
}
