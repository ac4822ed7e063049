import type { CountdownAction, Schedule } from "./adjustments";
import type { CountdownLengthS, Cue } from "./cues";

/** One reading of both clocks. `uptimeMs` is monotonic and includes device sleep. */
export interface Instant {
  uptimeMs: number;
  wallT: number;
}

export interface Countdown {
  id: string;
  /** False on the device that mirrors it. */
  isOwner: boolean;
  lengthS: CountdownLengthS;
  /** Incremented by each action. */
  revision: number;
  schedule: Schedule;
  /** The moment of arming on the uptime clock, which drives the cues. */
  armedUptimeMs: number;
  /** The same moment on the wall clock, from which `armedUptimeMs` is rebuilt after a restart. */
  armedT: number;
}

/** From owner to mirror. */
export interface CountdownMessage {
  type: "countdown";
  id: string;
  revision: number;
  lengthS: CountdownLengthS;
  /** Time since arming when the message was sent. */
  sentAtMs: number;
  schedule: Schedule;
  /** The `uptimeMs` of the ping that this message answers, or null. */
  pingUptimeMs: number | null;
}

/** Asks the other device for its countdown. The answer also measures the link's latency. */
export interface PingMessage {
  type: "ping";
  uptimeMs: number;
}

/** From mirror to owner. */
export interface RequestMessage {
  type: "request";
  id: string;
  /** The revision that the action applies to, which makes a repeated request a no-op. */
  revision: number;
  action: CountdownAction;
  atMs: number;
}

export type CountdownLinkMessage = CountdownMessage | PingMessage | RequestMessage;

export type CountdownEffect =
  | { type: "cue"; cue: Cue }
  /** Emitted on the owner only, however late the gun is noticed. */
  | { type: "startRecording"; gunT: number }
  | { type: "send"; message: CountdownLinkMessage };

export function getRemainingMs({ armedUptimeMs, schedule }: Countdown, uptimeMs: number): number {
  return armedUptimeMs + schedule.gunAtMs - uptimeMs;
}

export function getGunT({ armedT, schedule }: Countdown): number {
  return armedT + schedule.gunAtMs;
}
