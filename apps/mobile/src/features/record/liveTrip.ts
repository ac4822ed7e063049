import {
  type Fix,
  indexFrom,
  LiveWind,
  type Shift,
  stepThrough,
  Track,
  type TrackPoint,
  TripLog,
  type TripStatistics,
} from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { pace } from "../../platform/pace";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";
import type { Database } from "../../storage/database";
import { readFixes } from "../../storage/fixes";
import { LiveTrack, type TrackParts } from "./liveTrack";

export interface LiveFigures extends TripStatistics {
  boat: TrackPoint | null;
  shift: Shift | null;
  track: TrackParts;
}

/** A further consumer of the trip's points. A rebuild replaces it and replays the trip from the start. */
export interface PointConsumer {
  addPoint(point: TrackPoint): void;
  /** Runs after each batch, with the newest point. */
  publishResult(boat: TrackPoint | null): void;
}

/** Folds fixes, in time order, into the live figures. */
export class LiveAnalysis {
  readonly wind = new LiveWind();
  newestT = -Infinity;
  private readonly track = new Track((point) => this.addPoint(point));
  private readonly log = new TripLog();
  private readonly line = new LiveTrack();
  private boat: TrackPoint | null = null;

  constructor(readonly consumers: readonly PointConsumer[] = []) {}

  addFix(fix: Fix): void {
    this.newestT = fix.t;
    this.track.push(fix);
  }

  get figures(): LiveFigures {
    return { ...this.log.statistics, boat: this.boat, shift: this.wind.shift, track: this.line.parts };
  }

  private addPoint(point: TrackPoint): void {
    this.boat = point;
    this.log.push(point);
    this.wind.push(point);
    this.line.push(point);
    for (const consumer of this.consumers) consumer.addPoint(point);
  }
}

/** The figures of the trip in progress. They follow what is stored, and can be rebuilt from it. */
export class LiveTrip {
  private analysis = new LiveAnalysis();
  readonly state = createStore<LiveFigures>(() => this.analysis.figures);
  private readonly enqueue = createQueue();
  private readonly consumerFactories: (() => PointConsumer | null)[] = [];
  private tripId: string | null = null;
  private forecastDeg: number | null = null;
  private pendingFixes: Fix[] = [];
  private needsRebuild = false;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
  ) {}

  addConsumerFactory(createConsumer: () => PointConsumer | null): void {
    this.consumerFactories.push(createConsumer);
  }

  setTrip(tripId: string | null): Promise<void> {
    this.tripId = tripId;
    return this.rebuildFigures();
  }

  rebuildFigures(): Promise<void> {
    this.needsRebuild = true;
    return this.processPendingFixes();
  }

  /** Takes fixes that have just been stored. */
  addFixes(fixes: readonly Fix[]): Promise<void> {
    this.pendingFixes = this.pendingFixes.concat(fixes);
    return this.processPendingFixes();
  }

  setForecast(fromDeg: number | null): Promise<void> {
    this.forecastDeg = fromDeg;
    return this.processPendingFixes();
  }

  private processPendingFixes(): Promise<void> {
    return this.enqueue(async () => {
      let fixes = this.pendingFixes.splice(0).sort((a, b) => a.t - b.t);
      try {
        if (this.needsRebuild || (fixes[0] && fixes[0].t < this.analysis.newestT)) {
          this.needsRebuild = false;
          fixes = await this.readStoredFixes();
          this.analysis = new LiveAnalysis(
            this.consumerFactories.flatMap((createConsumer) => createConsumer() ?? []),
          );
        }
        const { analysis } = this;
        analysis.wind.forecastDeg = this.forecastDeg;
        await pace(
          this.services.device,
          stepThrough(fixes, (fix) => analysis.addFix(fix)),
        );
        const { figures } = analysis;
        this.state.setState(figures);
        // A pending rebuild means that the consumers were made for a course or gun that no longer applies.
        if (!this.needsRebuild)
          for (const consumer of analysis.consumers) consumer.publishResult(figures.boat);
      } catch {
        // The fixes are stored, so the next one retries from the database.
        this.needsRebuild = true;
      }
    });
  }

  private async readStoredFixes(): Promise<Fix[]> {
    const fixes = this.tripId ? await readFixes(this.database, this.tripId) : [];
    // Fixes that arrived during the read may be in its result, and would otherwise trigger another rebuild.
    this.pendingFixes = this.pendingFixes.filter(({ t }) => fixes[indexFrom(fixes, t)]?.t !== t);
    return fixes;
  }
}
