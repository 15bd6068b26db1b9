import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Button } from 'react-native';

import { useSessionStore } from '@/lib/account/SessionProvider';
import type { Schemas } from '@/lib/api/api-types';
import { FakeServer } from '@/lib/testing/fake-server';
import { MemoryPush } from '@/lib/testing/MemoryPush';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { ReminderButton } from './ReminderButton';
import { buildReminder, CURRENT_TIME, getTimeAfter } from './testing/reminders';
import { useRemindersSync } from './use-reminders-sync';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function ReminderHarness({ event }: { event: Schemas['CalendarEvent'] }) {
  const sessionStore = useSessionStore();
  useRemindersSync();
  return (
    <>
      <ReminderButton event={event} />
      <Button
        title="Sign in"
        onPress={() => sessionStore.startSession({ token: 't', user: buildUser() })}
      />
      <Button title="Sign out" onPress={() => sessionStore.signOut()} />
    </>
  );
}

interface RenderOptions {
  reminder?: Schemas['Reminder'];
  isSignedIn?: boolean;
  accountEventIds?: string[];
}

/** The server knows one event, which a test changes through `serverState.reminder`. */
async function renderBell({
  reminder = buildReminder('cpi', 20),
  isSignedIn = false,
  accountEventIds = [],
}: RenderOptions = {}) {
  const serverState = { reminder, accountEventIds: new Set(accountEventIds) };
  const listAccountReminders = () => ({
    items: serverState.accountEventIds.has('cpi') ? [serverState.reminder] : [],
  });
  const server = new FakeServer()
    .on('post', '/calendar/guest-reminders', () => ({ items: [serverState.reminder] }))
    .on('get', '/me', () => buildUser())
    .on('get', '/me/reminders', listAccountReminders)
    .on('patch', '/me/reminders', ({ body }) => {
      body.addedEventIds?.forEach((id) => serverState.accountEventIds.add(id));
      body.removedEventIds?.forEach((id) => serverState.accountEventIds.delete(id));
      return listAccountReminders();
    });
  const push = new MemoryPush();
  await renderApp(<ReminderHarness event={reminder.event} />, {
    server,
    services: { push },
    user: isSignedIn ? buildUser() : undefined,
  });
  return { server, serverState, push };
}

async function pressBell() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Recordatorio: IPC de EE. UU.' }));
}

function waitForTriggerTimes(push: MemoryPush, expectedTimes: Date[]) {
  return waitFor(() =>
    expect([...push.scheduledNotifications.values()].map(({ triggerTime }) => triggerTime)).toEqual(
      expectedTimes,
    ),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME });
});

describe('ReminderButton', () => {
  it("schedules a guest's reminder 15 minutes before, with haptics", async () => {
    const { push } = await renderBell();

    await pressBell();

    await waitForTriggerTimes(push, [getTimeAfter(5)]);
    expect(await screen.findByText('Te avisamos 15 minutos antes.')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalled();
  });

  it("says so and reminds at the event's time when less than 15 minutes are left", async () => {
    const { push } = await renderBell({ reminder: buildReminder('cpi', 10) });

    await pressBell();

    await waitForTriggerTimes(push, [getTimeAfter(10)]);
    expect(await screen.findByText(/Te avisamos a la hora del evento/)).toBeOnTheScreen();
  });

  it('removes the reminder from the phone and the account on a second press', async () => {
    const { push, serverState } = await renderBell({ isSignedIn: true, accountEventIds: ['cpi'] });
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    await pressBell();

    await waitForTriggerTimes(push, []);
    await waitFor(() => expect(serverState.accountEventIds.size).toBe(0));
  });

  it.each([{ timing: 'all_day' }, { timing: 'tentative' }, { status: 'cancelled' }] as const)(
    'is absent for an event with %j',
    async (eventFields) => {
      await renderBell({ reminder: buildReminder('cpi', 20, eventFields) });

      expect(screen.queryByRole('switch')).toBeNull();
    },
  );

  it('schedules a reminder that was set while denied once permission is granted', async () => {
    const { push } = await renderBell();
    push.permission = 'denied';
    await pressBell();
    await screen.findByText(/Activa las notificaciones/);
    expect(push.scheduledNotifications.size).toBe(0);

    push.permission = 'granted';
    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    await waitForTriggerTimes(push, [getTimeAfter(5)]);
  });
});

describe('useRemindersSync', () => {
  it('reschedules when a live update moves the event', async () => {
    const { push, server, serverState } = await renderBell();
    await pressBell();
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    serverState.reminder = buildReminder('cpi', 60);
    act(() => server.sendUpdate({ type: 'calendar' }));

    await waitForTriggerTimes(push, [getTimeAfter(45)]);
  });

  it('cancels the notification when a live update cancels the event', async () => {
    const { push, server, serverState } = await renderBell();
    await pressBell();
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    serverState.reminder = buildReminder('cpi', 20, { status: 'cancelled' });
    act(() => server.sendUpdate({ type: 'calendar' }));

    await waitForTriggerTimes(push, []);
  });

  it('schedules offline and uploads the reminder on reconnect', async () => {
    const { push, server, serverState } = await renderBell({ isSignedIn: true });
    act(() => server.setOffline(true));
    await pressBell();
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    act(() => server.setOffline(false));

    await waitFor(() => expect([...serverState.accountEventIds]).toEqual(['cpi']));
  });

  it("adds a guest's reminder to the account at sign-in", async () => {
    const { push, serverState } = await renderBell();
    await pressBell();
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    fireEvent.press(screen.getByRole('button', { name: /sign in/i }));

    await waitFor(() => expect([...serverState.accountEventIds]).toEqual(['cpi']));
  });

  it("cancels the account's notifications at sign-out and keeps them on the server", async () => {
    const { push, serverState } = await renderBell({ isSignedIn: true, accountEventIds: ['cpi'] });
    await waitForTriggerTimes(push, [getTimeAfter(5)]);

    fireEvent.press(screen.getByRole('button', { name: /sign out/i }));

    await waitForTriggerTimes(push, []);
    expect([...serverState.accountEventIds]).toEqual(['cpi']);
  });
});
