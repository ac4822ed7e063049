import { isGate, type LatLon, RAD_PER_DEG } from "@tackwake/sailing";
import type { CourseQuery, CourseStore } from "../courseStore";
import type { SqlClient } from "./sqlClient";

const COURSE_COLUMNS = `
  id, name, is_public, owner_id, created_at, deleted_at,
  json_build_object('lat', start_a_lat, 'lon', start_a_lon) AS start_a,
  json_build_object('lat', start_b_lat, 'lon', start_b_lon) AS start_b,
  json_build_object('lat', finish_a_lat, 'lon', finish_a_lon) AS finish_a,
  json_build_object('lat', finish_b_lat, 'lon', finish_b_lon) AS finish_b,
  (SELECT display_name FROM users WHERE users.id = courses.owner_id) AS owner_name,
  (SELECT coalesce(json_agg(
     CASE WHEN rounding IS NULL
       THEN json_build_object('gate', json_build_array(
         json_build_object('lat', lat, 'lon', lon), json_build_object('lat', gate_lat, 'lon', gate_lon)))
       ELSE json_build_object('lat', lat, 'lon', lon, 'rounding', rounding)
     END ORDER BY "order"), '[]')
   FROM marks WHERE course_id = courses.id) AS marks,
  EXISTS (SELECT FROM leaderboard_entries WHERE course_id = courses.id)
    OR EXISTS (SELECT FROM races WHERE course_id = courses.id) AS is_geometry_locked`;

/** Returns the position on the unit sphere as a `cube` literal. */
function formatUnitVector({ lat, lon }: LatLon): string {
  const [latRad, lonRad] = [lat * RAD_PER_DEG, lon * RAD_PER_DEG];
  const vector = [Math.cos(latRad) * Math.cos(lonRad), Math.cos(latRad) * Math.sin(lonRad), Math.sin(latRad)];
  return `(${vector.join()})`;
}

function buildListQuery({ ownerId, searchText, near, offset, limit }: CourseQuery): [string, unknown[]] {
  const values: unknown[] = [];
  const addParameter = (value: unknown): string => `$${values.push(value)}`;
  const conditions = ["deleted_at IS NULL", ownerId ? `owner_id = ${addParameter(ownerId)}` : "is_public"];
  if (searchText) {
    conditions.push(`search_name LIKE ${addParameter(`%${searchText.replace(/[\\%_]/g, "\\$&")}%`)}`);
  }
  const sortKey = near ? `start_vector <-> ${addParameter(formatUnitVector(near))}::cube` : "created_at DESC";
  // PostgreSQL 15 ignores the distance index if there is a second sort key, so ties are broken in a later step.
  const candidates = `SELECT * FROM courses WHERE ${conditions.join(" AND ")}
    ORDER BY ${sortKey} FETCH FIRST ${addParameter(offset + limit)} ROWS WITH TIES`;
  // Paging in a subquery keeps the column subqueries from running for the skipped rows.
  const page = `SELECT * FROM (${candidates}) AS candidates
    ORDER BY ${sortKey}, id OFFSET ${addParameter(offset)} LIMIT ${addParameter(limit)}`;
  return [`SELECT ${COURSE_COLUMNS} FROM (${page}) AS courses ORDER BY ${sortKey}, id`, values];
}

export function createCourseStore(sql: SqlClient): CourseStore {
  return {
    findCourse: (id) => sql.queryRow(`SELECT ${COURSE_COLUMNS} FROM courses WHERE id = $1`, [id]),
    listCourses: (query) => sql.queryRows(...buildListQuery(query)),

    async saveCourse({ startA, startB, finishA, finishB, marks, ...course }) {
      await sql.upsertRow("courses", "id", {
        ...course,
        startALat: startA.lat,
        startALon: startA.lon,
        startBLat: startB.lat,
        startBLon: startB.lon,
        finishALat: finishA.lat,
        finishALon: finishA.lon,
        finishBLat: finishB.lat,
        finishBLon: finishB.lon,
        startVector: formatUnitVector(startA),
      });
      const markRows = marks.map((mark, order) => ({
        course_id: course.id,
        order,
        ...(isGate(mark)
          ? { ...mark.gate[0], gate_lat: mark.gate[1].lat, gate_lon: mark.gate[1].lon }
          : mark),
      }));
      await sql.execute("DELETE FROM marks WHERE course_id = $1", [course.id]);
      await sql.execute("INSERT INTO marks SELECT * FROM json_populate_recordset(NULL::marks, $1)", [
        JSON.stringify(markRows),
      ]);
    },

    markCourseDeleted: (id, now) => sql.updateRows("courses", { id }, { deletedAt: now }),

    markPrivateCoursesDeleted: (ownerId, now) =>
      sql.updateRows("courses", { ownerId, isPublic: false }, { deletedAt: now }),

    purgeDeletedCourses: () =>
      sql.execute(
        `DELETE FROM courses
         WHERE deleted_at IS NOT NULL AND NOT EXISTS (SELECT FROM races WHERE course_id = courses.id)`,
      ),
  };
}
