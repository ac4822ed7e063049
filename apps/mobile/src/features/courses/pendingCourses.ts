import type { Course, User } from "@tackwake/contracts";
import type { Upload } from "../../sync/uploads";

export interface ListedCourse extends Course {
  /** True while a change to it is in the upload queue. */
  isPending?: boolean;
}

/** Returns `courses` as they will be once the queued saves and deletions have reached the server. */
export function applyPendingChanges(
  courses: readonly Course[],
  uploads: readonly Upload[],
  user: User,
): ListedCourse[] {
  let result: ListedCourse[] = [...courses];
  for (const { type, payload } of uploads) {
    if (type !== "saveCourse" && type !== "deleteCourse") continue;
    const stored = result.find(({ id }) => id === payload.id);
    result = result.filter((course) => course !== stored);
    if (type === "deleteCourse") continue;
    const defaults = { ownerId: user.id, ownerName: user.displayName, createdAt: 0, isGeometryLocked: false };
    result.unshift({ ...defaults, ...stored, ...payload, isPending: true });
  }
  return result;
}
