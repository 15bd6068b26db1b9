import { t } from '@lingui/core/macro';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTarget, PushPermission, PushService } from './push-service';

/** Must equal the `channelId` in the server's FCM payload. */
const ALERTS_CHANNEL_ID = 'alerts';
const REMINDERS_CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

/** Android 13 shows its permission prompt only after the app has created a channel. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERTS_CHANNEL_ID, {
    name: t`Alertas del mercado`,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: t`Recordatorios`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  // `status` is unusable: Android 13 reports `denied` before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getTarget(response: Notifications.NotificationResponse): NotificationTarget {
  const { eventId, articleId } = response.notification.request.content.data ?? {};
  if (typeof eventId === 'string') return { eventId };
  if (typeof articleId === 'string') return { articleId };
  return {};
}

export function createDevicePush(): PushService {
  const supportsRemoteNotifications = !isRunningInExpoGo();
  let lastToken: string | null = null;
  let lastResponseKey: string | null = null;

  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requiresExactAlarmPermission:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    getPermission,

    async requestPermission() {
      // On Android a request pauses the activity even without a prompt, and AppState then reports
      // the background, which closes the update stream.
      if ((await getPermission()) === 'granted') return 'granted';
      await createAndroidChannels();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    openNotificationSettings: () => Linking.openSettings(),

    async openExactAlarmSettings() {
      // The package URI opens this app's switch instead of the list of all apps.
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },

    async getToken() {
      if (!supportsRemoteNotifications) return null;
      await createAndroidChannels();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
    },

    onTokenChange(handler) {
      if (!supportsRemoteNotifications) return () => {};
      // Every getDevicePushTokenAsync() call also emits this event. Ignoring an unchanged token
      // prevents an infinite loop when `handler` calls getToken().
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        handler();
      });
      return () => subscription.remove();
    },

    onOpen(handler) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function handleResponse(response: Notifications.NotificationResponse) {
        const { request, date } = response.notification;
        const responseKey = `${request.identifier}:${date}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        Notifications.clearLastNotificationResponse();
        handler(getTarget(response));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    async listScheduledNotificationIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async scheduleNotification({ id, title, body, triggerTime, target }) {
      await createAndroidChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { ...target } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTime,
          channelId: REMINDERS_CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
