import type { LeaderboardStore } from "../courseStore";
import type { SqlClient } from "./sqlClient";

/** The entries of course $1 that have not expired at time $2. */
const CURRENT_ENTRIES = `(SELECT user_id, elapsed_s, achieved_at FROM leaderboard_entries
  WHERE course_id = $1 AND (expires_at IS NULL OR expires_at > $2))`;
const RANK_ORDER = "elapsed_s, achieved_at, user_id";
const DISPLAY_NAME = "(SELECT display_name FROM users WHERE id = user_id)";

export function createLeaderboardStore(sql: SqlClient): LeaderboardStore {
  return {
    saveIfFaster: ({ courseId, userId, tripId, raceId, elapsedS, achievedAt, expiresAt }, now) =>
      sql.execute(
        `INSERT INTO leaderboard_entries AS stored
           (course_id, user_id, trip_id, race_id, elapsed_s, achieved_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (course_id, user_id) DO UPDATE
           SET (trip_id, race_id, elapsed_s, achieved_at, expires_at) = ($3, $4, $5, $6, $7)
           WHERE $5 < stored.elapsed_s OR stored.expires_at <= $8`,
        [courseId, userId, tripId, raceId, elapsedS, achievedAt, expiresAt, now],
      ),

    listRows: (courseId, { offset, limit }, now) =>
      sql.queryRows(
        `SELECT *, ${DISPLAY_NAME}, $3 + row_number() OVER (ORDER BY ${RANK_ORDER}) AS rank
         FROM (SELECT * FROM ${CURRENT_ENTRIES} AS entries ORDER BY ${RANK_ORDER} OFFSET $3 LIMIT $4) AS page
         ORDER BY ${RANK_ORDER}`,
        [courseId, now, offset, limit],
      ),

    findRow: (courseId, userId, now) =>
      sql.queryRow(
        `SELECT *, ${DISPLAY_NAME},
           (SELECT count(*) FROM ${CURRENT_ENTRIES} AS entries
            WHERE (${RANK_ORDER}) <= (own.elapsed_s, own.achieved_at, own.user_id)) AS rank
         FROM ${CURRENT_ENTRIES} AS own WHERE user_id = $3`,
        [courseId, now, userId],
      ),

    setTripExpiry: (userId, tripId, expiresAt) =>
      sql.updateRows("leaderboard_entries", { userId, tripId }, { expiresAt }),

    deleteTripEntries: (userId, tripId) =>
      sql.execute("DELETE FROM leaderboard_entries WHERE user_id = $1 AND trip_id = $2", [userId, tripId]),

    deleteRaceEntries: (raceId) =>
      sql.execute("DELETE FROM leaderboard_entries WHERE race_id = $1", [raceId]),

    deleteExpiredEntries: (now) =>
      sql.execute("DELETE FROM leaderboard_entries WHERE expires_at <= $1", [now]),
  };
}
