import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import sniffEncoding from "html-encoding-sniffer";
import type { Fix, TrackPoint } from "../track/fix";
import { buildTrack } from "../track/track";
import { HOUR_MS } from "../units";
import { stage, type Work } from "../work";
import { checkGpxSize, GpxError } from "./gpxError";
import { type GpxContents, type GpxTrack, readTracks } from "./readTracks";
import { forgetContradictedMotion } from "./statedMotion";

const JOINED_WITHIN_MS = HOUR_MS;

export interface GpxTrip extends GpxTrack {
  points: TrackPoint[];
}

export interface GpxFile {
  /** One or more, oldest first. */
  trips: GpxTrip[];
  /** Track points with no readable time or position. */
  skipped: number;
}

/** Throws a GpxError that names the cause when the file holds no trip. */
export function* readGpx(bytes: Uint8Array): Work<GpxFile> {
  checkGpxSize(bytes.length);
  const contents = yield* stage(0, 0.85, readTracks(decode(bytes)));

  const tracks = joinConsecutive(contents.tracks);
  const trips: GpxTrip[] = [];
  const share = 0.15 / tracks.length;
  for (const [index, { name, fixes }] of tracks.entries()) {
    forgetContradictedMotion(fixes);
    const points = yield* stage(0.85 + index * share, 0.85 + (index + 1) * share, buildTrack(fixes));
    if (points.length > 0) trips.push({ name, fixes, points });
  }
  if (trips.length === 0) throw new GpxError(whyNoTrip(contents));
  return { trips, skipped: contents.skipped };
}

function decode(bytes: Uint8Array): string {
  const encoding = sniffEncoding(bytes, { xml: true });
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw new GpxError(`Its encoding, ${encoding}, cannot be read. Save it as UTF-8.`);
  }
}

function inTimeOrder(fixes: Fix[]): Fix[] {
  const isLater = (fix: Fix, index: number): boolean => index === 0 || fix.t > fixes[index - 1]!.t;
  return fixes.every(isLater) ? fixes : fixes.sort((a, b) => a.t - b.t).filter(isLater);
}

/** Plotters start a new track whenever they lose the signal. Tracks that overlap are different boats. */
function joinConsecutive(tracks: GpxTrack[]): GpxTrack[] {
  const sorted = tracks
    .filter(({ fixes }) => fixes.length > 0)
    .map(({ name, fixes }) => ({ name: name.replace(/\s+/g, " ").trim(), fixes: inTimeOrder(fixes) }))
    .sort((a, b) => a.fixes[0]!.t - b.fixes[0]!.t);

  const joined: GpxTrack[] = [];
  for (const track of sorted) {
    const earlier = joined.at(-1);
    const endT = earlier?.fixes.at(-1)!.t ?? -Infinity;
    const pauseMs = track.fixes[0]!.t - endT;
    if (earlier && pauseMs >= 0 && pauseMs <= JOINED_WITHIN_MS) {
      earlier.name ||= track.name;
      for (const fix of track.fixes) if (fix.t > endT) earlier.fixes.push(fix);
    } else {
      joined.push(track);
    }
  }
  return joined;
}

function whyNoTrip({ tracks, firstFault }: GpxContents): string {
  if (firstFault) return firstFault;
  const count = tracks.reduce((sum, { fixes }) => sum + fixes.length, 0);
  if (count === 0) return "It holds no recorded track. Routes and waypoints cannot be imported.";
  if (count === 1) return "It has only one track point.";
  return "Its track points all share one time, or lie too far apart to have been sailed.";
}
