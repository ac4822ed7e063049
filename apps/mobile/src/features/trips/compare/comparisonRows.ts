import { type ManeuverType, summariseManeuvers } from "@tackwake/sailing";
import { compassPoint } from "../../../format/directions";
import { duration } from "../../../format/times";
import { inWords, metres, NO_READING, percent, type Reading, type Units } from "../../../format/units";
import type { TripDetails } from "../tripRepository";

function formatOptional(value: number | null, toReading: (value: number) => Reading): string {
  return inWords(value === null ? NO_READING : toReading(value));
}

/** One trip's column of the comparison, by row label. */
export function getComparisonValues({ trip, maneuvers }: TripDetails, units: Units): Record<string, string> {
  function getManeuverValues(type: ManeuverType, name: string): Record<string, string> {
    const { count, retentionPct, lostM } = summariseManeuvers(maneuvers, type);
    // Without wind there are only turns, so zero tacks would be a wrong result.
    const isKnown = (type === "turn") === (trip.windBasis === "none");
    return {
      [`${name}s`]: isKnown ? String(count) : NO_READING.value,
      [`${name} retention`]: formatOptional(retentionPct, percent),
      [`Lost per ${type}`]: formatOptional(lostM, metres),
    };
  }

  return {
    "Max speed": inWords(units.speed(trip.maxSpeedKn)),
    "Average speed": inWords(units.speed(trip.avgSpeedKn)),
    Distance: inWords(units.distance(trip.distanceM)),
    Duration: inWords(duration(trip.durationS)),
    ...getManeuverValues("tack", "Tack"),
    ...getManeuverValues("gybe", "Gybe"),
    ...getManeuverValues("turn", "Turn"),
    "Average wind": formatOptional(trip.windAvgKn, (speedKn) => units.speed(speedKn, 0)),
    Gusts: formatOptional(trip.gustMaxKn, (speedKn) => units.speed(speedKn, 0)),
    "Wind from": formatOptional(trip.windDirPrevDeg ?? trip.sailorWindDeg, (deg) => ({
      value: compassPoint(deg),
    })),
  };
}
