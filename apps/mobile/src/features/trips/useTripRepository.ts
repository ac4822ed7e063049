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
import { type TripRepository, type TripDetails, TRIPS_KEY } from "./tripRepository";

const TRIPS_PER_PAGE = 30;

export const [TripRepositoryContext, useTripRepository] = provided<TripRepository>("TripRepository");

export function useTrips(): UseInfiniteQueryResult<Trip[]> {
  const tripRepository = useTripRepository();
  return useInfiniteQuery({
    queryKey: [TRIPS_KEY, "list"],
    queryFn: ({ pageParam }) => tripRepository.listTrips(pageParam, TRIPS_PER_PAGE),
    initialPageParam: null as Trip | null,
    getNextPageParam: (page) => page[TRIPS_PER_PAGE - 1],
    select: ({ pages }) => pages.flat(),
  });
}

export function useTripDetails(tripId: string): UseQueryResult<TripDetails | null> {
  const tripRepository = useTripRepository();
  return useQuery({
    queryKey: [TRIPS_KEY, "entry", tripId],
    queryFn: () => tripRepository.findTripDetails(tripId),
  });
}

export function useTrack(tripId: string): UseQueryResult<TrackPoint[]> {
  return useQuery(useTripRepository().getTrackQuery(tripId));
}

/** Fetches past wind for a trip that lacks it, as soon as there is a network. */
export function usePastWind(tripId: string): UseQueryResult<number> {
  const tripRepository = useTripRepository();
  return useQuery({
    queryKey: ["pastWind", tripId],
    queryFn: () => tripRepository.backfillWind(tripId),
    enabled: useOnline(),
  });
}
