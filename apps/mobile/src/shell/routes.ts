import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = Record<"Record" | "Trips" | "Courses" | "Live" | "Profile", undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Trip: { tripId: string };
  RenameTrip: { tripId: string };
};

// Types useNavigation() in every feature, with no import of the shell.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
