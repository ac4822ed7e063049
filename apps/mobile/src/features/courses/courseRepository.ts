import {
  type Course,
  type CourseInput,
  type EndpointInput,
  type EndpointOutput,
  hasErrorCode,
} from "@tackwake/contracts";
import type { ApiClient } from "../../api/apiClient";
import { messages } from "../../messages/catalogue";
import { type CachedResponse, ResponseCache } from "../../storage/responseCache";
import type { FeatureContext } from "../featureContext";

/** Queries under this key are refetched after each upload. */
export const COURSES_KEY = "courses";

export type CourseEndpoint = "listCourses" | "getCourse" | "getLeaderboard";

/** Names the cached copy of a response, or returns null for a search or a later page, which are not cached. */
export function getCacheKey<Name extends CourseEndpoint>(
  name: Name,
  input: EndpointInput<Name>,
): string | null {
  const { id, scope, search, page, lat } = input as Partial<EndpointInput<"listCourses"> & { id: string }>;
  return search || page ? null : [name, id ?? scope, lat === undefined ? "" : "nearby"].join(":");
}

/** Reads courses and leaderboards from the server, keeping a copy for use offline, and sends queued changes. */
export class CourseRepository {
  readonly cache: ResponseCache;

  constructor(private readonly context: FeatureContext) {
    this.cache = new ResponseCache(context.database);
  }

  async fetchResponse<Name extends CourseEndpoint>(
    userId: string,
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointOutput<Name>> {
    const body = await this.context.account.getClient().callEndpoint(name, input);
    const key = getCacheKey(name, input);
    if (key)
      await this.cache.writeResponse(userId, key, { body, fetchedAt: this.context.services.clock.now() });
    return body;
  }

  /** Also finds a course that has only been seen in a cached list. */
  async findCachedCourse(userId: string, id: string): Promise<CachedResponse<Course> | null> {
    const opened = await this.cache.readResponse<Course>(userId, getCacheKey("getCourse", { id })!);
    if (opened) return opened;
    for (const input of [
      { scope: "mine" },
      { scope: "community" },
      { scope: "community", lat: 0 },
    ] as const) {
      const list = await this.cache.readResponse<{ courses: Course[] }>(
        userId,
        getCacheKey("listCourses", input)!,
      );
      const course = list?.body.courses.find((candidate) => candidate.id === id);
      if (list && course) return { body: course, fetchedAt: list.fetchedAt };
    }
    return null;
  }

  async uploadCourse(client: ApiClient, userId: string, uploadId: string, input: CourseInput): Promise<void> {
    const { services, notices, queries } = this.context;
    const course = await client.callEndpoint("saveCourse", input).catch(async (error: unknown) => {
      if (!hasErrorCode(error, "geometry_locked")) throw error;
      // The course got a time while the edit was queued. The upload's id keeps a retried copy from being doubled.
      const copy = await client.callEndpoint("saveCourse", { ...input, id: uploadId });
      notices.setState({ message: messages.courseSavedAsCopy });
      return copy;
    });
    const cacheKey = getCacheKey("getCourse", { id: course.id })!;
    await this.cache.writeResponse(userId, cacheKey, { body: course, fetchedAt: services.clock.now() });
    queries.setQueryData([COURSES_KEY, userId, cacheKey], course);
  }

  async uploadDeletion(client: ApiClient, id: string): Promise<void> {
    await client.callEndpoint("deleteCourse", { id }).catch((error: unknown) => {
      // An earlier attempt succeeded and its response was lost.
      if (!hasErrorCode(error, "course_not_found")) throw error;
    });
  }
}
