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

class Instruments {
  readonly wind = new LiveWind();
  newestT = -Infinity;
  private readonly track = new Track((point) => this.sail(point));
  private readonly log = new TripLog();
  private readonly line = new LiveTrack();
  private boat: TrackPoint | null = null;

  push(fix: Fix): void {
    this.newestT = fix.t;
    this.track.push(fix);
  }

  get figures(): LiveFigures {
    return { ...this.log.statistics, boat: this.boat, shift: this.wind.shift, track: this.line.parts };
  }

  private sail(point: TrackPoint): void {
    this.boat = point;
    this.log.push(point);
    this.wind.push(point);
    this.line.push(point);
  }
}

/** The figures of the trip in progress. They follow what is stored, and can be rebuilt from it. */
export class LiveTrip {
  private instruments = new Instruments();
  readonly state = createStore<LiveFigures>(() => this.instruments.figures);
  private readonly inTurn = createQueue();
  private tripId: string | null = null;
  private forecastDeg: number | null = null;
  private unread: Fix[] = [];
  private stale = false;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
  ) {}

  follow(tripId: string | null): Promise<void> {
    this.tripId = tripId;
    this.stale = true;
    return this.catchUp();
  }

  /** Takes fixes that have just been stored. */
  add(fixes: readonly Fix[]): Promise<void> {
    this.unread = this.unread.concat(fixes);
    return this.catchUp();
  }

  setForecast(fromDeg: number | null): Promise<void> {
    this.forecastDeg = fromDeg;
    return this.catchUp();
  }

  private catchUp(): Promise<void> {
    return this.inTurn(async () => {
      let fixes = this.unread.splice(0).sort((a, b) => a.t - b.t);
      try {
        if (this.stale || (fixes[0] && fixes[0].t < this.instruments.newestT)) {
          this.stale = false;
          fixes = await this.readAll();
          this.instruments = new Instruments();
        }
        const { instruments } = this;
        instruments.wind.forecastDeg = this.forecastDeg;
        await pace(
          this.services.device,
          stepThrough(fixes, (fix) => instruments.push(fix)),
        );
        this.state.setState(instruments.figures);
      } catch {
        // The fixes themselves are safe, and the next one tries again.
        this.stale = true;
      }
    });
  }

  private async readAll(): Promise<Fix[]> {
    const fixes = this.tripId ? await readFixes(this.database, this.tripId) : [];
    // What arrived during the read may be in it, and would otherwise look late and start another.
    this.unread = this.unread.filter(({ t }) => fixes[indexFrom(fixes, t)]?.t !== t);
    return fixes;
  }
}
