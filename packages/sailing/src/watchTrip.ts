import type { Fix } from "./track/fix";
import { stepThrough, type Work } from "./work";

export const MAX_WATCH_TRIP_BYTES = 20 * 1024 * 1024;

const HEADER = /^tackwake-trip,(\d+),(.*)$/;
const VERSION_1_FIELDS = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}),\d{1,13}$/;
const FIX_LINE = /^(\d{12,13}),(-?\d{1,9}),(-?\d{1,10}),(\d{0,6}),(\d{0,3}),(\d{0,9})$/;

export class WatchTripError extends Error {
  constructor(readonly reason: "tooLarge" | "newerVersion" | "invalidHeader") {
    super(`The watch trip file cannot be read: ${reason}`);
  }
}

export interface WatchTrip {
  tripId: string;
  /** In time order, with each time once. */
  fixes: Fix[];
}

function parseOptional(field: string | undefined, divisor: number): number | null {
  return field ? Number(field) / divisor : null;
}

/** Reads the format in docs/watch-protocol.md. */
export function* readWatchTrip(text: string): Work<WatchTrip> {
  // Whatever follows the last line feed is a torn line.
  const lines = text.split("\n").slice(0, -1);
  const [, version, headerFields = ""] = HEADER.exec(lines[0] ?? "") ?? [];
  if (Number(version) > 1) throw new WatchTripError("newerVersion");
  const tripId = version === "1" && VERSION_1_FIELDS.exec(headerFields)?.[1];
  if (!tripId) throw new WatchTripError("invalidHeader");

  const fixesByT = new Map<number, Fix>();
  yield* stepThrough(lines, (line) => {
    const fields = FIX_LINE.exec(line);
    const t = Number(fields?.[1]);
    if (!fields || fixesByT.has(t)) return;
    fixesByT.set(t, {
      t,
      lat: Number(fields[2]) / 1e7,
      lon: Number(fields[3]) / 1e7,
      speedKn: parseOptional(fields[4], 10),
      cogDeg: parseOptional(fields[5], 1),
      accuracyM: parseOptional(fields[6], 10),
    });
  });
  return { tripId, fixes: [...fixesByT.values()].sort((a, b) => a.t - b.t) };
}
