import { DAY_MS } from "@tackwake/sailing";
import { day, timeOfDay } from "../../format/times";
import type { Trip } from "../../storage/trips";
import { countedSpan } from "./tripAnalysis";

export const LONGEST_TRIP_NAME = 80;

export function tripName(trip: Trip, now: number): string {
  return trip.name ?? day(countedSpan(trip).fromT, now);
}

/** Cuts between characters, never through an emoji's two halves. */
export function shortened(text: string, length: number): string {
  return [...text.slice(0, 2 * length)].slice(0, length).join("").trim();
}

/** The date, unless the name already is the date, and the hours. */
export function tripTimes(trip: Trip, now: number): string {
  const { fromT, toT } = countedSpan(trip);
  const endDay = toT - fromT >= DAY_MS ? `${day(toT, now)} ` : "";
  const hours = `${timeOfDay(fromT)} – ${endDay}${timeOfDay(toT)}`;
  return trip.name === null ? hours : `${day(fromT, now)} · ${hours}`;
}
