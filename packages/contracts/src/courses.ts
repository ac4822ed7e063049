import { findCourseError, MAX_MARK_COUNT } from "@tackwake/sailing";
import { z } from "zod";
import { createTextSchema, idSchema, latLonSchema, timestampSchema } from "./primitives";

export const COURSE_PAGE_SIZE = 20;
export const LEADERBOARD_PAGE_SIZE = 50;
export const MAX_COURSE_NAME_LENGTH = 40;

export const courseNameSchema = createTextSchema(3, MAX_COURSE_NAME_LENGTH);

const markSchema = z.union([
  latLonSchema.extend({ rounding: z.enum(["port", "starboard"]) }),
  z.object({ gate: z.tuple([latLonSchema, latLonSchema]) }),
]);

const geometryFields = z.object({
  startA: latLonSchema,
  startB: latLonSchema,
  finishA: latLonSchema,
  finishB: latLonSchema,
  marks: z.array(markSchema).max(MAX_MARK_COUNT, `A course can have up to ${MAX_MARK_COUNT} marks.`),
});

export const courseGeometrySchema = geometryFields.superRefine((geometry, context) => {
  const message = findCourseError(geometry);
  if (message) context.addIssue({ code: "custom", message });
});

/** What the owner sets. The id is generated on the phone, so a repeated upload is stored once. */
export const courseInputSchema = courseGeometrySchema.safeExtend({
  id: idSchema,
  name: courseNameSchema,
  isPublic: z.boolean(),
});
export type CourseInput = z.infer<typeof courseInputSchema>;

export const courseSchema = geometryFields.extend({
  id: idSchema,
  name: z.string(),
  isPublic: z.boolean(),
  /** Both are null once the owner has deleted the account. */
  ownerId: idSchema.nullable(),
  ownerName: z.string().nullable(),
  createdAt: timestampSchema,
  /** True while the course has times or a race. An edit must then be saved as a copy. */
  isGeometryLocked: z.boolean(),
});
export type Course = z.infer<typeof courseSchema>;

export const leaderboardRowSchema = z.object({
  rank: z.int(),
  userId: idSchema,
  displayName: z.string(),
  elapsedS: z.int(),
  achievedAt: timestampSchema,
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
