import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";
import { parseRoomLink } from "../api/links";
import { useRaceSession } from "../features/race/useRaceSession";
import { useRecorder } from "../features/record/useRecorder";
import type { StackRoutes } from "./routes";

type Navigation = NavigationContainerRef<StackRoutes>;

function openUrl(navigation: Navigation, url: string): void {
  // Mail and messengers hand a GPX file over as one of these.
  if (/^(file|content):/.test(url)) {
    return navigation.navigate(
      "Tabs",
      { screen: "Trips", params: { openedFile: { uri: url } } },
      { pop: true },
    );
  }
  const link = parseRoomLink(url);
  if (link) navigation.navigate(link.kind === "race" ? "Race" : "LiveViewer", { ticket: link.ticket });
}

/** Navigates to what the app was opened for: a link, a file, or the race that a relaunch interrupted. */
export function useEntryPoints(navigation: Navigation, isReady: boolean, initialUrl: string | null): void {
  const raceSession = useRaceSession();
  const isRestored = useStore(useRecorder().state, ({ restored }) => restored);

  useEffect(() => {
    if (!isReady) return;
    if (initialUrl) openUrl(navigation, initialUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => openUrl(navigation, url));
    return () => subscription.remove();
  }, [navigation, isReady, initialUrl]);

  useEffect(() => {
    const { participation } = raceSession.state.getState();
    const isOnFirstScreen = isReady && navigation.getRootState()?.routes.length === 1;
    if (isRestored && isOnFirstScreen && participation && participation.room.race.state !== "finished") {
      navigation.navigate("Race", { ticket: participation.ticket });
    }
  }, [navigation, isReady, isRestored, raceSession]);
}
