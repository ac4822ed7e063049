import { type MatcherView, XMLParser } from "fast-xml-parser";
import type { Fix } from "../track/fix";
import { KN_PER_MPS } from "../units";
import type { Work } from "../work";
import { GpxError } from "./gpxError";
import { readNumber, readTime } from "./values";
import { sliceXml } from "./xmlSlices";

const KEPT_ELEMENTS = ["gpx", "trk", "trkpt", "name", "time", "speed", "course"];
const TRACK_DEPTH = 2;

export interface GpxTrack {
  name: string;
  fixes: Fix[];
}

export interface GpxContents {
  tracks: GpxTrack[];
  /** Track points with no readable time or position. */
  skipped: number;
  /** What was wrong with the first of them. */
  firstFault: string | null;
}

/** Collects track points as the parser meets them, so that no tree is ever built. */
class TrackCollector implements GpxContents {
  readonly tracks: GpxTrack[] = [];
  skipped = 0;
  firstFault: string | null = null;
  isGpx = false;
  private track: GpxTrack | null = null;
  private fix: Fix | null = null;
  private fixDepth = 0;
  private timeText = "";

  open(name: string, depth: number, attributes: Record<string, string> | undefined): void {
    if (depth <= this.fixDepth) this.closePoint();
    if (depth <= TRACK_DEPTH) {
      this.isGpx ||= name === "gpx" && depth === 1;
      this.track = name === "trk" ? { name: "", fixes: [] } : null;
      if (this.track) this.tracks.push(this.track);
    } else if (name === "trkpt" && this.track) {
      const lat = readNumber(attributes?.lat);
      const lon = readNumber(attributes?.lon);
      this.fix = { t: NaN, lat, lon, speedKn: null, cogDeg: null, accuracyM: null };
      this.fixDepth = depth;
      this.timeText = "";
    }
  }

  text(name: string, depth: number, text: string): void {
    const { fix, track } = this;
    if (!fix) {
      if (track && name === "name" && depth === TRACK_DEPTH + 1) track.name += text;
    } else if (name === "time") {
      if (depth === this.fixDepth + 1) this.timeText += text;
    } else if (name === "speed") {
      fix.speedKn ??= orNull(readNumber(text) * KN_PER_MPS);
    } else if (name === "course") {
      fix.cogDeg ??= orNull(readNumber(text));
    }
  }

  closePoint(): void {
    const { fix, timeText } = this;
    if (!fix) return;
    this.fix = null;
    fix.t = readTime(timeText);
    const placed = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
    if (placed && !Number.isNaN(fix.t)) {
      this.track!.fixes.push(fix);
      return;
    }
    this.skipped++;
    this.firstFault ??= placed
      ? timeFault(timeText.trim())
      : "A track point has no valid latitude and longitude.";
  }
}

function timeFault(text: string): string {
  if (!text) return "Its track points have no times.";
  return `The time “${text.slice(0, 40)}” is not written like 2027-07-14T18:05:00Z.`;
}

function orNull(value: number): number | null {
  return value >= 0 && value < Infinity ? value : null;
}

export function* readTracks(text: string): Work<GpxContents> {
  if (!/^\s*</.test(text)) throw new GpxError(text.trim() ? "The file is not XML." : "The file is empty.");

  const collector = new TrackCollector();
  let reopening = 0;
  const parser = new XMLParser({
    preserveOrder: true,
    jPath: false,
    ignoreAttributes: false,
    attributeNamePrefix: "",
    parseTagValue: false,
    trimValues: false,
    processEntities: { allowedTags: ["name"] },
    // Without it, numeric references such as &#246; stay as they are.
    htmlEntities: true,
    attributeValueProcessor: () => null,
    updateTag(name, path, attributes) {
      if (reopening > 0) reopening--;
      else collector.open(name, (path as MatcherView).getDepth(), attributes);
      return false;
    },
    tagValueProcessor(name, value, path) {
      collector.text(name, (path as MatcherView).getDepth(), value);
      return "";
    },
  });

  for (const { xml, reopened, progress } of sliceXml(text, KEPT_ELEMENTS)) {
    reopening = reopened;
    try {
      parser.parse(xml);
    } catch {
      throw new GpxError("Its XML is broken.");
    }
    yield progress;
  }
  collector.closePoint();
  if (!collector.isGpx) throw new GpxError("The file is XML, but not GPX.");
  return collector;
}
