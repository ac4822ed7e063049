import { type EndpointInput, type EndpointOutput, hasErrorCode, MAX_PAGE_INDEX } from "@tackwake/contracts";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useUser } from "../../api/useAccount";
import { provided } from "../../platform/provided";
import { useIsSeen } from "../../platform/useWhileSeen";
import { useUploads } from "../../sync/useUploads";
import { type CourseRepository, COURSES_KEY, getCacheKey } from "./courseRepository";
import { applyPendingChanges, type ListedCourse } from "./pendingCourses";
import type { SoloCourse } from "./soloCourse";

export const [CourseRepositoryContext, useCourseRepository] = provided<CourseRepository>("CourseRepository");
export const [SoloCourseContext, useSoloCourse] = provided<SoloCourse>("SoloCourse");

export interface ServerData<Data> {
  /** The server's answer, or else the cached one. Undefined while there is neither. */
  data: Data | undefined;
  error: unknown;
  /** Set while `data` is shown although the last request failed. */
  staleSince: number | null;
  refetch(): Promise<unknown>;
}

type PagedEndpoint = "listCourses" | "getLeaderboard";

/** Must be used below `SignInGate`. */
export function usePages<Name extends PagedEndpoint>(
  name: Name,
  input: EndpointInput<Name>,
): ServerData<EndpointOutput<Name>[]> & { loadNextPage(): void } {
  const repository = useCourseRepository();
  const userId = useUser()?.id ?? "";
  const cacheKey = getCacheKey(name, input) ?? "";
  const { data: cached } = useQuery({
    queryKey: ["cachedResponse", userId, cacheKey],
    queryFn: () => repository.cache.readResponse<EndpointOutput<Name>>(userId, cacheKey),
  });
  const query = useInfiniteQuery({
    queryKey: [COURSES_KEY, userId, name, input],
    queryFn: ({ pageParam }) => repository.fetchResponse(userId, name, { ...input, page: pageParam }),
    // Returning to the screen refetches, since other sailors add courses and times.
    enabled: useIsSeen(),
    initialPageParam: 0,
    getNextPageParam: (page: EndpointOutput<PagedEndpoint>, _, index) =>
      page.hasNextPage && index < MAX_PAGE_INDEX ? index + 1 : null,
  });
  const fetchedAt = query.data ? query.dataUpdatedAt : (cached?.fetchedAt ?? null);
  return {
    data: (query.data?.pages as EndpointOutput<Name>[] | undefined) ?? (cached ? [cached.body] : undefined),
    error: query.error,
    staleSince: query.error ? fetchedAt : null,
    refetch: query.refetch,
    loadNextPage: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}

/** Includes the user's queued changes to the course. */
export function useCourse(id: string): ServerData<ListedCourse> {
  const repository = useCourseRepository();
  const user = useUser();
  const userId = user?.id ?? "";
  const uploads = useUploads();
  const { data: cached } = useQuery({
    queryKey: ["cachedCourse", userId, id],
    queryFn: () => repository.findCachedCourse(userId, id),
  });
  const {
    data: fetched,
    error,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: [COURSES_KEY, userId, getCacheKey("getCourse", { id })],
    queryFn: () => repository.fetchResponse(userId, "getCourse", { id }),
  });
  const stored = hasErrorCode(error, "course_not_found") ? undefined : (fetched ?? cached?.body);
  const data = useMemo(
    () =>
      user
        ? applyPendingChanges(stored ? [stored] : [], uploads, user).find((course) => course.id === id)
        : undefined,
    [stored, uploads, user, id],
  );
  const fetchedAt = fetched ? dataUpdatedAt : (cached?.fetchedAt ?? null);
  return { data, error, staleSince: error && stored ? fetchedAt : null, refetch };
}
