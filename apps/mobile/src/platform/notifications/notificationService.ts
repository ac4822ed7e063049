/** The app has one notification, which shows the running countdown. */
export interface NotificationService {
  requestPermission(): Promise<void>;
  /** Replaces the notification if it is showing. */
  showNotification(content: { title: string; body: string }): Promise<void>;
  dismissNotification(): Promise<void>;
}
