import { ApiError, type RaceEntry, type RaceRoom, raceSchema, courseSchema } from "@tackwake/contracts";
import { getBoatResult, SECOND_MS } from "@tackwake/sailing";
import type { StoredCourse } from "../stores/courseStore";
import type { StoredEntry, StoredRace } from "../stores/raceStore";
import type { Stores } from "../stores/stores";

/** A track that stops more than this before the end of the race is incomplete. */
const MAX_TRACK_SHORTFALL_MS = 10 * SECOND_MS;

/** Everything stored about one race, except its positions. */
export interface RaceData {
  kind: "race";
  race: StoredRace;
  course: StoredCourse;
  entries: StoredEntry[];
}

export function createRaceNotFoundError(): ApiError {
  return new ApiError("room_not_found", "No race with this id is visible to the user");
}

export async function loadRaceData(stores: Stores, raceId: string): Promise<RaceData> {
  const race = await stores.races.findRace(raceId);
  if (!race) throw createRaceNotFoundError();
  return loadRaceDetails(stores, race);
}

export async function loadRaceDetails(stores: Stores, race: StoredRace): Promise<RaceData> {
  const course = await stores.courses.findCourse(race.courseId);
  return { kind: "race", race, course: course!, entries: await stores.races.listEntries(race.id) };
}

export function isHostOrEntrant({ race, entries }: RaceData, userId: string): boolean {
  return race.hostId === userId || entries.some((entry) => entry.userId === userId && !entry.isRemoved);
}

function toRaceEntry(entry: StoredEntry, { endedAt, gunT }: StoredRace): RaceEntry {
  const { raceId, userId, displayName, trackId, startT, roundingTimes, lastFinishCrossingT, isEstimated } =
    entry;
  const isSetByHost = entry.hostResult !== null;
  const isResultKnown = isSetByHost || entry.isTrackComplete || entry.finishT !== null;
  const isTrackShort = endedAt !== null && (entry.lastFixT ?? 0) < endedAt - MAX_TRACK_SHORTFALL_MS;
  return {
    raceId,
    userId,
    displayName,
    trackId,
    ...getBoatResult(entry, endedAt),
    startT,
    nextMark: roundingTimes.length,
    roundingTimes,
    lastFinishCrossingT,
    isEstimated,
    isSetByHost,
    isAwaitingData: gunT !== null && isTrackShort && !isResultKnown,
  };
}

/** The part of `data` that clients see. Parsing strips the server's own fields. */
export function toRaceRoom({ race, course, entries }: RaceData): RaceRoom {
  return {
    kind: "race",
    race: raceSchema.parse(race),
    course: courseSchema.parse(course),
    entries: entries.filter(({ isRemoved }) => !isRemoved).map((entry) => toRaceEntry(entry, race)),
  };
}
