import type { TrackStore } from "../roomStore";
import type { SqlClient } from "./sqlClient";

const POSITION_COLUMNS = "track_id, t, lat, lon, speed_kn, cog_deg";

const APPEND_BATCHES = `
  WITH updated_tracks AS (
    UPDATE tracks
    SET acked_seq = greatest(tracks.acked_seq, batch.acked_seq), position_count = position_count + batch.size
    FROM (
      SELECT id, max(acked_seq) AS acked_seq, sum(size) AS size, max(newest_t) AS newest_t
      FROM unnest($1::integer[], $2::integer[], $3::integer[], $4::bigint[]) AS batch (id, acked_seq, size, newest_t)
      GROUP BY id
    ) AS batch
    WHERE tracks.id = batch.id
    RETURNING tracks.id, live_session_id, newest_t
  ), updated_sessions AS (
    UPDATE live_sessions SET last_point_at = greatest(last_point_at, newest_t)
    FROM updated_tracks WHERE live_sessions.id = live_session_id
  )
  INSERT INTO positions (is_preview, ${POSITION_COLUMNS})
  SELECT * FROM unnest($5::boolean[], $6::integer[], $7::bigint[], $8::float8[], $9::float8[], $10::float8[], $11::float8[])
    AS new_position (is_preview, track_id)
  WHERE track_id IN (SELECT id FROM updated_tracks)
  ON CONFLICT DO NOTHING`;

export function createTrackStore(sql: SqlClient): TrackStore {
  return {
    async insertTrack(parent, ackedSeq) {
      const parentIds = "raceId" in parent ? [parent.raceId, null] : [null, parent.liveSessionId];
      const row = await sql.queryRow<{ id: number }>(
        "INSERT INTO tracks (race_id, live_session_id, acked_seq) VALUES ($1, $2, $3) RETURNING id",
        [...parentIds, ackedSeq],
      );
      return row!.id;
    },

    findTrack: (id) => sql.queryRow("SELECT acked_seq, position_count FROM tracks WHERE id = $1", [id]),
    resetAckedSeq: (id, ackedSeq) => sql.updateRows("tracks", { id }, { ackedSeq }),
    deleteTrack: (id) => sql.execute("DELETE FROM tracks WHERE id = $1", [id]),

    deleteTracksOfRacesEndedBefore: (t) =>
      sql.execute("DELETE FROM tracks USING races WHERE races.id = race_id AND ended_at <= $1", [t]),

    appendBatches(batches) {
      const positions = batches.flatMap((batch) => batch.positions);
      const columns = [
        batches.map((batch) => batch.trackId),
        batches.map((batch) => batch.ackedSeq),
        batches.map((batch) => batch.positions.length),
        batches.map((batch) => batch.positions.at(-1)?.t ?? null),
        batches.flatMap((batch) => batch.positions.map(() => batch.isPreview)),
        batches.flatMap((batch) => batch.positions.map(() => batch.trackId)),
        positions.map(({ t }) => t),
        positions.map(({ lat }) => lat),
        positions.map(({ lon }) => lon),
        positions.map(({ speedKn }) => speedKn),
        positions.map(({ cogDeg }) => cogDeg),
      ];
      return sql.execute(APPEND_BATCHES, columns, "append_batches");
    },

    listLatestPositions: (trackIds) =>
      sql.queryRows(
        `SELECT latest.* FROM unnest($1::integer[]) AS id,
           LATERAL (SELECT ${POSITION_COLUMNS} FROM positions WHERE track_id = id ORDER BY t DESC LIMIT 1) AS latest`,
        [trackIds],
      ),

    listPositions: (trackIds, after, limit) =>
      sql.queryRows(
        `SELECT ${POSITION_COLUMNS} FROM positions
         WHERE track_id = ANY ($1) AND (track_id, t) > ($2, $3) AND NOT is_preview
         ORDER BY track_id, t LIMIT $4`,
        [trackIds.filter((id) => id >= (after?.trackId ?? 0)), after?.trackId ?? 0, after?.t ?? 0, limit],
      ),
  };
}
