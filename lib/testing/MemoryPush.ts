import type {
  LocalNotification,
  NotificationTarget,
  PushPermission,
  PushService,
  PushToken,
} from '@/lib/services/push/push-service';

/** A PushService for unit tests, whose state the test reads and sets directly. */
export class MemoryPush implements PushService {
  requiresExactAlarmPermission = false;
  permission: PushPermission = 'granted';
  /** The user's answer when the system prompt appears. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  token: PushToken | null = null;
  /** The tap that launched the app, delivered to the first `onOpen` handler. */
  launchTarget: NotificationTarget | null = null;
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];

  private readonly openHandlers = new Set<(target: NotificationTarget) => void>();
  private readonly tokenHandlers = new Set<() => void>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openNotificationSettings() {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings() {
    this.openedSettings.push('exactAlarms');
  }

  async getToken() {
    return this.token;
  }

  onTokenChange(handler: () => void) {
    this.tokenHandlers.add(handler);
    return () => void this.tokenHandlers.delete(handler);
  }

  onOpen(handler: (target: NotificationTarget) => void) {
    this.openHandlers.add(handler);
    if (this.launchTarget) handler(this.launchTarget);
    this.launchTarget = null;
    return () => void this.openHandlers.delete(handler);
  }

  async listScheduledNotificationIds() {
    return [...this.scheduledNotifications.keys()];
  }

  async scheduleNotification(notification: LocalNotification) {
    this.scheduledNotifications.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.scheduledNotifications.delete(id);
  }

  replaceToken(token: PushToken) {
    this.token = token;
    this.tokenHandlers.forEach((handler) => handler());
  }

  tapNotification(target: NotificationTarget) {
    this.openHandlers.forEach((handler) => handler(target));
  }
}
