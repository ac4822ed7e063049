import { useNavigation } from "@react-navigation/native";
import { confirm } from "../../../design-system/Confirm";
import { messages } from "../../../messages/catalogue";
import { tell } from "../../../messages/tell";
import { mayHoldTime } from "../../../storage/tripCourses";
import type { TripDetails } from "../tripRepository";
import { useTripRepository } from "../useTripRepository";

/** Asks, deletes and leaves the trip's screen. */
export function useDeleteTrip({ trip, courses }: TripDetails): (explanation?: string) => Promise<void> {
  const navigation = useNavigation();
  const tripRepository = useTripRepository();
  return async (explanation) => {
    const timeWarning =
      mayHoldTime(courses) &&
      "If it holds your best time on a course, your next best takes its place on the leaderboard.";
    const consequence = [explanation, "Its track and analysis cannot be brought back.", timeWarning]
      .filter(Boolean)
      .join(" ");
    if (!(await confirm({ title: "Delete this trip?", consequence, yes: "Delete" }))) return;
    await tripRepository.deleteTrip(trip.id);
    navigation.goBack();
    tell(messages.tripDeleted);
  };
}
