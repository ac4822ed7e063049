import { ApiError, COURSE_PAGE_SIZE } from "@tackwake/contracts";
import { isSameGeometry } from "@tackwake/sailing";
import type { Handler } from "../context";
import { consumeQuota } from "../rateLimits";
import type { StoredCourse } from "../stores/courseStore";
import type { Stores } from "../stores/stores";

/** Folds case and accents, so that "forde" finds "Förde". */
function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase().replaceAll("ß", "ss");
}

/** Another user's private course is reported as not found, which hides that it exists. */
export async function getVisibleCourse(
  { courses }: Stores,
  id: string,
  userId: string,
): Promise<StoredCourse> {
  const course = await courses.findCourse(id);
  if (course?.deletedAt !== null || !(course.isPublic || course.ownerId === userId)) {
    throw new ApiError("course_not_found", "No course with this id is visible to the user");
  }
  return course;
}

async function getOwnCourse(stores: Stores, id: string, userId: string): Promise<StoredCourse> {
  const course = await getVisibleCourse(stores, id, userId);
  if (course.ownerId !== userId) throw new ApiError("forbidden", "Only the owner can change a course");
  return course;
}

export const listCourses: Handler<"listCourses"> = async ({ storage }, { user, input }) => {
  const { scope, search, lat, lon, page } = input;
  const courses = await storage.courses.listCourses({
    ownerId: scope === "mine" ? user.id : null,
    searchText: normalizeSearchText(search),
    near: lat === undefined || lon === undefined ? null : { lat, lon },
    offset: page * COURSE_PAGE_SIZE,
    limit: COURSE_PAGE_SIZE + 1,
  });
  return { courses: courses.slice(0, COURSE_PAGE_SIZE), hasNextPage: courses.length > COURSE_PAGE_SIZE };
};

export const getCourse: Handler<"getCourse"> = ({ storage }, { user, input }) =>
  getVisibleCourse(storage, input.id, user.id);

export const saveCourse: Handler<"saveCourse"> = ({ storage }, { user, input, now }) =>
  storage.runExclusive(input.id, async (stores) => {
    const isNew = (await stores.courses.findCourse(input.id)) === null;
    if (isNew) await consumeQuota(stores, { limit: "newCoursesPerUser", subject: user.id }, now);
    const existing = isNew ? null : await getOwnCourse(stores, input.id, user.id);
    if (existing?.isGeometryLocked && !isSameGeometry(existing, input)) {
      throw new ApiError(
        "geometry_locked",
        "The course has times or a race; save the new geometry under a new id",
      );
    }
    await stores.courses.saveCourse({
      ...input,
      ownerId: user.id,
      createdAt: existing?.createdAt ?? now,
      searchName: normalizeSearchText(input.name),
    });
    return getOwnCourse(stores, input.id, user.id);
  });

export const deleteCourse: Handler<"deleteCourse"> = ({ storage }, { user, input, now }) =>
  storage.runExclusive(input.id, async (stores) => {
    await getOwnCourse(stores, input.id, user.id);
    await stores.courses.markCourseDeleted(input.id, now);
    await stores.courses.purgeDeletedCourses();
    return {};
  });
