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
import { Problem } from "../../messages/problem";
import { pace } from "../../platform/pace";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";
import type { Sql } from "../../platform/sqlite/sql";
import type { Database } from "../../storage/database";
import { readFixes } from "../../storage/fixes";
import { clearRecording } from "../../storage/recording";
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
import { fetchMissingWind } from "./pastWind";
import { retained } from "./retention";
import { analyse, type Analysed, type Corrections, storeAnalysis } from "./tripAnalysis";

/** Queries under this key are read again after every change to a trip. */
export const TRIPS_KEY = "trips";

export interface LogbookEntry {
  trip: Trip;
  maneuvers: Maneuver[];
}

/** The saved trips, and every change to them. */
export class Logbook {
  /** A change reads, analyses and then writes, so two at once would undo each other. */
  private readonly inTurn = createQueue();

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private readonly queries: QueryClient,
  ) {}

  list(after: Trip | null, limit: number): Promise<Trip[]> {
    return this.database.read((sql) => listTrips(sql, after, limit));
  }

  entry(id: string): Promise<LogbookEntry | null> {
    return this.database.read(async (sql) => {
      const trip = await findTrip(sql, "id", id);
      return trip && { trip, maneuvers: await maneuvers.read(sql, id) };
    });
  }

  /** The whole track, whatever the trim. A saved one never changes, so it is kept at hand for a while. */
  trackQuery(id: string): FetchQueryOptions<TrackPoint[]> {
    return {
      queryKey: ["track", id],
      queryFn: () => this.readTrack(id),
      staleTime: Infinity,
      gcTime: MINUTE_MS,
    };
  }

  track(id: string): Promise<TrackPoint[]> {
    return this.queries.fetchQuery(this.trackQuery(id));
  }

  /** False if there is no track to save. */
  saveRecording(id: string, retention: Retention): Promise<boolean> {
    return this.change(id, async (trip) => {
      const points = await this.readTrack(id);
      if (points.length === 0) return false;
      const analysed = await this.analyse(trip, points);
      await this.write(async (sql) => {
        await storeAnalysis(sql, id, analysed);
        await updateTrip(sql, id, { state: "saved", ...retained(retention, analysed.figures.endedAt) });
        await clearRecording(sql);
      });
      return true;
    });
  }

  rename(id: string, name: string): Promise<void> {
    return this.change(id, () => this.write((sql) => updateTrip(sql, id, { name: name.trim() || null })));
  }

  setRetention(id: string, retention: Retention): Promise<void> {
    return this.change(id, ({ endedAt }) =>
      this.write((sql) => updateTrip(sql, id, retained(retention, endedAt))),
    );
  }

  /** Analyses the trip again with what has been learnt. */
  correct(id: string, corrections: Partial<Corrections>, moreWind: WindSample[] = []): Promise<void> {
    return this.change(id, async (trip) => {
      const analysed = await this.analyse({ ...trip, ...corrections }, await this.track(id), moreWind);
      await this.write(async (sql) => {
        await windSamples.add(sql, id, moreWind);
        await storeAnalysis(sql, id, analysed);
      });
    });
  }

  /** Returns how many samples it found. */
  async fillInWind(id: string): Promise<number> {
    const known = await this.database.read((sql) => windSamples.read(sql, id));
    const found = await fetchMissingWind(this.services.wind, await this.track(id), known);
    if (found.length > 0) await this.correct(id, {}, found);
    return found.length;
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.write((sql) => deleteTrip(sql, id));
      this.queries.removeQueries(this.trackQuery(id));
    });
  }

  async removeExpired(): Promise<void> {
    const expired = await this.database.write((sql) => expireTrips(sql, this.services.clock.now()));
    for (const { id } of expired) await this.remove(id);
  }

  async redoOutdatedAnalyses(): Promise<void> {
    const outdated = await this.database.read((sql) => tripsAnalysedBefore(sql, ANALYSER_VERSION));
    for (const { id } of outdated) {
      await this.change(id, async (trip) => {
        const analysed = await this.analyse(trip, await this.readTrack(id));
        await this.write((sql) => storeAnalysis(sql, id, analysed));
      });
    }
  }

  /** A transaction after which the screens show the change. */
  async write<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    const result = await this.database.write(job);
    // A first read that is still under way would otherwise stand as if it were new.
    await this.queries.cancelQueries({ queryKey: [TRIPS_KEY] });
    await this.queries.invalidateQueries({ queryKey: [TRIPS_KEY] });
    return result;
  }

  private change<Result>(id: string, job: (trip: Trip) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const trip = await this.database.read((sql) => findTrip(sql, "id", id));
      if (!trip) throw new Problem(messages.tripGone);
      return job(trip);
    });
  }

  private async readTrack(id: string): Promise<TrackPoint[]> {
    return pace(this.services.device, buildTrack(await readFixes(this.database, id)));
  }

  private async analyse(trip: Trip, points: TrackPoint[], moreWind: WindSample[] = []): Promise<Analysed> {
    const known = await this.database.read((sql) => windSamples.read(sql, trip.id));
    const samples = [...known, ...moreWind].sort((a, b) => a.t - b.t);
    return pace(this.services.device, analyse(points, samples, trip));
  }
}
