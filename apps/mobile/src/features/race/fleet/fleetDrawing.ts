import type { RaceEntry } from "@tackwake/contracts";
import { during, MINUTE_MS, offsetBetween, SECOND_MS } from "@tackwake/sailing";
import { type Colours, FLEET_COLOURS } from "../../../design-system/colours";
import type { Size } from "../../../design-system/useSize";
import { ago } from "../../../format/times";
import { type Camera, metresPerPoint } from "../../../map/camera";
import {
  collection,
  linesThrough,
  type MapLabel,
  type Overlay,
  pointAt,
  toCoordinates,
} from "../../../map/scene";
import { type BoatPose, type FleetTracks, isSilent } from "./boatPose";
import { TRAIL_DURATION_MS } from "./liveFleet";

/** Each label is a native view, and more would not be readable anyway. */
const MAX_LABEL_COUNT = 12;
const LABEL_HEIGHT_PT = 20;
const LABEL_GAP_PT = 12;
const CHARACTER_WIDTH_PT = 8;

export interface FleetBoat extends BoatPose {
  entry: RaceEntry;
  isOwn: boolean;
}

export function getBoatColour({ trackId }: RaceEntry, isOwn: boolean, colours: Colours): string {
  return isOwn ? colours.primary : FLEET_COLOURS[trackId % FLEET_COLOURS.length]!;
}

export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? `${Math.floor(ageMs / (10 * SECOND_MS)) * 10} s ago` : ago(ageMs);
}

export function createFleetOverlay(boats: readonly FleetBoat[], colours: Colours): Overlay {
  const features = boats.map((boat) =>
    pointAt(boat, {
      cogDeg: boat.cogDeg,
      colour: getBoatColour(boat.entry, boat.isOwn, colours),
      opacity: isSilent(boat) ? 0.4 : 1,
      size: boat.isOwn ? 0.75 : 0.5,
    }),
  );
  return {
    id: "fleet",
    data: collection(features),
    layers: [
      {
        type: "symbol",
        layout: {
          "icon-image": "boat",
          // Zoomed out, smaller hulls keep a crowd at a mark apart.
          "icon-size": [
            "interpolate",
            ["linear"],
            ["zoom"],
            12,
            ["*", ["get", "size"], 0.7],
            15,
            ["get", "size"],
          ],
          "icon-rotate": ["get", "cogDeg"],
          "icon-allow-overlap": true,
          "icon-ignore-placement": true,
          "symbol-sort-key": ["get", "size"],
        },
        paint: {
          "icon-color": ["get", "colour"],
          "icon-opacity": ["get", "opacity"],
          "icon-halo-color": colours.surface,
          "icon-halo-width": 1.2,
        },
      },
    ],
  };
}

export function createTrailOverlay(
  entries: readonly RaceEntry[],
  ownUserId: string | undefined,
  tracks: FleetTracks,
  t: number,
  colours: Colours,
): Overlay {
  const features = entries.flatMap((entry) => {
    const trail = during(tracks.get(entry.trackId) ?? [], t - TRAIL_DURATION_MS, t);
    const colour = getBoatColour(entry, entry.userId === ownUserId, colours);
    return trail.length > 1 ? linesThrough([toCoordinates(trail)], { colour }) : [];
  });
  return {
    id: "trails",
    data: collection(features),
    layers: [
      {
        type: "line",
        layout: { "line-cap": "round", "line-join": "round" },
        paint: { "line-color": ["get", "colour"], "line-width": 2, "line-opacity": 0.55 },
      },
    ],
  };
}

/** Names the visible boats in the order given, skipping each label that would overlap an earlier one. */
export function placeBoatLabels(
  boats: readonly FleetBoat[],
  camera: Camera,
  { width, height }: Size,
): MapLabel[] {
  const scale = metresPerPoint(camera);
  const boxes: { left: number; right: number; y: number }[] = [];
  const labels: MapLabel[] = [];
  for (const boat of boats) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const { eastM, northM } = offsetBetween(camera, boat);
    const [x, y] = [eastM / scale, northM / scale];
    if (Math.abs(x) > width / 2 || Math.abs(y) > height / 2) continue;

    const name = boat.isOwn ? "You" : boat.entry.displayName;
    const text = isSilent(boat) ? `${name} · ${formatAge(boat.ageMs)}` : name;
    const extentPt = LABEL_GAP_PT + (text.length + 1) * CHARACTER_WIDTH_PT;
    const fitsOnRight = x + extentPt <= width / 2;
    const box = fitsOnRight ? { left: x, right: x + extentPt, y } : { left: x - extentPt, right: x, y };
    if (
      boxes.some(
        (other) =>
          other.left < box.right && box.left < other.right && Math.abs(other.y - y) < LABEL_HEIGHT_PT,
      )
    )
      continue;
    boxes.push(box);
    labels.push({
      id: `boat-${boat.entry.trackId}`,
      lat: boat.lat,
      lon: boat.lon,
      text,
      kind: "name",
      anchor: fitsOnRight ? "left" : "right",
    });
  }
  return labels;
}
