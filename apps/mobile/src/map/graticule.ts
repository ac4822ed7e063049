import type { Position } from "geojson";
import type { Colours } from "../design-system/colours";
import type { Camera } from "./camera";
import { collection, linesThrough, type Overlay } from "./scene";

/** In minutes of arc, as on a paper chart. */
const SPACINGS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 1800];
const NARROWEST_PT = 70;
const LINES_EACH_WAY = 24;
const CELLS_PER_SHEET = 8;

/** The lines around a camera. It stays the same while the camera moves within a few cells. */
export function graticuleAround({ lat, lon, zoom }: Camera): [lat: number, lon: number, spacingDeg: number] {
  const narrowest = (NARROWEST_PT * 360 * 60) / (512 * 2 ** zoom);
  const spacingDeg = (SPACINGS.find((spacing) => spacing >= narrowest) ?? SPACINGS.at(-1)!) / 60;
  const snap = (deg: number): number =>
    Math.round(deg / spacingDeg / CELLS_PER_SHEET) * spacingDeg * CELLS_PER_SHEET;
  return [snap(lat), snap(lon), spacingDeg];
}

export function graticuleOverlay(lat: number, lon: number, spacingDeg: number, colours: Colours): Overlay {
  const reachDeg = Math.min(LINES_EACH_WAY * spacingDeg, 180);
  const south = Math.max(lat - reachDeg, -85);
  const north = Math.min(lat + reachDeg, 85);
  const lines: Position[][] = [];
  for (let line = -LINES_EACH_WAY; line <= LINES_EACH_WAY; line++) {
    const offDeg = line * spacingDeg;
    if (Math.abs(offDeg) <= reachDeg) lines.push([south, north].map((end) => [lon + offDeg, end]));
    if (Math.abs(lat + offDeg) <= 85)
      lines.push([-reachDeg, reachDeg].map((end) => [lon + end, lat + offDeg]));
  }
  return {
    id: "graticule",
    data: collection([linesThrough(lines)]),
    layers: [{ type: "line", paint: { "line-color": colours.graticule } }],
  };
}
