import { type LatLon, lonNear } from "@tackwake/sailing";
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from "geojson";
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl";
import type { Camera } from "./camera";

type Unplaced<Layer> = Layer extends unknown ? Omit<Layer, "id" | "source"> : never;
export type OverlayLayer = Unplaced<
  LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
>;

/** Something drawn on the chart. Keep it the same object while it is unchanged, and it is not sent again. */
export interface Overlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

/** Text on the map. It is drawn as a view, because native symbol text needs a glyph server. */
export interface MapLabel extends LatLon {
  id: string;
  text: string;
  kind: "mark" | "name";
  /** The side of the label that faces its position. */
  anchor: "center" | "left" | "right" | "top";
}

export const LABEL_OFFSETS: Record<MapLabel["anchor"], [x: number, y: number]> = {
  center: [0, 0],
  left: [12, 0],
  right: [-12, 0],
  top: [0, 10],
};

/** What MapLibre Native and maplibre-gl are both given to draw. */
export interface MapCanvasProps {
  ground: StyleSpecification;
  /** Bottom first. A map keeps the same overlays, by id, for its whole life. */
  overlays: readonly Overlay[];
  labels: readonly MapLabel[];
  /** The map moves whenever this changes. Null leaves it where it is. */
  camera: Camera | null;
  onSettle(camera: Camera): void;
  /** The sailor moved the map by hand. */
  onDrag(): void;
  onTap?(place: LatLon): void;
}

/** MapLibre's simplification drops lines shorter than its tolerance, which leaves holes in a heatmap. */
export const SOURCE_TOLERANCE = 0;

export const GLIDE_MS = 300;

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", geometry, properties };
}

export function pointAt({ lat, lon }: LatLon, properties?: GeoJsonProperties): Feature {
  return feature({ type: "Point", coordinates: [lon, lat] }, properties);
}

/** Longitudes continue past ±180, so that a line crosses the date line unbroken. */
export function toCoordinates(points: readonly LatLon[]): Position[] {
  return points.map(({ lat, lon }) => [lonNear(lon, points[0]!.lon), lat]);
}

export function linesThrough(coordinates: Position[][], properties?: GeoJsonProperties): Feature {
  return feature({ type: "MultiLineString", coordinates }, properties);
}

export function collection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function placedLayers({ id, layers }: Overlay): (OverlayLayer & { id: string; source: string })[] {
  return layers.map((layer, index) => ({ ...layer, id: `${id}-${index}`, source: id }));
}
