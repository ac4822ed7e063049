import type { CourseStore, LeaderboardStore, StoredCourse } from "@tackwake/api/src/stores/courseStore";
import type { LeaderboardRow } from "@tackwake/contracts";
import { distanceM } from "@tackwake/sailing";
import { type CourseRow, isAtOrBefore, type Tables } from "./tables";

export function createCourseStore(tables: Tables): CourseStore {
  const { courses, times, races } = tables;
  const toStoredCourse = (row: CourseRow): StoredCourse => ({
    ...row,
    ownerName: tables.findDisplayName(row.ownerId),
    isGeometryLocked: Boolean(times.findRow({ courseId: row.id }) ?? races.findRow({ courseId: row.id })),
  });

  return {
    findCourse: async (id) => courses.listRows({ id }).map(toStoredCourse)[0] ?? null,

    async listCourses({ ownerId, searchText, near, offset, limit }) {
      const getSortKey = (course: CourseRow): number =>
        near ? distanceM(near, course.startA) : -course.createdAt;
      return courses
        .listRows({ deletedAt: null, ...(ownerId ? { ownerId } : { isPublic: true }) })
        .filter(({ searchName }) => searchName.includes(searchText))
        .sort((a, b) => getSortKey(a) - getSortKey(b) || a.id.localeCompare(b.id))
        .slice(offset, offset + limit)
        .map(toStoredCourse);
    },

    async saveCourse(course) {
      courses.deleteRows({ id: course.id });
      courses.insertRow({ ...course, deletedAt: null });
    },

    markCourseDeleted: async (id, now) => courses.updateRows({ id }, { deletedAt: now }),

    markPrivateCoursesDeleted: async (ownerId, now) =>
      courses.updateRows({ ownerId, isPublic: false }, { deletedAt: now }),

    async purgeDeletedCourses() {
      courses.deleteRows(({ id, deletedAt }) => deletedAt !== null && !races.findRow({ courseId: id }));
      tables.deleteOrphans();
    },
  };
}

export function createLeaderboardStore(tables: Tables): LeaderboardStore {
  const { times } = tables;
  const rankEntries = (courseId: string, now: number): LeaderboardRow[] =>
    times
      .listRows((entry) => entry.courseId === courseId && !isAtOrBefore(entry.expiresAt, now))
      .sort(
        (a, b) => a.elapsedS - b.elapsedS || a.achievedAt - b.achievedAt || a.userId.localeCompare(b.userId),
      )
      .map((entry, index) => ({
        ...entry,
        rank: index + 1,
        displayName: tables.findDisplayName(entry.userId)!,
      }));

  return {
    async saveIfFaster(entry, now) {
      const key = { courseId: entry.courseId, userId: entry.userId };
      const stored = times.findRow(key);
      if (stored && stored.elapsedS <= entry.elapsedS && !isAtOrBefore(stored.expiresAt, now)) return;
      times.deleteRows(key);
      times.insertRow(entry);
    },
    listRows: async (courseId, { offset, limit }, now) =>
      rankEntries(courseId, now).slice(offset, offset + limit),
    findRow: async (courseId, userId, now) =>
      rankEntries(courseId, now).find((row) => row.userId === userId) ?? null,
    setTripExpiry: async (userId, tripId, expiresAt) => times.updateRows({ userId, tripId }, { expiresAt }),
    deleteTripEntries: async (userId, tripId) => times.deleteRows({ userId, tripId }),
    deleteRaceEntries: async (raceId) => times.deleteRows({ raceId }),
    deleteExpiredEntries: async (now) => times.deleteRows(({ expiresAt }) => isAtOrBefore(expiresAt, now)),
  };
}
