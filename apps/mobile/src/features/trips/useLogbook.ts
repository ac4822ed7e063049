import type { TrackPoint } from "@tackwake/sailing";
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { provided } from "../../platform/provided";
import { useOnline } from "../../platform/useServices";
import type { Trip } from "../../storage/trips";
import { type Logbook, type LogbookEntry, TRIPS_KEY } from "./logbook";

const TRIPS_PER_PAGE = 30;

export const [LogbookContext, useLogbook] = provided<Logbook>("Logbook");

export function useTrips(): UseInfiniteQueryResult<Trip[]> {
  const logbook = useLogbook();
  return useInfiniteQuery({
    queryKey: [TRIPS_KEY, "list"],
    queryFn: ({ pageParam }) => logbook.list(pageParam, TRIPS_PER_PAGE),
    initialPageParam: null as Trip | null,
    getNextPageParam: (page) => page[TRIPS_PER_PAGE - 1],
    select: ({ pages }) => pages.flat(),
  });
}

export function useEntry(tripId: string): UseQueryResult<LogbookEntry | null> {
  const logbook = useLogbook();
  return useQuery({ queryKey: [TRIPS_KEY, "entry", tripId], queryFn: () => logbook.entry(tripId) });
}

export function useTrack(tripId: string): UseQueryResult<TrackPoint[]> {
  return useQuery(useLogbook().trackQuery(tripId));
}

/** Fetches past wind for a trip that lacks it, as soon as there is a network. */
export function usePastWind(tripId: string): UseQueryResult<number> {
  const logbook = useLogbook();
  return useQuery({
    queryKey: ["pastWind", tripId],
    queryFn: () => logbook.fillInWind(tripId),
    enabled: useOnline(),
  });
}
