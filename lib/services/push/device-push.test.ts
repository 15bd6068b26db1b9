import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from './device-push';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildResponse(data: Record<string, unknown> | null, date = 1) {
  const notification = { date, request: { identifier: 'release-1', content: { data } } };
  return { notification } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function setPermissionStatus(status: { granted: boolean; canAskAgain: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => jest.resetAllMocks());

describe('createDevicePush', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (status, expectedPermission) => {
    setPermissionStatus(status);

    expect(await createDevicePush().getPermission()).toBe(expectedPermission);
  });

  it("creates Android's channels before the prompt", async () => {
    let channelIds: string[] = [];
    setPermissionStatus({ granted: false, canAskAgain: true });
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: true } as Notifications.NotificationPermissionsStatus;
    });

    await createDevicePush().requestPermission();

    expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts', 'reminders'] : []);
  });

  it('does not request a permission that is already granted', async () => {
    setPermissionStatus({ granted: true, canAskAgain: true });

    expect(await createDevicePush().requestPermission()).toBe('granted');
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports the launching tap once, although it also arrives as an event', () => {
    const handler = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(buildResponse({ eventId: 'cpi' }));

    createDevicePush().onOpen(handler);
    emitResponse(buildResponse({ eventId: 'cpi' }));

    expect(handler.mock.calls).toEqual([[{ eventId: 'cpi' }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap on a later notification with the same identifier', () => {
    const handler = jest.fn();
    createDevicePush().onOpen(handler);

    emitResponse(buildResponse({ eventId: 'cpi' }, 1));
    emitResponse(buildResponse({ eventId: 'cpi' }, 2));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it.each([null, { eventId: 42 }])('reports no target for the data %j', (data) => {
    const handler = jest.fn();
    createDevicePush().onOpen(handler);

    emitResponse(buildResponse(data));

    expect(handler).toHaveBeenCalledWith({});
  });

  it('ignores a token event that repeats the current token', () => {
    const handler = jest.fn();
    createDevicePush().onTokenChange(handler);

    for (const data of ['first', 'first', 'second']) {
      library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
    }

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('has no token in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    expect(await createDevicePush().getToken()).toBeNull();
  });

  it('schedules a date trigger on the reminders channel', async () => {
    const triggerTime = new Date('2027-01-13T13:15:00Z');

    await createDevicePush().scheduleNotification({
      id: 'reminder-cpi',
      title: 'IPC',
      body: 'En 15 minutos',
      triggerTime,
      target: { eventId: 'cpi' },
    });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-cpi',
      content: { title: 'IPC', body: 'En 15 minutos', sound: true, data: { eventId: 'cpi' } },
      trigger: { type: 'date', date: triggerTime, channelId: 'reminders' },
    });
  });
});
