import type { RoomStore, ShareStore } from "../roomStore";
import type { SqlClient } from "./sqlClient";

export function createRoomStore(sql: SqlClient): RoomStore {
  return {
    insertRoom: (room) => sql.insertRow("rooms", room),

    findRoom: (field, value) =>
      sql.queryRow(
        `SELECT rooms.*, code FROM rooms LEFT JOIN room_codes ON room_id = id WHERE ${field} = $1`,
        [value],
      ),

    setClosingTime: (id, closesAt) => sql.updateRows("rooms", { id }, { closesAt }),

    async claimCode(roomId, code) {
      const inserted = await sql.queryRow(
        "INSERT INTO room_codes (code, room_id) VALUES ($1, $2) ON CONFLICT (code) DO NOTHING RETURNING code",
        [code, roomId],
      );
      return inserted !== null;
    },

    // FOR UPDATE waits for a "Race again" that is reopening the room, and then skips that room.
    releaseCodesClosedBefore: (t) =>
      sql.execute(
        "DELETE FROM room_codes WHERE room_id IN (SELECT id FROM rooms WHERE closes_at <= $1 FOR UPDATE)",
        [t],
      ),

    deleteRoomsClosedBefore: (kind, t) =>
      sql.execute("DELETE FROM rooms WHERE kind = $1 AND closes_at <= $2", [kind, t]),
  };
}

const SELECT_SHARE = `SELECT *, (SELECT id FROM tracks WHERE live_session_id = live_sessions.id) AS track_id
  FROM live_sessions`;
const SHARE_COLUMNS = { id: "id", roomId: "room_id", ownerId: "owner_id" };

export function createShareStore(sql: SqlClient): ShareStore {
  return {
    insertShare: (share) => sql.insertRow("live_sessions", share),
    updateShare: (id, changes) => sql.updateRows("live_sessions", { id }, changes),
    listShares: (field, value) =>
      sql.queryRows(`${SELECT_SHARE} WHERE ${SHARE_COLUMNS[field]} = $1`, [value]),

    listSharesSilentSince: (t) =>
      sql.queryRows(`${SELECT_SHARE} WHERE state = 'active' AND greatest(last_point_at, created_at) <= $1`, [
        t,
      ]),
  };
}
