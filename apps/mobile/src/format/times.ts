import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { DateTime, Duration } from "luxon";
import type { Reading } from "./units";

function local(t: number): DateTime {
  // For this locale Luxon has the names built in, and does not call the slow Intl.
  return DateTime.fromMillis(t, { locale: "en-US" });
}

/** Wed 14 July, with the year if it is not this one. */
export function day(t: number, now: number): string {
  return local(t).toFormat(local(t).hasSame(local(now), "year") ? "ccc d LLLL" : "ccc d LLL yyyy");
}

export function isoDay(t: number): string {
  return local(t).toFormat("yyyy-LL-dd");
}

export function timeOfDay(t: number): string {
  return local(t).toFormat("HH:mm");
}

export function timeToTheSecond(t: number): string {
  return local(t).toFormat("HH:mm:ss");
}

/** 38:12 or 1:12:05 */
export function stopwatch(durationS: number): string {
  const seconds = Math.max(0, Math.floor(durationS));
  return Duration.fromObject({ seconds }).toFormat(seconds < 3600 ? "m:ss" : "h:mm:ss");
}

/** 38:12 min or 1:12 h */
export function duration(seconds: number): Reading {
  if (seconds < 3600) return { value: stopwatch(seconds), unit: "min" };
  return { value: Duration.fromObject({ seconds }).toFormat("h:mm"), unit: "h" };
}

/** 4 min or 47 h */
export function roughly(spanMs: number): string {
  const minutes = Math.max(1, Math.round(spanMs / MINUTE_MS));
  return minutes < 60 ? `${minutes} min` : `${Math.round(spanMs / HOUR_MS)} h`;
}

export function ago(ageMs: number): string {
  return ageMs < MINUTE_MS ? "just now" : `${roughly(ageMs)} ago`;
}
