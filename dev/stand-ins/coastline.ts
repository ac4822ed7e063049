import type { TileService } from "@tackwake/mobile/src/platform/tiles/tileService";
import type { MultiPolygon, Position } from "geojson";
import { offHome } from "../simulator/routes";

type Corner = [eastM: number, northM: number];

// prettier-ignore
const SHORES: Corner[][] = [
  [[-260, 60], [-330, 260], [-520, 380], [-470, 640], [-380, 860], [-520, 1250], [-1100, 1700], [-2600, 1900],
    [-4200, 400], [-3400, -2600], [300, -3000], [2200, -1500], [1300, -620], [700, -520], [330, -420], [90, -520],
    [-60, -330], [-190, -250], [-380, -330], [-420, -170], [-250, -90]],
  [[900, 950], [1010, 1120], [1230, 1130], [1330, 940], [1180, 860], [1060, 760]],
  [[930, 180], [990, 260], [1080, 210], [1020, 120]],
];

/** Cuts each corner, which turns a few straight lines into a shore. */
function weathered(corners: Corner[]): Corner[] {
  return corners.flatMap(([east, north], index) => {
    const [nextEast, nextNorth] = corners[(index + 1) % corners.length]!;
    return [0.25, 0.75].map((share): Corner => [
      east + (nextEast - east) * share,
      north + (nextNorth - north) * share,
    ]);
  });
}

function ring(corners: Corner[]): Position[] {
  const places = weathered(weathered(weathered(corners))).map((corner) => offHome(...corner));
  return [...places, places[0]!].map(({ lon, lat }) => [lon, lat]);
}

const LAND: MultiPolygon = { type: "MultiPolygon", coordinates: SHORES.map((shore) => [ring(shore)]) };

/** An invented bay in place of Google's tiles. */
export const coastline: TileService = {
  basemap: async (dark) => ({
    provider: "Invented coast",
    expiresAt: Infinity,
    copyright: async () => "",
    sources: { land: { type: "geojson", data: LAND } },
    layers: [
      { id: "land", type: "fill", source: "land", paint: { "fill-color": dark ? "#26353A" : "#F3ECD6" } },
      { id: "shore", type: "line", source: "land", paint: { "line-color": dark ? "#46595E" : "#BDB28E" } },
    ],
  }),
};
