import { type Fix, type Instant, isUsable, MINUTE_MS, SECOND_MS, type WindSample } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { readInstant } from "../../platform/clock/clock";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";
import type { Database } from "../../storage/database";
import { appendFixes } from "../../storage/fixes";
import { readRecording, type Recording, writeRecording } from "../../storage/recording";
import { deleteTrip, insertTripIfMissing, type Retention } from "../../storage/trips";
import { windSamples } from "../../storage/tripSeries";
import type { TripRepository } from "../trips/tripRepository";
import { Gps } from "./gps";
import { LiveTrip } from "./liveTrip";
import { ReceiverClock } from "./receiverClock";
import { WindWatch } from "./windWatch";

/** After a longer interruption the sailor is probably ashore, and is asked before the trip resumes. */
const AUTO_RESUME_TIMEOUT_MS = 30 * MINUTE_MS;
/** Fixes kept while not recording, so that a trip can start at a gun that is noticed late. */
const MAX_IDLE_FIX_COUNT = 600;
/** A smaller difference is delivery delay, and the receiver's own time is then the more accurate. */
const MIN_FIX_OFFSET_MS = 2 * SECOND_MS;

export interface RecorderState {
  /** False until the stored recording, if any, has been read. */
  restored: boolean;
  restoreError: unknown;
  recording: Recording | null;
  /** True if a crash or a flat battery stopped the recording. */
  interrupted: boolean;
  writeFailed: boolean;
}

/** Hooks for the features that depend on a recording. They run in the recorder's queue, so must not await it. */
export interface RecorderObserver {
  /** Runs once per process, before GPS is first started or stopped. */
  onRestore(): Promise<void>;
  onFixesStored?(): void;
  onStop?(): Promise<void>;
  onResume?(): void;
  /** Runs before the trip is analysed and saved. */
  onSave?(recording: Recording): Promise<void>;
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
  private receiverClock = new ReceiverClock();
  private readonly observers: RecorderObserver[] = [];
  private readonly enqueue = createQueue();
  /** Fixes that have arrived and are not in the database. */
  private pendingFixes: Fix[] = [];
  /** The trip's start on the receiver's clock. A late batch can hold fixes from before it. */
  private earliestFixT = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
    private readonly tripRepository: TripRepository,
  ) {
    this.gps = new Gps(services, (fixes) => this.receiveFixes(fixes, readInstant(services.clock)));
    this.live = new LiveTrip(services, database);
    this.wind = new WindWatch(services, database);
    this.wind.state.subscribe(({ sample }) => void this.live.setForecast(sample?.dirDeg ?? null));
  }

  addObserver(observer: RecorderObserver): void {
    this.observers.push(observer);
  }

  /** The id of the trip that is being recorded, or null if there is none or it is stopped. */
  getActiveTripId(): string | null {
    const { recording } = this.state.getState();
    return recording?.stoppedAt === null ? recording.tripId : null;
  }

  /** Returns what to add to a stored fix's time to put it on the clock that reads `now`. Null until a few fixes have arrived. */
  measureFixOffsetMs(now: number): number | null {
    const fixT = this.receiverClock.getFixT(this.services.clock.getUptimeMs());
    if (fixT === null) return null;
    const offsetMs = Math.round(now - fixT - (this.state.getState().recording?.fixShiftMs ?? 0));
    return Math.abs(offsetMs) < MIN_FIX_OFFSET_MS ? 0 : offsetMs;
  }

  /** Restores a stored recording, or retries a failed write. Otherwise it does nothing. */
  async recoverState(): Promise<void> {
    await this.runWithRecording(async (recording) => {
      if (this.state.getState().writeFailed) await this.storeRecording(recording);
    }).catch(() => undefined);
  }

  /** Resolves with false if location is not allowed; the GPS state then has the cause. */
  async startRecording(): Promise<boolean> {
    await this.enqueue(() => this.restoreState());
    if (!(await this.gps.requestAccess())) return false;
    await this.startRecordingAt(this.services.clock.now());
    return true;
  }

  /** Starts a trip at `startT`, or continues the current one. It shows no dialog, so it works in the background. */
  startRecordingAt(startT: number): Promise<void> {
    return this.enqueue(async () => {
      await this.restoreState();
      const current = this.state.getState().recording;
      if (current) return this.continueRecording(current);
      // The next fix would report an earlier clock change as one during the trip.
      if (this.receiverClock.measureWallClockStepMs(readInstant(this.services.clock)) !== 0) {
        this.receiverClock = new ReceiverClock();
        this.pendingFixes = [];
      }
      const tripId = this.services.newId();
      const recording = { tripId, startedAt: startT, aliveAt: startT, stoppedAt: null, fixShiftMs: 0 };
      const fixOffsetMs = this.measureFixOffsetMs(this.services.clock.now());
      this.earliestFixT = fixOffsetMs === null ? -Infinity : startT - fixOffsetMs;
      this.pendingFixes = this.pendingFixes.filter(({ t }) => t >= startT - (fixOffsetMs ?? 0));
      await this.activateRecording(recording);
      await this.storeRecording(recording);
    });
  }

  stopRecording(): Promise<void> {
    return this.runWithRecording(async (recording) => {
      await this.storeRecording({
        ...recording,
        stoppedAt: recording.stoppedAt ?? this.services.clock.now(),
      });
      await this.gps.setDemand("trip", false);
      for (const observer of this.observers) await observer.onStop?.();
    });
  }

  resumeRecording(): Promise<void> {
    return this.runWithRecording((recording) => this.continueRecording(recording));
  }

  /** Returns the trip's id, or null if it had no track and was discarded. */
  async saveRecording(retention: Retention): Promise<string | null> {
    let savedId: string | null = null;
    await this.runWithRecording(async (recording) => {
      const { tripId } = recording;
      await this.writePendingFixes(recording);
      for (const observer of this.observers) await observer.onSave?.(recording);
      if (await this.tripRepository.saveRecording(tripId, retention)) savedId = tripId;
      else await this.database.write((sql) => deleteTrip(sql, tripId));
      await this.activateRecording(null);
    });
    return savedId;
  }

  private async continueRecording(recording: Recording): Promise<void> {
    this.state.setState({ interrupted: false });
    await this.storeRecording({ ...recording, stoppedAt: null });
    await this.gps.setDemand("trip", true);
    if (recording.stoppedAt !== null) for (const observer of this.observers) observer.onResume?.();
  }

  /** `fixes` is in time order and not empty. */
  private receiveFixes(fixes: Fix[], arrival: Instant): Promise<void> {
    return this.enqueue(async () => {
      const { wallClockStepMs, fixTimeStepMs } = this.receiverClock.addBatch(fixes.at(-1)!.t, arrival);
      await this.restoreState().catch(() => undefined);
      const { restored, recording } = this.state.getState();
      if (!recording) {
        // If the database did not open, a trip may be in progress, so no fix is dropped.
        this.pendingFixes = this.pendingFixes.concat(fixes).slice(restored ? -MAX_IDLE_FIX_COUNT : 0);
        return;
      }
      const fixShiftMs = recording.fixShiftMs - fixTimeStepMs;
      const tripFixes = fixes.filter(
        ({ t }) => t + fixShiftMs >= this.earliestFixT && t <= (recording.stoppedAt ?? Infinity),
      );
      this.pendingFixes = this.pendingFixes.concat(
        tripFixes.map((fix) => ({ ...fix, t: fix.t + fixShiftMs })),
      );
      await this.storeRecording({
        ...recording,
        fixShiftMs,
        startedAt: recording.startedAt + wallClockStepMs,
      });
      const position = fixes.findLast(isUsable);
      if (position && recording.stoppedAt === null) void this.wind.refreshIfDue(position);
    });
  }

  /** A failure is shown and retried later, so the gun and Stop also work on a full disk. */
  private async storeRecording(recording: Recording): Promise<void> {
    // This runs for every fix, so the state is only touched when it changes.
    if (!shallow(recording, this.state.getState().recording)) this.state.setState({ recording });
    const writeFailed = await this.writePendingFixes(recording).then(
      () => false,
      () => true,
    );
    if (writeFailed !== this.state.getState().writeFailed) this.state.setState({ writeFailed });
  }

  private async writePendingFixes(recording: Recording): Promise<void> {
    const { tripId, startedAt } = recording;
    const addedFixes = await this.database.write(async (sql) => {
      await insertTripIfMissing(sql, {
        id: tripId,
        source: "phone",
        state: "recording",
        startedAt,
        endedAt: startedAt,
      });
      await writeRecording(sql, { ...recording, aliveAt: this.services.clock.now() });
      return appendFixes(sql, tripId, this.pendingFixes);
    });
    this.pendingFixes = [];
    void this.live.addFixes(addedFixes);
    for (const observer of this.observers) observer.onFixesStored?.();
  }

  private runWithRecording(job: (recording: Recording) => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      await this.restoreState();
      const { recording } = this.state.getState();
      if (recording) await job(recording);
    });
  }

  private async restoreState(): Promise<void> {
    if (this.state.getState().restored) return;
    try {
      const stored = await this.database.read(readRecording);
      const samples = stored ? await this.database.read((sql) => windSamples.read(sql, stored.tripId)) : [];
      const { clock, device } = this.services;
      // In the background nobody could answer the prompt, so the trip resumes.
      const interrupted =
        stored?.stoppedAt === null &&
        device.state.getState().inFront &&
        clock.now() - stored.aliveAt > AUTO_RESUME_TIMEOUT_MS;
      const recording = interrupted ? { ...stored, stoppedAt: stored.aliveAt } : stored;
      await this.activateRecording(recording, samples.at(-1));
      this.state.setState({ interrupted });
      for (const observer of this.observers) await observer.onRestore();
      this.state.setState({ restored: true, restoreError: null });
      await this.gps.enableUpdates();
    } catch (restoreError) {
      this.state.setState({ restoreError });
      throw restoreError;
    }
  }

  /** Does not wait for the database, so that a long import cannot delay Start. */
  private async activateRecording(recording: Recording | null, lastWind?: WindSample): Promise<void> {
    const tripId = recording?.tripId ?? null;
    this.state.setState({ recording, interrupted: false, writeFailed: false });
    this.wind.follow(tripId, lastWind);
    // Not awaited: a very long trip takes seconds to read, and new fixes must not wait for it.
    void this.live.setTrip(tripId);
    await this.gps.setDemand("trip", recording?.stoppedAt === null);
  }
}
