import fc from 'fast-check';

import { MemoryPush } from '@/lib/testing/MemoryPush';

import { reconcileNotifications, type TriggerTimes } from './reconcile-notifications';
import type { Reminder } from './reminder-list';
import { buildReminder, getTimeAfter } from './testing/reminders';

function createScheduler() {
  const push = new MemoryPush();
  let triggerTimes: TriggerTimes = {};
  return {
    push,
    async reconcile(reminders: Reminder[], elapsedMinutes = 0) {
      const currentTime = getTimeAfter(elapsedMinutes);
      triggerTimes = await reconcileNotifications(push, reminders, triggerTimes, currentTime);
      return [...push.scheduledNotifications.values()];
    },
  };
}

describe('reconcileNotifications', () => {
  it('schedules a notification 15 minutes before the event', async () => {
    expect(await createScheduler().reconcile([buildReminder('cpi', 20)])).toEqual([
      {
        id: 'reminder-cpi',
        title: 'IPC de EE. UU.',
        body: expect.stringMatching(/^En 15 minutos · 9:20\sa\.\sm\.$/),
        triggerTime: getTimeAfter(5),
        target: { eventId: 'cpi' },
      },
    ]);
  });

  it("schedules at the event's time when less than 15 minutes are left", async () => {
    expect(await createScheduler().reconcile([buildReminder('cpi', 10)])).toMatchObject([
      { body: 'Es ahora', triggerTime: getTimeAfter(10) },
    ]);
  });

  it('does not remind again after the advance notification has fired', async () => {
    const { push, reconcile } = createScheduler();
    await reconcile([buildReminder('cpi', 20)]);
    push.scheduledNotifications.clear();

    await reconcile([buildReminder('cpi', 20)], 6);

    expect(await reconcile([buildReminder('cpi', 20)], 7)).toEqual([]);
  });

  it('keeps an overdue notification that the system has yet to deliver', async () => {
    const { reconcile } = createScheduler();
    await reconcile([buildReminder('cpi', 20)]);

    expect(await reconcile([buildReminder('cpi', 20)], 6)).toMatchObject([
      { triggerTime: getTimeAfter(5) },
    ]);
  });

  it('schedules the later notifications after the system rejects one', async () => {
    const { push, reconcile } = createScheduler();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(push, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));

    expect(await reconcile([buildReminder('cpi', 20), buildReminder('gdp', 60)])).toMatchObject([
      { id: 'reminder-gdp' },
    ]);
  });

  it("reminds at the event's time after the system rejected the advance notification", async () => {
    const { push, reconcile } = createScheduler();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(push, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
    await reconcile([buildReminder('cpi', 20)]);

    expect(await reconcile([buildReminder('cpi', 20)], 6)).toMatchObject([
      { triggerTime: getTimeAfter(20) },
    ]);
  });

  it('reschedules a moved event', async () => {
    const { reconcile } = createScheduler();
    await reconcile([buildReminder('cpi', 20)]);

    expect(await reconcile([buildReminder('cpi', 60)], 6)).toMatchObject([
      { triggerTime: getTimeAfter(45) },
    ]);
  });

  it.each([
    ['is cancelled', [buildReminder('cpi', 20, { status: 'cancelled' })]],
    ['is released early', [buildReminder('cpi', 20, { status: 'released' })]],
    ['becomes tentative', [buildReminder('cpi', 20, { timing: 'tentative' })]],
    ['moves into the past', [buildReminder('cpi', -5)]],
    ['has no reminder any more', []],
  ])('cancels the notification of an event that %s', async (_description, reminders) => {
    const { reconcile } = createScheduler();
    await reconcile([buildReminder('cpi', 20)]);

    expect(await reconcile(reminders)).toEqual([]);
  });

  it('schedules exactly the earliest 60, whatever was scheduled before', async () => {
    const minutesArbitrary = fc.uniqueArray(fc.integer({ min: 16, max: 500 }), {
      maxLength: 90,
      size: 'max',
    });
    const buildReminders = (values: number[]) =>
      values.map((minutes) => buildReminder(String(minutes), minutes));

    await fc.assert(
      fc.asyncProperty(minutesArbitrary, minutesArbitrary, async (earlierMinutes, minutes) => {
        const { reconcile } = createScheduler();
        await reconcile(buildReminders(earlierMinutes));

        const notifications = await reconcile(buildReminders(minutes));

        const expectedIds = [...minutes].sort((first, second) => first - second).slice(0, 60);
        expect(new Set(notifications.map(({ target }) => Number(target.eventId)))).toEqual(
          new Set(expectedIds),
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
