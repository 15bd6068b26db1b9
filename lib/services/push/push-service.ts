/** `undetermined` means that the system can still show its permission prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** A native APNs or FCM registration token. */
export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** The content that a tap on a notification opens. */
export interface NotificationTarget {
  eventId?: string;
  articleId?: string;
}

export interface LocalNotification {
  /** Scheduling with the id of a pending notification replaces that notification. */
  id: string;
  title: string;
  body: string;
  triggerTime: Date;
  target: NotificationTarget;
}

export type Unsubscribe = () => void;

/** Remote and local notifications. */
export interface PushService {
  /** True where reminders arrive late unless the user allows exact alarms (Android 12 and later). */
  readonly requiresExactAlarmPermission: boolean;

  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the system allows it, and returns the resulting permission. */
  requestPermission(): Promise<'granted' | 'denied'>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;

  /** Returns null where remote notifications are unavailable, such as in Expo Go. */
  getToken(): Promise<PushToken | null>;
  /** Calls `handler` when the system replaces the token while the app is running. */
  onTokenChange(handler: () => void): Unsubscribe;
  /** Calls `handler` once per tap, including the tap that launched the app. */
  onOpen(handler: (target: NotificationTarget) => void): Unsubscribe;

  listScheduledNotificationIds(): Promise<string[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
