import {
  ANALYSER_VERSION,
  buildTrack,
  type Maneuver,
  MINUTE_MS,
  type TrackPoint,
  type WindSample,
} from "@tackwake/sailing";
import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import { messages } from "../../messages/catalogue";
import { UserFacingError } from "../../messages/errors";
import { pace } from "../../platform/pace";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";
import type { Sql } from "../../platform/sqlite/sql";
import type { Database } from "../../storage/database";
import { readFixes } from "../../storage/fixes";
import { clearRecording } from "../../storage/recording";
import {
  listTripCourses,
  saveTripCourse,
  type TripCourse,
  type TripCourseLink,
} from "../../storage/tripCourses";
import {
  deleteTrip,
  expireTrips,
  findTrip,
  listTrips,
  type Retention,
  type Trip,
  tripsAnalysedBefore,
  updateTrip,
} from "../../storage/trips";
import { maneuvers, windSamples } from "../../storage/tripSeries";
import type { UploadQueue } from "../../sync/uploadQueue";
import { fetchMissingWind } from "./pastWind";
import { retained } from "./retention";
import { analyseTrack, type Corrections, storeAnalysis, type TrackAnalysis } from "./tripAnalysis";

/** Queries under this key are refetched after every change to a trip. */
export const TRIPS_KEY = "trips";

export interface TripDetails {
  trip: Trip;
  maneuvers: Maneuver[];
  courses: TripCourse[];
}

/** The saved trips, and every change to them. */
export class TripRepository {
  /** Serialises changes. Each reads, analyses and then writes, so concurrent ones would overwrite each other. */
  readonly enqueue = createQueue();

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private readonly queries: QueryClient,
    private readonly uploads: UploadQueue,
  ) {}

  listTrips(after: Trip | null, limit: number): Promise<Trip[]> {
    return this.database.read((sql) => listTrips(sql, after, limit));
  }

  findTripDetails(id: string): Promise<TripDetails | null> {
    return this.database.read(async (sql) => {
      const trip = await findTrip(sql, "id", id);
      return (
        trip && { trip, maneuvers: await maneuvers.read(sql, id), courses: await listTripCourses(sql, id) }
      );
    });
  }

  /** The whole track, whatever the trim. A saved track does not change, so the query never goes stale. */
  getTrackQuery(id: string): FetchQueryOptions<TrackPoint[]> {
    return {
      queryKey: ["track", id],
      queryFn: () => this.readTrack(id),
      staleTime: Infinity,
      gcTime: MINUTE_MS,
    };
  }

  getTrack(id: string): Promise<TrackPoint[]> {
    return this.queries.fetchQuery(this.getTrackQuery(id));
  }

  listWindSamples(id: string): Promise<WindSample[]> {
    return this.database.read((sql) => windSamples.read(sql, id));
  }

  /** Resolves with false if there is no track to save. */
  saveRecording(id: string, retention: Retention): Promise<boolean> {
    return this.changeTrip(id, async (trip) => {
      const points = await this.readTrack(id);
      if (points.length === 0) return false;
      const analysis = await this.analyseTrip(trip, points);
      await this.queueSync(id);
      await this.runTransaction(async (sql) => {
        await storeAnalysis(sql, id, analysis);
        await updateTrip(sql, id, { state: "saved", ...retained(retention, analysis.figures.endedAt) });
        await clearRecording(sql);
      });
      return true;
    });
  }

  renameTrip(id: string, name: string): Promise<void> {
    return this.changeTrip(id, () =>
      this.runTransaction((sql) => updateTrip(sql, id, { name: name.trim() || null })),
    );
  }

  setRetention(id: string, retention: Retention): Promise<void> {
    return this.changeTrip(id, async ({ endedAt }) => {
      await this.queueSync(id);
      await this.runTransaction((sql) =>
        updateTrip(sql, id, { ...retained(retention, endedAt), isRetentionPending: 0 }),
      );
    });
  }

  applyCorrections(
    id: string,
    corrections: Partial<Corrections>,
    addedWind: WindSample[] = [],
  ): Promise<void> {
    return this.changeTrip(id, async (trip) => {
      const analysis = await this.analyseTrip(
        { ...trip, ...corrections },
        await this.getTrack(id),
        addedWind,
      );
      if ("trimFromT" in corrections || "trimToT" in corrections) await this.queueSync(id);
      await this.runTransaction(async (sql) => {
        await windSamples.add(sql, id, addedWind);
        await storeAnalysis(sql, id, analysis);
      });
    });
  }

  /** Adds or replaces a course of the trip. A trip that is still recording is timed when it is saved. */
  linkCourse(link: TripCourseLink): Promise<void> {
    return this.changeTrip(link.tripId, async (trip) => {
      await this.database.write((sql) => saveTripCourse(sql, link));
      if (trip.state !== "saved") return;
      await this.queueSync(trip.id);
      await this.replaceAnalysis(trip);
    });
  }

  /** Returns the number of samples added. */
  async backfillWind(id: string): Promise<number> {
    const addedWind = await fetchMissingWind(
      this.services.wind,
      await this.getTrack(id),
      await this.listWindSamples(id),
    );
    if (addedWind.length > 0) await this.applyCorrections(id, {}, addedWind);
    return addedWind.length;
  }

  deleteTrip(id: string): Promise<void> {
    return this.enqueue(async () => {
      await this.queueSync(id);
      await this.runTransaction((sql) => deleteTrip(sql, id));
      this.queries.removeQueries(this.getTrackQuery(id));
    });
  }

  async deleteExpiredTrips(): Promise<void> {
    const expiredTrips = await this.database.write((sql) => expireTrips(sql, this.services.clock.now()));
    for (const { id } of expiredTrips) await this.deleteTrip(id);
  }

  async updateOutdatedAnalyses(): Promise<void> {
    const outdatedTrips = await this.database.read((sql) => tripsAnalysedBefore(sql, ANALYSER_VERSION));
    for (const { id } of outdatedTrips) await this.changeTrip(id, (trip) => this.replaceAnalysis(trip));
  }

  /** Runs a write transaction, then refetches the trip queries. */
  async runTransaction<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    const result = await this.database.write(job);
    // An initial fetch that is still running would otherwise be taken as current.
    await this.queries.cancelQueries({ queryKey: [TRIPS_KEY] });
    await this.queries.invalidateQueries({ queryKey: [TRIPS_KEY] });
    return result;
  }

  /** Runs before the change commits, so a kill in between loses nothing. The sender waits in `enqueue`. */
  private async queueSync(tripId: string): Promise<void> {
    const courses = await this.database.read((sql) => listTripCourses(sql, tripId));
    const courseIds = [...new Set(courses.map(({ course }) => course.id))];
    for (const userId of new Set(courses.map((course) => course.userId))) {
      // On a full disk the upload stays in memory, and deleting a trip must still work.
      await this.uploads.addUpload(userId, "syncTrip", { tripId, courseIds }).catch(() => undefined);
    }
  }

  private changeTrip<Result>(id: string, job: (trip: Trip) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const trip = await this.database.read((sql) => findTrip(sql, "id", id));
      if (!trip) throw new UserFacingError(messages.tripGone);
      return job(trip);
    });
  }

  private async readTrack(id: string): Promise<TrackPoint[]> {
    return pace(this.services.device, buildTrack(await readFixes(this.database, id)));
  }

  private async replaceAnalysis(trip: Trip): Promise<void> {
    const analysis = await this.analyseTrip(trip, await this.readTrack(trip.id));
    await this.runTransaction((sql) => storeAnalysis(sql, trip.id, analysis));
  }

  private async analyseTrip(
    trip: Trip,
    points: TrackPoint[],
    addedWind: WindSample[] = [],
  ): Promise<TrackAnalysis> {
    const samples = [...(await this.listWindSamples(trip.id)), ...addedWind].sort((a, b) => a.t - b.t);
    const courses = await this.database.read((sql) => listTripCourses(sql, trip.id));
    return pace(this.services.device, analyseTrack(points, samples, trip, courses));
  }
}
