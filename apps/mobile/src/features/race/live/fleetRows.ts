import type { RaceEntry } from "@tackwake/contracts";
import { getStandings, isStillRacing, type Standing } from "@tackwake/sailing";
import { inWords, type Units } from "../../../format/units";
import { type BoatPose, type FleetTracks, getBoatPose, isSilent } from "../fleet/boatPose";
import { formatAge } from "../fleet/fleetDrawing";
import { formatEntryResult, getResultRows, type ResultRow } from "../results/resultRows";
import type { RaceView } from "./raceView";

type TrackedEntry = RaceEntry & { position: BoatPose | null };

function formatStanding({ boat, rank, gapM }: Standing<TrackedEntry>, gunT: number, units: Units): string {
  if (gapM !== null) return rank === 1 ? "Leader" : `+${inWords(units.distance(gapM))}`;
  return isStillRacing(boat) && boat.reason === null ? "No data" : formatEntryResult(boat, gunT);
}

function formatMotion({ position, ...entry }: TrackedEntry, units: Units): string {
  if (!isStillRacing(entry)) return entry.status === "finished" ? "Finished" : "";
  if (!position) return "";
  return isSilent(position) ? formatAge(position.ageMs) : inWords(units.speed(position.speedKn));
}

/** The sheet's list for the race's phase: readiness before the gun, then standings, then results. */
export function getFleetRows(
  { room, phase, serverT }: RaceView,
  tracks: FleetTracks,
  units: Units,
): ResultRow[] {
  if (phase === "finished") return getResultRows(room);
  const boats = room.entries.map((entry) => ({
    ...entry,
    position: getBoatPose(tracks.get(entry.trackId), serverT),
  }));
  if (phase !== "racing") {
    return boats.map((boat) => ({
      entry: boat,
      rank: null,
      note: boat.userId === room.race.hostId ? "Host" : "",
      result: boat.position && !isSilent(boat.position) ? "GPS ready" : "No GPS",
    }));
  }
  return getStandings(room.course, boats).map((standing) => ({
    entry: standing.boat,
    rank: standing.rank,
    note: formatMotion(standing.boat, units),
    result: formatStanding(standing, room.race.gunT!, units),
  }));
}
