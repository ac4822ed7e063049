import { DAY_MS, type Fix, isUsable, MINUTE_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { GpsMode, LocationAccess, ReceiveFixes } from "../../platform/location/locationService";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";

/** GPS counts weeks in ten bits, and receivers that missed a rollover date their fixes this much too early. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
export const FIX_TIMEOUT_MS = MINUTE_MS;

/** A screen needs fixes only while it is open. The other consumers also need them in the background. */
export type GpsConsumer = `screen:${string}` | "trip" | "countdown";

export interface GpsState {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  hasStartFailed: boolean;
  /** The newest fix, however poor, and when it arrived. */
  fix: Fix | null;
  receivedAt: number;
  /** Since when a usable fix has been awaited. */
  waitingSince: number;
}

export function canLocate(access: LocationAccess | null): boolean {
  return !!access?.switchedOn && access.precise && ["whileInUse", "always"].includes(access.permission);
}

/** Keeps the receiver running in the mode that is needed and allowed. */
export class Gps {
  readonly state = createStore<GpsState>(() => ({
    access: null,
    hasStartFailed: false,
    fix: null,
    receivedAt: 0,
    waitingSince: 0,
  }));
  private readonly consumers = new Set<GpsConsumer>();
  private readonly enqueue = createQueue();
  /** Unknown at launch: the system may still be running the task from before. */
  private mode: GpsMode | null = null;
  private awake = false;
  private isEnabled = false;

  constructor(
    private readonly services: Services,
    private readonly onFixes: ReceiveFixes,
  ) {}

  /** Call it once every stored demand is restored. An earlier call could stop a running trip's task. */
  enableUpdates(): Promise<void> {
    this.isEnabled = true;
    this.services.device.state.subscribe((now, before) => {
      if (now.inFront !== before.inFront) void this.restartUpdates();
    });
    return this.updateMode();
  }

  /** Every fix enters the app here. */
  readonly receiveFixes: ReceiveFixes = async (arrived) => {
    const now = this.services.clock.now();
    const fixes = arrived
      .map((fix) => ({ ...fix, t: correctWeekRollover(fix.t, now) }))
      .sort((a, b) => a.t - b.t);
    if (fixes.length === 0) return;
    await this.onFixes(fixes);
    this.state.setState({
      fix: fixes.at(-1),
      receivedAt: now,
      ...(fixes.some(isUsable) && { waitingSince: now }),
    });
  };

  setDemand(consumer: GpsConsumer, isRequired: boolean): Promise<void> {
    if (isRequired && !this.needsBackgroundFixes())
      this.state.setState({ waitingSince: this.services.clock.now() });
    if (isRequired) this.consumers.add(consumer);
    else this.consumers.delete(consumer);
    return this.updateMode();
  }

  /** Requests any missing permission. Resolves with true if a trip can be recorded. */
  async requestAccess(): Promise<boolean> {
    const { location } = this.services;
    if (!canLocate(await location.access())) await location.ask();
    await this.restartUpdates();
    return canLocate(this.state.getState().access);
  }

  /** The system can report a running task that delivers nothing, which a restart fixes. */
  restartUpdates(): Promise<void> {
    return this.updateMode(true);
  }

  private needsBackgroundFixes(): boolean {
    return this.consumers.has("trip") || this.consumers.has("countdown");
  }

  private updateMode(forceRestart = false): Promise<void> {
    return this.enqueue(async () => {
      const { location, device } = this.services;
      try {
        const access = await location.access();
        this.state.setState({ access });
        if (!this.isEnabled) return;
        const { inFront } = device.state.getState();
        const mode = this.chooseMode(access, inFront);
        this.setScreenAwake(inFront && mode !== "background" && this.needsBackgroundFixes());
        // Android refuses a start from the background. A task that was running goes on by itself.
        if (mode === "background" && !inFront) return;
        if (mode === this.mode && !forceRestart) return;
        this.mode = null;
        await location.run(mode, this.receiveFixes);
        this.mode = mode;
        this.state.setState({ hasStartFailed: false });
      } catch {
        this.state.setState({ hasStartFailed: true });
      }
    });
  }

  private chooseMode({ permission }: LocationAccess, inFront: boolean): GpsMode {
    if (permission === "unasked" || permission === "denied") return "off";
    // A countdown runs in the background with either permission. Only recording there needs "always".
    if (this.consumers.has("countdown")) return "background";
    if (permission === "always" && this.needsBackgroundFixes()) return "background";
    return inFront && this.consumers.size > 0 ? "screenOn" : "off";
  }

  private setScreenAwake(awake: boolean): void {
    if (awake !== this.awake) this.services.device.keepScreenAwake(awake);
    this.awake = awake;
  }
}

function correctWeekRollover(t: number, now: number): number {
  const corrected = t + Math.round((now - t) / ROLLOVER_MS) * ROLLOVER_MS;
  return Math.abs(corrected - now) < DAY_MS ? corrected : t;
}
