import type { TrackPoint } from "../track/fix";
import { KN_PER_MPS } from "../units";
import { stepThrough, type Work } from "../work";
import { LARGEST_GPX_BYTES } from "./gpxError";

/** The longest that a point with speed and course can get. */
const FULL_POINT_BYTES = 250;
/** Controls and broken surrogates, which XML forbids even as references. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** GPX 1.1, with speed and course in Garmin's extension, and a new segment after each gap. */
export function* writeGpx(name: string, points: readonly TrackPoint[]): Work<string> {
  // A very long trip goes without speed and course, so that its file can still be imported.
  const withMotion = points.length * FULL_POINT_BYTES < LARGEST_GPX_BYTES;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Tackwake" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">',
    `<trk><name>${asXmlText(name)}</name><type>sailing</type><trkseg>`,
  ];
  yield* stepThrough(points, (point) => {
    if (point.afterGap && point !== points[0]) lines.push("</trkseg><trkseg>");
    const time = new Date(point.t).toISOString();
    const motion = withMotion ? motionOf(point) : "";
    lines.push(
      `<trkpt lat="${point.lat.toFixed(7)}" lon="${point.lon.toFixed(7)}"><time>${time}</time>${motion}</trkpt>`,
    );
  });
  lines.push("</trkseg></trk>", "</gpx>", "");
  return lines.join("\n");
}

function motionOf({ speedKn, cogDeg }: TrackPoint): string {
  const speed = `<gpxtpx:speed>${(speedKn / KN_PER_MPS).toFixed(3)}</gpxtpx:speed>`;
  const course = `<gpxtpx:course>${cogDeg.toFixed(1)}</gpxtpx:course>`;
  return `<extensions><gpxtpx:TrackPointExtension>${speed}${course}</gpxtpx:TrackPointExtension></extensions>`;
}

function asXmlText(text: string): string {
  return text.replace(NOT_XML, "").replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}
