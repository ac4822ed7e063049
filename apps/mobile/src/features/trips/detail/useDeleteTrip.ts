import { useNavigation } from "@react-navigation/native";
import { confirm } from "../../../design-system/Confirm";
import { messages } from "../../../messages/catalogue";
import { tell } from "../../../messages/tell";
import type { Trip } from "../../../storage/trips";
import { useLogbook } from "../useLogbook";

/** Asks, deletes and leaves the trip's screen. */
export function useDeleteTrip(trip: Trip): (why?: string) => Promise<void> {
  const navigation = useNavigation();
  const logbook = useLogbook();
  return async (why) => {
    const consequence = [why, "Its track and analysis cannot be brought back."].filter(Boolean).join(" ");
    if (!(await confirm({ title: "Delete this trip?", consequence, yes: "Delete" }))) return;
    await logbook.remove(trip.id);
    navigation.goBack();
    tell(messages.tripDeleted);
  };
}
