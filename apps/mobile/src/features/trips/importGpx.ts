import { type Fix, stage, type Work } from "@tackwake/sailing";
import { checkGpxSize, type GpxTrip, readGpx } from "@tackwake/sailing/gpx";
import type { PickedFile } from "../../platform/files/fileService";
import { pace, report, type Watching } from "../../platform/pace";
import type { Services } from "../../platform/services";
import { findTrip, insertTripIfMissing } from "../../storage/trips";
import { maneuvers, trackPoints } from "../../storage/tripSeries";
import type { TripRepository } from "./tripRepository";
import { analyseTrack, type TrackAnalysis, UNCORRECTED } from "./tripAnalysis";
import { LONGEST_TRIP_NAME, shortened } from "./tripName";

/** Where the progress bar stands after reading, and after analysing. */
const READ = 0.5;
const ANALYSED = 0.6;

export interface Imported {
  /** Every trip in the file, whether new or imported before. */
  tripIds: string[];
  added: number;
  skippedPoints: number;
}

function* readAndAnalyse(bytes: Uint8Array): Work<{ trips: (GpxTrip & TrackAnalysis)[]; skipped: number }> {
  const file = yield* stage(0, READ, readGpx(bytes));
  const share = (ANALYSED - READ) / file.trips.length;
  const trips = [];
  for (const [index, trip] of file.trips.entries()) {
    const from = READ + index * share;
    trips.push({
      ...trip,
      ...(yield* stage(from, from + share, analyseTrack(trip.points, [], UNCORRECTED))),
    });
  }
  return { trips, skipped: file.skipped };
}

/** The same for one track however it is named or saved, and different for two boats in one race. */
function fingerprintOf(fixes: readonly Fix[]): string {
  const landmarks = [fixes[0]!, fixes[fixes.length >> 1]!, fixes.at(-1)!];
  return [
    fixes.length,
    ...landmarks.flatMap(({ t, lat, lon }) => [t, lat.toFixed(5), lon.toFixed(5)]),
  ].join();
}

/** Stores every trip in the file, or nothing. */
export async function importGpx(
  services: Services,
  tripRepository: TripRepository,
  file: PickedFile,
  watching: Watching = {},
): Promise<Imported> {
  checkGpxSize(file.sizeBytes);
  report(watching, 0);
  const { trips, skipped } = await pace(services.device, readAndAnalyse(await file.read()), watching);

  const fixCount = trips.reduce((sum, { fixes }) => sum + fixes.length, 0);
  let storedCount = 0;
  const onStored = (count: number): void => {
    storedCount += count;
    report(watching, ANALYSED + ((1 - ANALYSED) * storedCount) / fixCount);
  };

  return tripRepository.runTransaction(async (sql) => {
    const imported: Imported = { tripIds: [], added: 0, skippedPoints: skipped };
    for (const trip of trips) {
      const fingerprint = fingerprintOf(trip.fixes);
      const earlier = await findTrip(sql, "fingerprint", fingerprint);
      const id = earlier?.id ?? services.newId();
      imported.tripIds.push(id);
      if (earlier) continue;

      const name =
        shortened(trip.name || file.name.replace(/(\.(gpx|xml))+$/i, ""), LONGEST_TRIP_NAME) || null;
      await insertTripIfMissing(sql, {
        id,
        source: "import",
        state: "saved",
        name,
        fingerprint,
        ...trip.figures,
      });
      await maneuvers.add(sql, id, trip.maneuvers);
      await trackPoints.add(sql, id, trip.fixes, onStored);
      imported.added++;
    }
    return imported;
  });
}
