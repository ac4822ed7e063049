import { writeGpx } from "@tackwake/sailing/gpx";
import { isoDay } from "../../format/times";
import { pace, type Watching } from "../../platform/pace";
import type { Services } from "../../platform/services";
import type { Trip } from "../../storage/trips";
import type { TripRepository } from "./tripRepository";
import { countedPoints, countedSpan } from "./tripAnalysis";
import { shortened, tripName } from "./tripName";

const LONGEST_FILE_TITLE = 50;

/** Letters and digits only, so that no name can reach outside its folder or upset a file system. */
export function fileNameFor(trip: Trip, extension: string): string {
  const title = shortened((trip.name ?? "").replace(/[^\p{L}\p{M}\p{N}]+/gu, " "), LONGEST_FILE_TITLE);
  return `${isoDay(countedSpan(trip).fromT)}-${title.replaceAll(" ", "-") || "Tackwake"}.${extension}`;
}

export async function exportGpx(
  services: Services,
  tripRepository: TripRepository,
  trip: Trip,
  watching: Watching = {},
): Promise<void> {
  const points = countedPoints(await tripRepository.getTrack(trip.id), countedSpan(trip));
  const content = await pace(
    services.device,
    writeGpx(tripName(trip, services.clock.now()), points),
    watching,
  );
  const name = fileNameFor(trip, "gpx");
  await services.files.share({ name, mimeType: "application/gpx+xml", uti: "com.topografix.gpx", content });
}
