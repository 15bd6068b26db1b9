import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type {
  LocalNotification,
  NotificationTarget,
  PushPermission,
  PushService,
} from '@/lib/services/push/push-service';
import { readStoredValue, writeStoredValue } from '@/lib/storage/stored-value';

const STORAGE_KEY = 'dev.push';
const POLL_INTERVAL_MS = 1000;
const MAX_DELIVERED_COUNT = 10;

const targetSchema = v.object({
  eventId: v.optional(v.string()),
  articleId: v.optional(v.string()),
});
const contentEntries = { title: v.string(), body: v.string(), target: targetSchema };
const notificationSchema = v.object({ id: v.string(), timestamp: v.number(), ...contentEntries });
const remotePushesSchema = v.array(v.object({ collapse_id: v.string(), ...contentEntries }));

const stateSchema = v.object({
  token: v.optional(v.string(), () => `fake-${randomUUID()}`),
  permission: v.optional(v.picklist(['granted', 'denied', 'undetermined']), 'undetermined'),
  requiresExactAlarmPermission: v.optional(v.boolean(), false),
  scheduled: v.optional(v.array(notificationSchema), []),
  delivered: v.optional(v.array(notificationSchema), []),
  launchTarget: v.nullish(targetSchema, null),
});

export type FakeNotification = v.InferOutput<typeof notificationSchema>;
export type FakePushState = v.InferOutput<typeof stateSchema>;

function excludeId(notifications: FakeNotification[], id: string): FakeNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

/**
 * Stands in for the phone's notification system. Like that system, it keeps its token, permission
 * and notifications across launches. It collects remote pushes from the server's FakePushGateway.
 */
export class FakePush implements PushService {
  private state = v.parse(stateSchema, {});
  private readonly stateRestored = readStoredValue(STORAGE_KEY, stateSchema).then((storedState) =>
    this.setState(storedState ?? this.state),
  );
  private readonly stateListeners = new Set<() => void>();
  private readonly deliveryListeners = new Set<(notification: FakeNotification) => void>();
  private openHandler: ((target: NotificationTarget) => void) | null = null;
  private isTokenIssued = false;

  constructor(private readonly apiUrl: string) {}

  get requiresExactAlarmPermission() {
    return this.state.requiresExactAlarmPermission;
  }

  async getPermission() {
    await this.stateRestored;
    return this.state.permission;
  }

  async requestPermission() {
    const permission = (await this.getPermission()) === 'denied' ? 'denied' : 'granted';
    await this.setState({ permission });
    return permission;
  }

  /** Acts as a user who allows notifications in the system settings. */
  openNotificationSettings() {
    return this.setPermission('granted');
  }

  /** Acts as a user who allows exact alarms. The real setting cannot be read back either. */
  async openExactAlarmSettings() {}

  async getToken() {
    await this.stateRestored;
    this.isTokenIssued = true;
    return { token: this.state.token, platform: 'android' as const };
  }

  onTokenChange() {
    return () => {};
  }

  /** Notifications arrive only while the app listens for taps. */
  onOpen(handler: (target: NotificationTarget) => void) {
    this.openHandler = handler;
    void this.openLaunchTarget();
    const timer = setInterval(() => void this.deliverNotifications(), POLL_INTERVAL_MS);
    return () => {
      this.openHandler = null;
      clearInterval(timer);
    };
  }

  async listScheduledNotificationIds() {
    await this.stateRestored;
    return this.state.scheduled.map(({ id }) => id);
  }

  async scheduleNotification({ triggerTime, ...content }: LocalNotification) {
    await this.stateRestored;
    const notification = { ...content, timestamp: triggerTime.getTime() };
    await this.setState({
      scheduled: [...excludeId(this.state.scheduled, content.id), notification],
    });
  }

  async cancelNotification(id: string) {
    await this.stateRestored;
    await this.setState({ scheduled: excludeId(this.state.scheduled, id) });
  }

  getState = (): FakePushState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.stateListeners.add(listener);
    return () => void this.stateListeners.delete(listener);
  };

  /** Also simulates the return to the foreground that follows a visit to the system settings. */
  async setPermission(permission: PushPermission): Promise<void> {
    await this.setState({ permission });
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  }

  setRequiresExactAlarmPermission(requiresExactAlarmPermission: boolean): Promise<void> {
    return this.setState({ requiresExactAlarmPermission });
  }

  tapNotification({ target }: FakeNotification): void {
    this.openHandler?.(target);
  }

  /** Makes the next launch start from a tap on the notification. */
  setLaunchNotification({ target }: FakeNotification): Promise<void> {
    return this.setState({ launchTarget: target });
  }

  onDelivery(listener: (notification: FakeNotification) => void): () => void {
    this.deliveryListeners.add(listener);
    return () => void this.deliveryListeners.delete(listener);
  }

  async deliverNotification(notification: FakeNotification): Promise<void> {
    await this.cancelNotification(notification.id);
    if (this.state.permission !== 'granted') return;
    this.deliveryListeners.forEach((listener) => listener(notification));
    const delivered = [notification, ...excludeId(this.state.delivered, notification.id)];
    await this.setState({ delivered: delivered.slice(0, MAX_DELIVERED_COUNT) });
  }

  private async openLaunchTarget(): Promise<void> {
    await this.stateRestored;
    const { launchTarget } = this.state;
    if (launchTarget && this.openHandler) {
      this.openHandler(launchTarget);
      await this.setState({ launchTarget: null });
    }
  }

  private async deliverNotifications(): Promise<void> {
    for (const notification of this.state.scheduled) {
      if (notification.timestamp <= Date.now()) await this.deliverNotification(notification);
    }
    if (!this.isTokenIssued) return;
    // A push waits on the server while it is unreachable.
    const pushes = await this.collectRemotePushes().catch(() => []);
    for (const { collapse_id: id, ...content } of pushes) {
      await this.deliverNotification({ id, timestamp: Date.now(), ...content });
    }
  }

  private async collectRemotePushes() {
    const response = await fetch(`${this.apiUrl}/dev/push/collect`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: this.state.token }),
    });
    return v.parse(remotePushesSchema, await response.json());
  }

  private setState(changes: Partial<FakePushState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    this.stateListeners.forEach((listener) => listener());
    return writeStoredValue(STORAGE_KEY, this.state);
  }
}
