import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Linking, Platform } from "react-native";
import { parseRoomLink } from "../api/links";
import { useColours, useDark } from "../design-system/useColours";
import { CourseScreen } from "../features/courses/CourseScreen";
import { CourseEditorScreen } from "../features/courses/editor/CourseEditorScreen";
import { LeaderboardScreen } from "../features/courses/LeaderboardScreen";
import { LiveViewerScreen } from "../features/live/LiveViewerScreen";
import { DisplayNameScreen } from "../features/profile/DisplayNameScreen";
import { SignInScreen } from "../features/profile/SignInScreen";
import { RaceCourseScreen } from "../features/race/host/RaceCourseScreen";
import { RaceScreen } from "../features/race/live/RaceScreen";
import { RaceReplayScreen } from "../features/race/results/RaceReplayScreen";
import { RaceResultsScreen } from "../features/race/results/RaceResultsScreen";
import { TimerScreen } from "../features/timer/TimerScreen";
import { CompareScreen } from "../features/trips/compare/CompareScreen";
import { TripScreen } from "../features/trips/detail/TripScreen";
import { RenameTripScreen } from "../features/trips/RenameTripScreen";
import { StickerScreen } from "../features/trips/sticker/StickerScreen";
import { CountdownDock } from "./CountdownDock";
import type { StackRoutes } from "./routes";
import { renderScreenLayout } from "./ScreenBoundary";
import { Tabs } from "./Tabs";
import { useEntryPoints } from "./useEntryPoints";

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const { primary, surface, onSurface, outlineVariant, tertiary } = useColours();
  return {
    ...DefaultTheme,
    dark: useDark(),
    colors: {
      primary,
      background: surface,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: tertiary,
    },
  };
}

/** Each room gets its own screen instance. */
function getTicket({ params }: { params: { ticket: string } }): string {
  return params.ticket;
}

function AppStack({ initialUrl }: { initialUrl: string | null }): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [routeName, setRouteName] = useState<string | null>(null);
  const updateRouteName = (): void => setRouteName(navigation.getCurrentRoute()?.name ?? "Tabs");
  useEntryPoints(navigation, routeName !== null, initialUrl);

  // The tabs open SQLite, which works in one browser tab only, so a viewer's page starts without them.
  const link = Platform.OS === "web" ? parseRoomLink(initialUrl ?? "") : null;
  const initialState =
    link?.kind === "share"
      ? { routes: [{ name: "LiveViewer", params: { ticket: link.ticket } }] }
      : undefined;

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <CountdownDock routeName={routeName}>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Trip" component={TripScreen} />
          <Stack.Screen name="RenameTrip" component={RenameTripScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Sticker" component={StickerScreen} />
          <Stack.Screen name="Timer" component={TimerScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Course" component={CourseScreen} />
          <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="Race" component={RaceScreen} getId={getTicket} />
          <Stack.Screen name="RaceCourse" component={RaceCourseScreen} />
          <Stack.Screen name="RaceResults" component={RaceResultsScreen} />
          <Stack.Screen name="RaceReplay" component={RaceReplayScreen} />
          <Stack.Screen name="LiveViewer" component={LiveViewerScreen} getId={getTicket} />
        </Stack.Navigator>
      </CountdownDock>
    </NavigationContainer>
  );
}

export function Navigator(): ReactElement | null {
  const { data: initialUrl = null, isPending } = useQuery({
    queryKey: ["initialUrl"],
    queryFn: async () => (await Linking.getInitialURL()) ?? null,
    // Android remounts the root for a new activity while the runtime lives on.
    gcTime: 0,
  });
  return isPending ? null : <AppStack initialUrl={initialUrl} />;
}
