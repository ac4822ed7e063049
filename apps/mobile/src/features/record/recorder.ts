import { type Fix, isUsable, MINUTE_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";
import type { Database } from "../../storage/database";
import { appendFixes } from "../../storage/fixes";
import { readRecording, type Recording, writeRecording } from "../../storage/recording";
import { deleteTrip, insertTrip, type Retention } from "../../storage/trips";
import { windSamples } from "../../storage/tripSeries";
import type { Logbook } from "../trips/logbook";
import { Gps } from "./gps";
import { LiveTrip } from "./liveTrip";
import { WindWatch } from "./windWatch";

/** After a longer silence she is probably ashore, and is asked before the trip goes on. */
const CARRIES_ON_WITHIN_MS = 30 * MINUTE_MS;

export interface RecorderState {
  /** False until the stored recording, if any, has been read. */
  restored: boolean;
  restoreError: unknown;
  recording: Recording | null;
  /** It was stopped by a crash or a flat battery, not by the sailor. */
  interrupted: boolean;
  writeFailed: boolean;
}

/** Starts, stores and ends the trip in progress, with or without a screen. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({
    restored: false,
    restoreError: null,
    recording: null,
    interrupted: false,
    writeFailed: false,
  }));
  readonly gps: Gps;
  readonly live: LiveTrip;
  readonly wind: WindWatch;
  private readonly inTurn = createQueue();
  /** Fixes whose write failed, held for the next try. */
  private unwritten: Fix[] = [];

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private readonly logbook: Logbook,
  ) {
    this.gps = new Gps(services, (fixes) => this.receive(fixes));
    this.live = new LiveTrip(services, database);
    this.wind = new WindWatch(services, database);
    this.wind.state.subscribe(({ sample }) => void this.live.setForecast(sample?.dirDeg ?? null));
  }

  /** Picks up a stored recording, or repeats a write that failed. Does nothing when all is well. */
  async recover(): Promise<void> {
    await this.withRecording(async (recording) => {
      if (this.state.getState().writeFailed) await this.store(recording);
    }).catch(() => undefined);
  }

  /** Does nothing if location is not allowed; the GPS state then says why. */
  async start(): Promise<void> {
    await this.inTurn(() => this.restore());
    if (!(await this.gps.ask())) return;
    await this.inTurn(async () => {
      if (this.state.getState().recording) return;
      const now = this.services.clock.now();
      const recording = { tripId: this.services.newId(), startedAt: now, aliveAt: now, stoppedAt: null };
      await this.database.write(async (sql) => {
        await insertTrip(sql, {
          id: recording.tripId,
          source: "phone",
          state: "recording",
          startedAt: now,
          endedAt: now,
        });
        await writeRecording(sql, recording);
      });
      await this.follow(recording);
    });
  }

  stop(): Promise<void> {
    return this.withRecording(async (recording) => {
      await this.store({ ...recording, stoppedAt: recording.stoppedAt ?? this.services.clock.now() });
      await this.gps.need("trip", false);
    });
  }

  keepRecording(): Promise<void> {
    return this.withRecording(async (recording) => {
      this.state.setState({ interrupted: false });
      await this.store({ ...recording, stoppedAt: null });
      await this.gps.need("trip", true);
    });
  }

  /** Returns the trip's id, or null if it had no track and so was not kept. */
  async save(retention: Retention): Promise<string | null> {
    let savedId: string | null = null;
    await this.withRecording(async ({ tripId }) => {
      await this.database.write((sql) => appendFixes(sql, tripId, this.unwritten));
      if (await this.logbook.saveRecording(tripId, retention)) savedId = tripId;
      else await this.database.write((sql) => deleteTrip(sql, tripId));
      await this.follow(null);
    });
    return savedId;
  }

  private async receive(fixes: Fix[]): Promise<void> {
    await this.inTurn(async () => {
      // Held from here on, so that not even a database that will not open loses them.
      this.unwritten = this.unwritten.concat(fixes);
      await this.restore();
      const { recording } = this.state.getState();
      const untilT = recording ? (recording.stoppedAt ?? Infinity) : -Infinity;
      this.unwritten = this.unwritten.filter(({ t }) => t <= untilT);
      if (recording && this.unwritten.length > 0) await this.store(recording);
      const place = fixes.findLast(isUsable);
      if (place && untilT === Infinity) void this.wind.refreshIfDue(place);
    }).catch(() => undefined);
  }

  /** A failure is shown and tried again later, so Stop works on a full disk too. */
  private async store(changed: Recording): Promise<void> {
    this.state.setState({ recording: changed });
    try {
      const added = await this.database.write(async (sql) => {
        await writeRecording(sql, { ...changed, aliveAt: this.services.clock.now() });
        return appendFixes(sql, changed.tripId, this.unwritten);
      });
      this.unwritten = [];
      this.state.setState({ writeFailed: false });
      void this.live.add(added);
    } catch {
      this.state.setState({ writeFailed: true });
    }
  }

  private withRecording(job: (recording: Recording) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await this.restore();
      const { recording } = this.state.getState();
      if (recording) await job(recording);
    });
  }

  private async restore(): Promise<void> {
    if (this.state.getState().restored) return;
    try {
      const stored = await this.database.read(readRecording);
      const { clock, device } = this.services;
      // In the background nobody could answer, so the trip goes on.
      const interrupted =
        stored?.stoppedAt === null &&
        device.state.getState().inFront &&
        clock.now() - stored.aliveAt > CARRIES_ON_WITHIN_MS;
      await this.follow(interrupted ? { ...stored, stoppedAt: stored.aliveAt } : stored);
      this.state.setState({ restored: true, restoreError: null, interrupted });
      await this.gps.launch();
    } catch (restoreError) {
      this.state.setState({ restoreError });
      throw restoreError;
    }
  }

  private async follow(recording: Recording | null): Promise<void> {
    const tripId = recording?.tripId ?? null;
    const samples = tripId ? await this.database.read((sql) => windSamples.read(sql, tripId)) : [];
    if (!recording) this.unwritten = [];
    this.state.setState({ recording, interrupted: false, writeFailed: false });
    this.wind.follow(tripId, samples.at(-1));
    // Not awaited: a very long trip takes seconds to read, and new fixes must not wait for it.
    void this.live.follow(tripId);
    await this.gps.need("trip", recording?.stoppedAt === null);
  }
}
