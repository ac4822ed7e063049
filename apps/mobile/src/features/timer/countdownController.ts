import { formatWatchMessage } from "@tackwake/contracts";
import {
  type Countdown,
  type CountdownAction,
  type CountdownEffect,
  CountdownEngine,
  type CountdownLengthS,
  type CountdownLinkMessage,
  type Cue,
  getGunT,
  getRemainingMs,
  HAPTIC_PATTERNS,
  type Instant,
} from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { timeToTheSecond } from "../../format/times";
import { readInstant } from "../../platform/clock/clock";
import { createQueue } from "../../platform/queue";
import { ActiveStateSlot } from "../../storage/activeState";
import type { FeatureContext } from "../featureContext";
import type { RecorderObserver } from "../record/recorder";

/** A fallback for the audio session's native ticks, which stop during a phone call. */
const TICK_INTERVAL_MS = 50;
/** A race's countdown is rearmed when a better measurement of the server's clock moves its gun by more. */
const RACE_GUN_TOLERANCE_MS = 400;

export function isRaceCountdown(countdown: Countdown | null): boolean {
  return countdown?.schedule.status === "locked";
}

/** A race's recording starts on joining, and a watch records the countdowns that it armed. */
export function startsRecording(countdown: Countdown | null): boolean {
  return countdown !== null && countdown.isOwner && !isRaceCountdown(countdown);
}

/** Connects the countdown engine to the phone's sound, GPS, notification, storage and watch. */
export class CountdownController implements RecorderObserver {
  readonly state = createStore<{ countdown: Countdown | null; lastWatchMessageT: number | null }>(() => ({
    countdown: null,
    lastWatchMessageT: null,
  }));
  private pendingEffects: CountdownEffect[] = [];
  private readonly engine = new CountdownEngine((effect) => this.pendingEffects.push(effect));
  private readonly slot: ActiveStateSlot<Countdown>;
  private readonly enqueueUpdate = createQueue();
  private timer: ReturnType<typeof setInterval> | undefined;
  /** True once this process has changed the countdown, which makes the stored one obsolete. */
  private hasChanged = false;

  constructor(private readonly context: FeatureContext) {
    this.slot = new ActiveStateSlot(context.database, "countdown");
    context.recorder.addObserver(this);
  }

  async onRestore(): Promise<void> {
    const saved = await this.slot.readValue();
    if (saved && !this.hasChanged) {
      void this.context.recorder.gps.setDemand("countdown", saved.isOwner);
      // No await may separate these two: a tick in between would end the countdown.
      this.state.setState({ countdown: saved });
      this.runEngine((now) => this.engine.restoreCountdown(saved, now));
    }
    this.pingWatch();
  }

  async armCountdown(lengthS: CountdownLengthS): Promise<void> {
    const { services, announcer, recorder } = this.context;
    // The countdown runs from the tap, however long audio and the permission dialogs take.
    const tappedAt = readInstant(services.clock);
    await announcer.setDemand("countdown", true);
    this.runEngine(() => this.engine.armCountdown(services.newId(), lengthS, tappedAt));
    await recorder.recoverState();
    await recorder.gps.requestAccess();
    await services.notifications.requestPermission().catch(() => undefined);
    await this.updateResources();
  }

  performAction(action: CountdownAction): void {
    this.runEngine((now) => this.engine.performAction(action, now));
  }

  /** Follows a race's shared gun, or ends that countdown if `gun` is null. */
  setRaceGun(gun: { lengthS: CountdownLengthS; remainingMs: number } | null): void {
    this.runEngine((now) => {
      if (!gun) return this.engine.cancelLockedCountdown(now);
      const active = this.engine.getActiveCountdown();
      const errorMs = isRaceCountdown(active)
        ? getRemainingMs(active!, now.uptimeMs) - gun.remainingMs
        : Infinity;
      if (gun.remainingMs <= 0 || Math.abs(errorMs) <= RACE_GUN_TOLERANCE_MS) return;
      this.engine.armLockedCountdown(this.context.services.newId(), gun.lengthS, gun.remainingMs, now);
    });
  }

  handleTick(): void {
    this.runEngine((now) => this.engine.handleTick(now));
  }

  handleWatchMessage(message: CountdownLinkMessage): void {
    this.state.setState({ lastWatchMessageT: this.context.services.clock.now() });
    this.runEngine((now) => this.engine.handleMessage(message, now));
  }

  pingWatch(): void {
    this.runEngine((now) => this.engine.sendPing(now));
  }

  private runEngine(step: (now: Instant) => void): void {
    const { services, recorder } = this.context;
    const previous = this.state.getState().countdown;
    step(readInstant(services.clock));
    const countdown = this.engine.getActiveCountdown();
    // At the gun the countdown is no longer active, but the effects are still its own.
    const source = countdown ?? previous;

    for (const effect of this.pendingEffects.splice(0)) {
      if (effect.type === "cue") this.playCue(effect.cue, source!.isOwner);
      else if (effect.type === "send") services.watch?.sendMessage(formatWatchMessage(effect.message));
      // Queued ahead of updateResources, so that the trip holds GPS before the countdown releases it.
      else if (startsRecording(source))
        this.enqueueUpdate(() => recorder.startRecordingAt(effect.gunT)).catch(() => undefined);
    }
    if (countdown === previous) return;
    this.hasChanged = true;
    this.state.setState({ countdown });
    clearInterval(this.timer);
    if (countdown) this.timer = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    void this.updateResources();
  }

  private playCue({ haptic, words }: Cue, isAudible: boolean): void {
    const audio = haptic === "gun" ? ({ sound: "horn" } as const) : { words };
    this.context.announcer.playAnnouncement({
      hapticPatternMs: HAPTIC_PATTERNS[haptic],
      ...(isAudible && audio),
    });
  }

  private updateResources(): Promise<void> {
    const { services, announcer, recorder } = this.context;
    const { countdown } = this.state.getState();
    return this.enqueueUpdate(async () => {
      await this.slot.writeValue(countdown);
      // GPS is also what keeps Android from suspending the app, so a host who does not sail needs it too.
      await recorder.gps.setDemand("countdown", countdown?.isOwner ?? false);
      await announcer.setDemand("countdown", countdown !== null);
      const notificationUpdate = countdown
        ? services.notifications.showNotification({
            title: `Gun at ${timeToTheSecond(getGunT(countdown))}`,
            body: "The countdown is running. Listen for the horn.",
          })
        : services.notifications.dismissNotification();
      // The countdown does not depend on the notification, which the user may have refused.
      await notificationUpdate.catch(() => undefined);
    });
  }
}
