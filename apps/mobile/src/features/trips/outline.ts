import { boundsOf, Heatmap, RAD_PER_DEG, SPEED_BANDS_KN, type TrackPoint } from "@tackwake/sailing";

export const OUTLINE_SIZE = 100;
const OUTLINE_POINTS = 160;
const BAND_SEPARATOR = "|";

/** A small picture of a track, stored with its trip: one SVG path for each speed band. */
export function outlineOf(points: readonly TrackPoint[]): string {
  const stride = Math.ceil(points.length / OUTLINE_POINTS);
  const few = points.filter((_, index) => index % stride === 0 || index === points.length - 1);
  const heatmap = new Heatmap();
  few.forEach((point) => heatmap.push(point));

  const { west, south, east, north } = boundsOf(few);
  const squeeze = Math.cos(((south + north) / 2) * RAD_PER_DEG);
  const scale = OUTLINE_SIZE / (Math.max((east - west) * squeeze, north - south) || 1);
  const place = ([lon, lat]: [number, number]): string => {
    const x = OUTLINE_SIZE / 2 + (lon - (west + east) / 2) * squeeze * scale;
    const y = OUTLINE_SIZE / 2 - (lat - (south + north) / 2) * scale;
    return `${Math.round(x)} ${Math.round(y)}`;
  };

  const paths = SPEED_BANDS_KN.map(() => "");
  for (const { band, line } of heatmap.runs) paths[band] += `M${line.map(place).join("L")}`;
  return paths.join(BAND_SEPARATOR);
}

export function pathsByBand(outline: string): string[] {
  return outline.split(BAND_SEPARATOR);
}
