import type { CourseInput } from "@tackwake/contracts";
import { type CourseProgress, INITIAL_COURSE_PROGRESS, isSameGeometry } from "@tackwake/sailing";
import type { Sql } from "../platform/sqlite/sql";

/** A course that was sailed during a trip. */
export interface TripCourseLink {
  tripId: string;
  userId: string;
  /** A copy, because the course may later be edited or deleted. */
  course: CourseInput;
  /** Empty for a course sailed solo. */
  raceId: string;
  /** The part of the trip to time. Null for all of it. */
  fromT: number | null;
  toT: number | null;
}

export interface TripCourse extends TripCourseLink {
  /** The fastest run, or the last attempt if none was completed. */
  progress: CourseProgress;
  /** The fastest run that qualifies for the leaderboard. */
  bestStartT: number | null;
  bestFinishT: number | null;
}

export interface BestRun {
  tripId: string;
  startT: number;
  finishT: number;
  expiresAt: number | null;
}

export async function saveTripCourse(sql: Sql, row: TripCourseLink & Partial<TripCourse>): Promise<void> {
  const { tripId, userId, course, raceId, fromT, toT, progress, bestStartT = null, bestFinishT = null } = row;
  await sql.runAsync(
    `REPLACE INTO tripCourses (tripId, courseId, raceId, userId, course, fromT, toT, progress, bestStartT, bestFinishT)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      tripId,
      course.id,
      raceId,
      userId,
      JSON.stringify(course),
      fromT,
      toT,
      JSON.stringify(progress ?? INITIAL_COURSE_PROGRESS),
      bestStartT,
      bestFinishT,
    ],
  );
}

export async function listTripCourses(sql: Sql, tripId: string): Promise<TripCourse[]> {
  const rows = await sql.getAllAsync<
    Omit<TripCourse, "course" | "progress"> & Record<"course" | "progress", string>
  >("SELECT * FROM tripCourses WHERE tripId = ? ORDER BY rowid", [tripId]);
  return rows.map((row) => ({ ...row, course: JSON.parse(row.course), progress: JSON.parse(row.progress) }));
}

/** The user's fastest run on exactly this geometry. A run on an earlier or edited layout has the same course id. */
export async function findBestRun(
  sql: Sql,
  userId: string,
  course: CourseInput,
  now: number,
): Promise<BestRun | null> {
  const runs = await sql.getAllAsync<BestRun & { course: string }>(
    `SELECT tripId, bestStartT AS startT, bestFinishT AS finishT, expiresAt, course
     FROM tripCourses JOIN trips ON trips.id = tripId
     WHERE userId = ? AND tripCourses.courseId = ? AND bestStartT IS NOT NULL
       AND state = 'saved' AND (expiresAt IS NULL OR expiresAt > ?)
     ORDER BY bestFinishT - bestStartT`,
    [userId, course.id, now],
  );
  return runs.find((run) => isSameGeometry(JSON.parse(run.course), course)) ?? null;
}

/** True if a leaderboard time may rest on the trip with these courses. The server writes a race's times itself. */
export function mayHoldTime(courses: readonly TripCourse[]): boolean {
  return courses.some(({ raceId, bestStartT }) => raceId !== "" || bestStartT !== null);
}
