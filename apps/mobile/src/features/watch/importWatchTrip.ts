import { buildTrack, MAX_WATCH_TRIP_BYTES, readWatchTrip, WatchTripError } from "@tackwake/sailing";
import { messages } from "../../messages/catalogue";
import { pace } from "../../platform/pace";
import type { InboxFile } from "../../platform/watch/watchLink";
import { findTrip, insertTripIfMissing, updateTrip } from "../../storage/trips";
import { trackPoints } from "../../storage/tripSeries";
import { findImportedByteCount, saveImportedByteCount } from "../../storage/watchTrips";
import type { FeatureContext } from "../featureContext";
import { analyseTrack, storeAnalysis, UNCORRECTED } from "../trips/tripAnalysis";
import { retained } from "../trips/retention";

/** Stores the trip in `file` unless it was imported before. Resolves with its id once it is safe to acknowledge. */
export async function importWatchTrip(context: FeatureContext, file: InboxFile): Promise<string> {
  const { services, database, tripRepository, queries, notices } = context;
  if (file.sizeBytes > MAX_WATCH_TRIP_BYTES) throw new WatchTripError("tooLarge");
  const { tripId, fixes } = await pace(services.device, readWatchTrip(await file.readText()));

  await tripRepository.enqueue(async () => {
    const importedByteCount = await database.read((sql) => findImportedByteCount(sql, tripId));
    const existing = await database.read((sql) => findTrip(sql, "id", tripId));
    // A longer file completes a trip that arrived cut off. Nothing revives a deleted one.
    if (importedByteCount !== null && (!existing || file.sizeBytes <= importedByteCount)) return;
    const points = await pace(services.device, buildTrack(fixes));
    if (points.length === 0) return;

    const samples = await tripRepository.listWindSamples(tripId);
    const analysis = await pace(services.device, analyseTrack(points, samples, existing ?? UNCORRECTED));
    const { startedAt, endedAt } = analysis.figures;
    await tripRepository.runTransaction(async (sql) => {
      await insertTripIfMissing(sql, {
        id: tripId,
        source: "watch",
        state: "saved",
        startedAt,
        endedAt,
        isRetentionPending: 1,
      });
      await trackPoints.replace(sql, tripId, fixes);
      await storeAnalysis(sql, tripId, analysis);
      await updateTrip(sql, tripId, retained(existing?.retention ?? "permanent", endedAt));
      await saveImportedByteCount(sql, tripId, file.sizeBytes);
    });
    await queries.invalidateQueries(tripRepository.getTrackQuery(tripId));
    notices.setState({ message: messages.watchTripReceived });
    // Offline, the wind is fetched when the trip is opened.
    tripRepository.backfillWind(tripId).catch(() => undefined);
  });
  return tripId;
}
