import type { RaceEntry, RaceRoom } from "@tackwake/contracts";
import { getElapsedS, getStandings, isCleanFinish, type ResultReason } from "@tackwake/sailing";
import { day, stopwatch } from "../../../format/times";

const REASON_CODES: Record<ResultReason, string> = { ocs: "OCS", dns: "DNS", dsq: "DSQ", retired: "Retired" };

export interface ResultRow {
  entry: RaceEntry;
  rank: number | null;
  /** The time from the gun, or why there is none. */
  result: string;
  /** The gap to the winner and any qualification. */
  note: string;
}

export function formatEntryResult(entry: RaceEntry, gunT: number): string {
  if (isCleanFinish(entry)) return stopwatch(getElapsedS({ startT: gunT, finishT: entry.finishT }));
  if (entry.isAwaitingData) return "No data";
  return entry.reason ? REASON_CODES[entry.reason] : "DNF";
}

/** Empty for a race that ended without a gun. */
export function getResultRows({ race: { gunT }, course, entries }: RaceRoom): ResultRow[] {
  if (gunT === null) return [];
  const standings = getStandings(
    course,
    entries.map((entry) => ({ ...entry, position: null })),
  );
  const getRaceTimeS = (finishT: number): number => getElapsedS({ startT: gunT, finishT });
  return standings.map(({ boat, rank }) => {
    const notes = [
      rank !== null &&
        rank > 1 &&
        `+${stopwatch(getRaceTimeS(boat.finishT!) - getRaceTimeS(standings[0]!.boat.finishT!))}`,
      rank === null && boat.finishT !== null && `sailed ${stopwatch(getRaceTimeS(boat.finishT))}`,
      boat.isSetByHost ? "set by host" : boat.isEstimated && "estimated",
    ];
    return {
      entry: boat,
      rank,
      result: formatEntryResult(boat, gunT),
      note: notes.filter(Boolean).join(" · "),
    };
  });
}

export function isProvisional({ entries }: RaceRoom): boolean {
  return entries.some(({ isAwaitingData }) => isAwaitingData);
}

export function formatResults(room: RaceRoom, now: number): string {
  const { course, race } = room;
  const heading = `${course.name}, race ${race.raceNumber}, ${day(race.gunT ?? race.createdAt, now)}`;
  const lines = getResultRows(room).map(
    ({ entry, rank, result, note }) =>
      `${rank === null ? "–" : `${rank}.`} ${entry.displayName}  ${result}${note && ` (${note})`}`,
  );
  return [isProvisional(room) ? `${heading} (provisional)` : heading, ...lines].join("\n");
}
