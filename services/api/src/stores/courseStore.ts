import type { Course, CourseInput, LeaderboardRow } from "@tackwake/contracts";
import type { LatLon } from "@tackwake/sailing";

export interface StoredCourse extends Course {
  deletedAt: number | null;
}

export interface CourseRecord extends CourseInput {
  ownerId: string;
  createdAt: number;
  searchName: string;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export interface CourseQuery extends PageRange {
  /** Null selects the public courses. */
  ownerId: string | null;
  /** A substring of `searchName`. */
  searchText: string;
  /** Null sorts by creation time, newest first. */
  near: LatLon | null;
}

export interface CourseStore {
  /** Also finds a course that is marked as deleted. */
  findCourse(id: string): Promise<StoredCourse | null>;
  listCourses(query: CourseQuery): Promise<StoredCourse[]>;
  saveCourse(course: CourseRecord): Promise<void>;
  markCourseDeleted(id: string, now: number): Promise<void>;
  markPrivateCoursesDeleted(ownerId: string, now: number): Promise<void>;
  /** Removes the courses marked as deleted that no race refers to, with their marks and times. */
  purgeDeletedCourses(): Promise<void>;
}

export interface LeaderboardEntry {
  courseId: string;
  userId: string;
  tripId: string;
  raceId: string | null;
  elapsedS: number;
  achievedAt: number;
  expiresAt: number | null;
}

/** Rows rank by `elapsedS`, then by who achieved it first. Reads skip expired entries. */
export interface LeaderboardStore {
  /** Atomically replaces the user's entry if `entry` is faster, or the stored one has expired. */
  saveIfFaster(entry: LeaderboardEntry, now: number): Promise<void>;
  listRows(courseId: string, range: PageRange, now: number): Promise<LeaderboardRow[]>;
  findRow(courseId: string, userId: string, now: number): Promise<LeaderboardRow | null>;
  setTripExpiry(userId: string, tripId: string, expiresAt: number | null): Promise<void>;
  deleteTripEntries(userId: string, tripId: string): Promise<void>;
  deleteRaceEntries(raceId: string): Promise<void>;
  deleteExpiredEntries(now: number): Promise<void>;
}
