import * as Location from "expo-location";
import { Alert, Linking, PermissionsAndroid, Platform } from "react-native";
import { messages } from "../../messages/catalogue";
import type { LocationAccess, LocationService } from "./locationService";
import { LOCATION_TASK } from "./locationTask";
import { toFix } from "./toFix";

const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const IN_BACKGROUND: Location.LocationTaskOptions = {
  ...EVERY_SECOND,
  // True by default on iOS, whatever the types say; a calm would end the trip.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Tackwake is following your boat",
    notificationBody: "Open the app to see your speed or to stop.",
  },
};

async function readAccess(): Promise<LocationAccess> {
  const [front, background, switchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const allowed = background.granted ? "always" : "whileInUse";
  const refused = front.canAskAgain ? "unasked" : "denied";
  return {
    permission: front.granted ? allowed : refused,
    precise: front.ios?.accuracy !== "reduced" && front.android?.accuracy !== "coarse",
    switchedOn,
  };
}

/** Android's request opens Settings with no explanation, and Google Play requires one first. */
function confirmBackgroundLocation(): Promise<boolean> {
  const { title, advice } = messages.backgroundLocationReason;
  return new Promise((resolve) =>
    Alert.alert(title, advice, [
      { text: "Not now", onPress: () => resolve(false) },
      { text: "Continue", onPress: () => resolve(true) },
    ]),
  );
}

export function createDeviceLocation(): LocationService {
  let watch: Location.LocationSubscription | null = null;
  return {
    access: readAccess,

    async ask() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return;
      if (Platform.OS === "android") {
        // Without it, Android 13 hides the notification that shows a recording is running.
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
        if (!(await confirmBackgroundLocation())) return;
      }
      await Location.requestBackgroundPermissionsAsync();
    },

    openSettings: (page) =>
      page === "location" && Platform.OS === "android"
        ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : Linking.openSettings(),

    async run(mode, receive) {
      watch?.remove();
      watch = null;
      if (mode === "background") return Location.startLocationUpdatesAsync(LOCATION_TASK, IN_BACKGROUND);
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      }
      if (mode === "screenOn") {
        watch = await Location.watchPositionAsync(
          EVERY_SECOND,
          (position) => void receive([toFix(position)]),
        );
      }
    },
  };
}
