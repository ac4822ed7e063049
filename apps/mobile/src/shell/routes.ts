import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Course } from "@tackwake/contracts";
import type { CourseEditorParams } from "../features/courses/editor/CourseEditorScreen";
import type { OpenedFile } from "../features/trips/list/ImportButton";

export type TabRoutes = Record<"Record" | "Courses" | "Live" | "Profile", undefined> & {
  Trips: { openedFile: OpenedFile } | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Trip: { tripId: string };
  RenameTrip: { tripId: string };
  Compare: { tripId: string };
  Sticker: { tripId: string };
  Timer: undefined;
  SignIn: undefined;
  DisplayName: { isNewUser: boolean };
  Course: { courseId: string };
  CourseEditor: CourseEditorParams;
  Leaderboard: { courseId: string; courseName: string };
  Race: { ticket: string };
  RaceCourse: { ticket: string; course: Course };
  RaceResults: { raceId: string };
  RaceReplay: { raceId: string };
  LiveViewer: { ticket: string };
};

// Types useNavigation() in every feature, with no import of the shell.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
