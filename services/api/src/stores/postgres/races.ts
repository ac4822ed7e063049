import type { RaceStore } from "../raceStore";
import type { SqlClient } from "./sqlClient";

const SELECT_RACE = "SELECT *, (SELECT display_name FROM users WHERE id = host_id) AS host_name FROM races";

export function createRaceStore(sql: SqlClient): RaceStore {
  async function queryIds(text: string, values: unknown[]): Promise<string[]> {
    return (await sql.queryRows<{ id: string }>(text, values)).map(({ id }) => id);
  }

  return {
    insertRace: (race) => sql.insertRow("races", race),
    updateRace: (id, changes) => sql.updateRows("races", { id }, changes),
    findRace: (id) => sql.queryRow(`${SELECT_RACE} WHERE id = $1`, [id]),

    findRaceInRoom: (roomId, raceNumber) =>
      sql.queryRow(
        `${SELECT_RACE} WHERE room_id = $1 AND race_number = coalesce($2, race_number)
         ORDER BY race_number DESC LIMIT 1`,
        [roomId, raceNumber],
      ),

    listDueRaceIds: (now) =>
      queryIds(
        `SELECT id FROM races WHERE ended_at IS NULL AND deadline_t <= $1
         UNION SELECT race_id FROM race_entries WHERE NOT is_reconciled`,
        [now],
      ),

    listRaceIdsOfUser: (userId) =>
      queryIds(
        "SELECT id FROM races WHERE host_id = $1 UNION SELECT race_id FROM race_entries WHERE user_id = $1",
        [userId],
      ),

    deleteRacesEndedBefore: (t) => sql.execute("DELETE FROM races WHERE ended_at <= $1", [t]),

    listEntries: (raceId) =>
      sql.queryRows(
        `SELECT race_entries.*, display_name FROM race_entries JOIN users ON users.id = user_id
         WHERE race_id = $1 ORDER BY track_id`,
        [raceId],
      ),

    insertEntry: (entry) => sql.insertRow("race_entries", entry),
    updateEntries: (filter, changes) => sql.updateRows("race_entries", filter, changes),

    deleteEntry: ({ raceId, userId }) =>
      sql.execute("DELETE FROM race_entries WHERE race_id = $1 AND user_id = $2", [raceId, userId]),

    saveProgress: ({ raceId, userId }, progress) =>
      sql.execute(
        `UPDATE race_entries SET is_reconciled = false, fix_count = $4, last_fix_t = $5, start_t = $6,
           finish_t = $7, rounding_times = $8, last_finish_crossing_t = $9, is_mark_missed = $10,
           is_over_early = $11, is_estimated = $12
         WHERE race_id = $1 AND user_id = $2 AND gun_version = $3 AND fix_count <= $4`,
        [
          raceId,
          userId,
          progress.gunVersion,
          progress.fixCount,
          progress.lastFixT,
          progress.startT,
          progress.finishT,
          progress.roundingTimes,
          progress.lastFinishCrossingT,
          progress.isMarkMissed,
          progress.isOverEarly,
          progress.isEstimated,
        ],
        "save_progress",
      ),

    markEntriesReconciled: (raceId) =>
      sql.updateRows("race_entries", { raceId, isReconciled: false }, { isReconciled: true }),
  };
}
