import type { Fix } from "@tackwake/sailing";

export function trkpts(fixes: Fix[], extra: (fix: Fix) => string = () => "") {
  return fixes
    .map(
      (fix) =>
        `<trkpt lat="${fix.lat.toFixed(8)}" lon="${fix.lon.toFixed(8)}"><time>${new Date(fix.t).toISOString()}</time>${extra(fix)}</trkpt>`,
    )
    .join("\n");
}

export function trk(fixes: Fix[], name = "", extra?: (fix: Fix) => string) {
  return `<trk><name>${name}</name><trkseg>\n${trkpts(fixes, extra)}\n</trkseg></trk>`;
}

export function gpx(...content: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${content.join("\n")}\n</gpx>\n`;
}

export function pickedFile(text: string, name = "track.gpx") {
  const bytes = Buffer.from(text);
  return { name, sizeBytes: bytes.length, read: async () => bytes };
}
