import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationService } from "./notificationService";

const NOTIFICATION_ID = "countdown";
const CHANNEL_ID = "countdown";

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a notification posted in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function createChannel(): Promise<void> {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Race countdown",
      importance: Notifications.AndroidImportance.DEFAULT,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      // A notification's sound or vibration could be mistaken for a cue.
      sound: null,
      enableVibrate: false,
    });
  }

  return {
    async requestPermission() {
      // Android shows the permission dialog only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    },

    async showNotification(content) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { ...content, sound: false, autoDismiss: false },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },

    dismissNotification: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
  };
}
