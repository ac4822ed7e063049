import { MINUTE_MS, SECOND_MS } from "../units";
import { applyAction, type CountdownAction, type Schedule } from "./adjustments";
import {
  type Countdown,
  type CountdownEffect,
  type CountdownLinkMessage,
  type CountdownMessage,
  getGunT,
  getRemainingMs,
  type Instant,
  type RequestMessage,
} from "./countdown";
import { type CountdownLengthS, createAdjustmentCue, CUES } from "./cues";

/** A cue noticed later than this is skipped. */
const MAX_CUE_DELAY_MS = 500;
/** A gun noticed later than this, as after a flat battery, starts no recording. */
const MAX_GUN_DELAY_MS = 30 * MINUTE_MS;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const MAX_ROUND_TRIP_MS = 1500;
const REQUEST_TIMEOUT_MS = 3 * SECOND_MS;
const WALL_CLOCK_TOLERANCE_MS = SECOND_MS;

/**
 * The countdown state machine of one device. The Swift and Kotlin cores implement the same one,
 * and test/watch/vectors holds the cases that all three pass.
 */
export class CountdownEngine {
  /** A cancelled countdown is retained, so that the owner can report it and the mirror recognises its id. */
  private countdown: Countdown | null = null;
  /** Cues with this `remainingS` or more are done. 0 once the gun has passed. */
  private lastCueS = 0;
  private lastHeartbeatUptimeMs = 0;
  /** Mirror only: the shortest ping so far, the owner's newest revision, and the time of the last request. */
  private roundTripMs = MAX_ROUND_TRIP_MS;
  private confirmedRevision = 0;
  private requestUptimeMs: number | null = null;

  constructor(private readonly emit: (effect: CountdownEffect) => void) {}

  /** The countdown to display and persist. The object changes identity whenever it must be saved. */
  getActiveCountdown(): Countdown | null {
    return this.lastCueS > 0 && this.countdown?.schedule.status !== "cancelled" ? this.countdown : null;
  }

  /** Does nothing while a countdown is active. */
  armCountdown(id: string, lengthS: CountdownLengthS, now: Instant): void {
    if (this.getActiveCountdown()) return;
    this.activateCountdown(createOwnedCountdown(id, lengthS, "running", 0, now), now);
    this.lastCueS = lengthS + 1;
    this.emitDueCue(now);
    this.sendState(null, now);
  }

  /** Replaces any countdown with a race's, whose gun is `remainingMs` away. Used on the phone only. */
  armLockedCountdown(id: string, lengthS: CountdownLengthS, remainingMs: number, now: Instant): void {
    const elapsedMs = lengthS * SECOND_MS - remainingMs;
    this.activateCountdown(createOwnedCountdown(id, lengthS, "locked", elapsedMs, now), now);
    this.announceRemainingTime(now);
    this.sendState(null, now);
  }

  /** For a postponement or recall. Used on the phone only. */
  cancelLockedCountdown(now: Instant): void {
    const active = this.getActiveCountdown();
    if (active?.schedule.status !== "locked") return;
    this.updateSchedule({ ...active.schedule, status: "cancelled" }, active.revision + 1, now);
    this.sendState(null, now);
  }

  /** Resumes a countdown saved by an earlier process, whose uptime clock may have had another origin. */
  restoreCountdown(saved: Omit<Countdown, "armedUptimeMs">, now: Instant): void {
    this.activateCountdown({ ...saved, armedUptimeMs: now.uptimeMs - (now.wallT - saved.armedT) }, now);
    this.emitDueCue(now);
  }

  /** `now` is the moment of touch-down. A mirror applies the action at once and asks the owner to confirm it. */
  performAction(action: CountdownAction, now: Instant): void {
    const active = this.getActiveCountdown();
    if (!active) return;
    const atMs = now.uptimeMs - active.armedUptimeMs;
    const schedule = applyAction(active.schedule, action, atMs);
    if (!schedule) return;
    this.updateSchedule(schedule, active.revision + 1, now);
    if (active.isOwner) return this.sendState(null, now);
    this.requestUptimeMs = now.uptimeMs;
    this.sendMessage({ type: "request", id: active.id, revision: active.revision, action, atMs });
  }

  /** Call it at least every 100 ms while a countdown is active. */
  handleTick(now: Instant): void {
    if (!this.getActiveCountdown()) return;
    this.trackWallClock(now);
    this.emitDueCue(now);
    const active = this.getActiveCountdown();
    if (!active || now.uptimeMs - this.lastHeartbeatUptimeMs < HEARTBEAT_INTERVAL_MS) return;
    this.lastHeartbeatUptimeMs = now.uptimeMs;
    if (active.isOwner) this.sendState(null, now);
    else this.sendPing(now);
  }

  /** Call it when the app opens and when the other device becomes reachable. */
  sendPing({ uptimeMs }: Instant): void {
    this.sendMessage({ type: "ping", uptimeMs });
  }

  handleMessage(message: CountdownLinkMessage, now: Instant): void {
    if (message.type === "ping") this.sendState(message.uptimeMs, now);
    else if (message.type === "request") this.handleRequest(message, now);
    else if (message.id === this.countdown?.id) this.updateMirror(message, now);
    else this.adoptCountdown(message, now);
  }

  private handleRequest({ id, revision, action, atMs }: RequestMessage, now: Instant): void {
    const active = this.getActiveCountdown();
    if (!active?.isOwner || active.id !== id || active.revision !== revision) return;
    const elapsedMs = now.uptimeMs - active.armedUptimeMs;
    if (Math.abs(elapsedMs - atMs) > REQUEST_TIMEOUT_MS) return;
    const schedule = applyAction(active.schedule, action, atMs);
    if (!schedule) return;
    this.updateSchedule(schedule, revision + 1, now);
    this.sendState(null, now);
  }

  private adoptCountdown(message: CountdownMessage, now: Instant): void {
    const { id, revision, lengthS, schedule, sentAtMs } = message;
    if (this.getActiveCountdown()?.isOwner && schedule.status !== "locked") return;
    if (schedule.status === "cancelled" || sentAtMs >= schedule.gunAtMs) return;
    // The age of a message is known only when it answers a recent ping.
    const roundTripMs = measureRoundTripMs(message, MAX_ROUND_TRIP_MS, now);
    if (roundTripMs === null) return message.pingUptimeMs === null ? this.sendPing(now) : undefined;

    const armed = getArmedTimes(sentAtMs + Math.floor(roundTripMs / 2), now);
    this.activateCountdown({ id, isOwner: false, lengthS, revision, schedule, ...armed }, now);
    this.roundTripMs = roundTripMs;
    this.confirmedRevision = revision;
    this.announceRemainingTime(now);
  }

  private updateMirror(message: CountdownMessage, now: Instant): void {
    const mirror = this.countdown!;
    if (mirror.isOwner || message.revision < this.confirmedRevision) return;
    const roundTripMs = measureRoundTripMs(message, this.roundTripMs - 1, now);
    if (roundTripMs !== null) {
      this.roundTripMs = roundTripMs;
      this.countdown = { ...mirror, ...getArmedTimes(message.sentAtMs + Math.floor(roundTripMs / 2), now) };
    }
    this.confirmedRevision = message.revision;
    const isRequestPending =
      this.requestUptimeMs !== null && now.uptimeMs - this.requestUptimeMs <= REQUEST_TIMEOUT_MS;
    if (isRequestPending && message.revision < mirror.revision) return;
    this.updateSchedule(message.schedule, message.revision, now);
  }

  private activateCountdown(countdown: Countdown, now: Instant): void {
    this.countdown = countdown;
    // Past cues count as done, except the gun, which emitDueCue must still process.
    this.lastCueS = Math.max(1, Math.ceil(getRemainingMs(countdown, now.uptimeMs) / SECOND_MS));
    this.lastHeartbeatUptimeMs = now.uptimeMs;
    this.roundTripMs = MAX_ROUND_TRIP_MS;
    this.confirmedRevision = 0;
    this.requestUptimeMs = null;
  }

  private updateSchedule(schedule: Schedule, revision: number, now: Instant): void {
    const previous = this.countdown!.schedule;
    this.countdown = { ...this.countdown!, schedule, revision };
    if (schedule.status === "cancelled") return;
    if (schedule.gunAtMs !== previous.gunAtMs || previous.status === "cancelled") {
      this.announceRemainingTime(now);
    }
  }

  private announceRemainingTime(now: Instant): void {
    const remainingS = Math.round(getRemainingMs(this.countdown!, now.uptimeMs) / SECOND_MS);
    if (remainingS < 1) return;
    this.lastCueS = remainingS;
    this.emit({ type: "cue", cue: createAdjustmentCue(remainingS) });
  }

  private trackWallClock(now: Instant): void {
    const countdown = this.countdown!;
    const armedT = now.wallT - (now.uptimeMs - countdown.armedUptimeMs);
    if (Math.abs(armedT - countdown.armedT) >= WALL_CLOCK_TOLERANCE_MS) {
      this.countdown = { ...countdown, armedT };
    }
  }

  private emitDueCue(now: Instant): void {
    const countdown = this.countdown!;
    const remainingMs = getRemainingMs(countdown, now.uptimeMs);
    const cue = CUES.findLast(({ remainingS }) => remainingS * SECOND_MS >= remainingMs);
    if (!cue || cue.remainingS >= this.lastCueS) return;
    this.lastCueS = cue.remainingS;
    const delayMs = cue.remainingS * SECOND_MS - remainingMs;
    if (delayMs <= MAX_CUE_DELAY_MS) this.emit({ type: "cue", cue });
    if (cue.remainingS === 0 && countdown.isOwner && delayMs <= MAX_GUN_DELAY_MS) {
      this.emit({ type: "startRecording", gunT: getGunT(countdown) });
    }
  }

  private sendState(pingUptimeMs: number | null, now: Instant): void {
    if (!this.countdown?.isOwner) return;
    const { id, revision, lengthS, schedule, armedUptimeMs } = this.countdown;
    const sentAtMs = now.uptimeMs - armedUptimeMs;
    this.sendMessage({ type: "countdown", id, revision, lengthS, sentAtMs, schedule, pingUptimeMs });
  }

  private sendMessage(message: CountdownLinkMessage): void {
    this.emit({ type: "send", message });
  }
}

function getArmedTimes(elapsedMs: number, now: Instant): Pick<Countdown, "armedUptimeMs" | "armedT"> {
  return { armedUptimeMs: now.uptimeMs - elapsedMs, armedT: now.wallT - elapsedMs };
}

function createOwnedCountdown(
  id: string,
  lengthS: CountdownLengthS,
  status: Schedule["status"],
  elapsedMs: number,
  now: Instant,
): Countdown {
  const schedule = { status, gunAtMs: lengthS * SECOND_MS, undoGunAtMs: 0, undoExpiresAtMs: 0 };
  return { id, isOwner: true, lengthS, revision: 0, schedule, ...getArmedTimes(elapsedMs, now) };
}

/** Returns null unless `message` answers a ping sent at most `limitMs` ago. */
function measureRoundTripMs(
  { pingUptimeMs }: CountdownMessage,
  limitMs: number,
  now: Instant,
): number | null {
  if (pingUptimeMs === null) return null;
  const roundTripMs = now.uptimeMs - pingUptimeMs;
  return roundTripMs >= 0 && roundTripMs <= limitMs ? roundTripMs : null;
}
