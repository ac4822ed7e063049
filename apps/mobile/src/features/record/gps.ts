import { DAY_MS, type Fix, isUsable, MINUTE_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { GpsMode, LocationAccess, ReceiveFixes } from "../../platform/location/locationService";
import { createQueue } from "../../platform/queue";
import type { Services } from "../../platform/services";

/** GPS counts weeks in ten bits, and receivers that missed a rollover date their fixes this much too early. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
export const SILENCE_MS = MINUTE_MS;

/** "chart" only shows the boat while Record is open. Every other reason needs fixes in a pocket too. */
export type GpsReason = "chart" | "trip";

export interface GpsState {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  wouldNotStart: boolean;
  /** The newest fix, however poor, and when it arrived. */
  fix: Fix | null;
  heardAt: number;
  /** Since when a usable fix has been awaited. */
  silentSince: number;
}

export function canLocate(access: LocationAccess | null): boolean {
  return !!access?.switchedOn && access.precise && ["whileInUse", "always"].includes(access.permission);
}

/** Keeps the receiver running in the mode that is needed and allowed. */
export class Gps {
  readonly state = createStore<GpsState>(() => ({
    access: null,
    wouldNotStart: false,
    fix: null,
    heardAt: 0,
    silentSince: 0,
  }));
  private readonly reasons = new Set<GpsReason>();
  private readonly inTurn = createQueue();
  /** Unknown at launch: the system may still be running the task from before. */
  private mode: GpsMode | null = null;
  private awake = false;
  private launched = false;

  constructor(
    private readonly services: Services,
    private readonly onFixes: ReceiveFixes,
  ) {}

  /** Call it once the stored needs are known. Acting sooner could stop a trip's task. */
  launch(): Promise<void> {
    this.launched = true;
    this.services.device.state.subscribe((now, before) => {
      if (now.inFront !== before.inFront) void this.restart();
    });
    return this.adjust();
  }

  /** Every fix enters the app here. */
  readonly receive: ReceiveFixes = async (arrived) => {
    const now = this.services.clock.now();
    const fixes = arrived.map((fix) => ({ ...fix, t: afterRollover(fix.t, now) })).sort((a, b) => a.t - b.t);
    if (fixes.length === 0) return;
    await this.onFixes(fixes);
    this.state.setState({
      fix: fixes.at(-1),
      heardAt: now,
      ...(fixes.some(isUsable) && { silentSince: now }),
    });
  };

  need(reason: GpsReason, needed: boolean): Promise<void> {
    if (needed && !this.isSailing()) this.state.setState({ silentSince: this.services.clock.now() });
    if (needed) this.reasons.add(reason);
    else this.reasons.delete(reason);
    return this.adjust();
  }

  /** Asks for what is missing, and says whether a trip can be recorded. */
  async ask(): Promise<boolean> {
    const { location } = this.services;
    if (!canLocate(await location.access())) await location.ask();
    await this.restart();
    return canLocate(this.state.getState().access);
  }

  /** The system can report a running task that delivers nothing, and starting it again is the cure. */
  restart(): Promise<void> {
    return this.adjust(true);
  }

  private isSailing(): boolean {
    return [...this.reasons].some((reason) => reason !== "chart");
  }

  private adjust(again = false): Promise<void> {
    return this.inTurn(async () => {
      if (!this.launched) return;
      const { location, device } = this.services;
      try {
        const access = await location.access();
        this.state.setState({ access });
        const { inFront } = device.state.getState();
        const mode = this.modeFor(access, inFront);
        this.keepAwake(inFront && mode === "screenOn" && this.isSailing());
        // Android refuses a start from the background. A task that was running goes on by itself.
        if (mode === "background" && !inFront) return;
        if (mode === this.mode && !again) return;
        this.mode = null;
        await location.run(mode, this.receive);
        this.mode = mode;
        this.state.setState({ wouldNotStart: false });
      } catch {
        this.state.setState({ wouldNotStart: true });
      }
    });
  }

  private modeFor({ permission }: LocationAccess, inFront: boolean): GpsMode {
    if (permission === "unasked" || permission === "denied") return "off";
    if (permission === "always" && this.isSailing()) return "background";
    return inFront && this.reasons.size > 0 ? "screenOn" : "off";
  }

  private keepAwake(awake: boolean): void {
    if (awake !== this.awake) this.services.device.keepScreenAwake(awake);
    this.awake = awake;
  }
}

function afterRollover(t: number, now: number): number {
  const corrected = t + Math.round((now - t) / ROLLOVER_MS) * ROLLOVER_MS;
  return Math.abs(corrected - now) < DAY_MS ? corrected : t;
}
