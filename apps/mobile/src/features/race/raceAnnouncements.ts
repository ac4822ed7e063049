import type { RaceRoom } from "@tackwake/contracts";
import { ALERT, type Announcement, CONFIRMATION } from "../../platform/sound/announcer";
import { findEntry } from "./participation";

const SIGNAL_WORDS = {
  postponed: "Startverschiebung",
  recalled: "Allgemeiner Rückruf",
  abandoned: "Wettfahrt abgebrochen",
};
const RESULT_WORDS = {
  ocs: "Frühstart",
  dns: "Nicht gestartet",
  dsq: "Disqualifiziert",
  retired: "Aufgegeben",
};

export const REMOVAL_ANNOUNCEMENT: Announcement = { ...ALERT, words: "Aus der Wettfahrt genommen" };

/** Returns what a sailor must hear about the change from `previous` to `room`, or null. */
export function getRaceAnnouncement(previous: RaceRoom, room: RaceRoom, userId: string): Announcement | null {
  const { id, signal, state, courseId } = room.race;
  if (id !== previous.race.id) return { ...CONFIRMATION, words: "Neue Wettfahrt" };
  if (signal && signal !== previous.race.signal) return { ...ALERT, words: SIGNAL_WORDS[signal] };
  if (courseId !== previous.race.courseId) return { ...CONFIRMATION, words: "Neue Bahn" };

  const before = findEntry(previous, userId);
  const entry = findEntry(room, userId);
  if (entry?.isSetByHost && !(before?.isSetByHost && before.reason === entry.reason)) {
    return entry.reason
      ? { ...ALERT, words: `Wertung: ${RESULT_WORDS[entry.reason]}` }
      : { ...CONFIRMATION, words: "Wertung: Im Ziel" };
  }
  return state === "finished" && previous.race.state !== "finished"
    ? { ...CONFIRMATION, words: "Wettfahrt beendet" }
    : null;
}
