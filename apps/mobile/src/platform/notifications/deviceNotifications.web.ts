import type { NotificationService } from "./notificationService";

export function createDeviceNotifications(): NotificationService {
  let notification: Notification | null = null;
  return {
    async requestPermission() {
      await Notification.requestPermission();
    },
    async showNotification({ title, body }) {
      notification = new Notification(title, { body, tag: "countdown", silent: true });
    },
    dismissNotification: async () => notification?.close(),
  };
}
