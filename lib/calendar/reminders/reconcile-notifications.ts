import { t } from '@lingui/core/macro';
import { subMinutes } from 'date-fns/subMinutes';
import * as v from 'valibot';

import { formatTime } from '@/lib/format/dates';
import type { LocalNotification, PushService } from '@/lib/services/push/push-service';
import { defineSetting } from '@/lib/storage/settings';

import { canTakeReminder, type Reminder } from './reminder-list';

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_COUNT = 60;

const NOTIFICATION_ID_PREFIX = 'reminder-';

/** The trigger time in epoch milliseconds that was last scheduled, by notification id. */
export type TriggerTimes = Record<string, number>;

export const triggerTimesSetting = defineSetting<TriggerTimes>(
  'reminder-trigger-times',
  v.record(v.string(), v.number()),
  {},
);

export function getAdvanceTime({ event, minutesBefore }: Reminder): Date {
  return subMinutes(new Date(event.datetimeUtc), minutesBefore);
}

function buildNotification(
  reminder: Reminder,
  previousTriggerTimes: TriggerTimes,
  currentTime: Date,
): LocalNotification {
  const { event, minutesBefore } = reminder;
  const id = NOTIFICATION_ID_PREFIX + event.id;
  const common = { id, title: event.subject, target: { eventId: event.id } };
  const advanceTime = getAdvanceTime(reminder);

  // A reminder that was already scheduled in advance must not fire again at the event's time.
  if (advanceTime > currentTime || previousTriggerTimes[id] === advanceTime.getTime()) {
    const time = formatTime(event.datetimeUtc);
    return { ...common, body: t`En ${minutesBefore} minutos · ${time}`, triggerTime: advanceTime };
  }
  return { ...common, body: t`Es ahora`, triggerTime: new Date(event.datetimeUtc) };
}

/**
 * Makes the phone's pending notifications match `reminders`, and returns the trigger times to pass
 * to the next call.
 */
export async function reconcileNotifications(
  push: PushService,
  reminders: Reminder[],
  previousTriggerTimes: TriggerTimes,
  currentTime: Date,
): Promise<TriggerTimes> {
  const notifications = reminders
    .filter(({ event }) => canTakeReminder(event, currentTime))
    .map((reminder) => buildNotification(reminder, previousTriggerTimes, currentTime))
    .sort((first, second) => first.triggerTime.getTime() - second.triggerTime.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  const triggerTimes = Object.fromEntries(
    notifications.map(({ id, triggerTime }) => [id, triggerTime.getTime()]),
  );

  for (const id of await push.listScheduledNotificationIds()) {
    if (id.startsWith(NOTIFICATION_ID_PREFIX) && !(id in triggerTimes)) {
      await push.cancelNotification(id);
    }
  }
  // Unchanged notifications are scheduled again, which makes them exact after the user allows
  // exact alarms. One that is overdue is left alone, since Android may still deliver it.
  for (const notification of notifications) {
    if (notification.triggerTime <= currentTime) continue;
    try {
      await push.scheduleNotification(notification);
    } catch (error) {
      // iOS rejects a triggerTime that has passed since currentTime was read.
      console.warn(`Failed to schedule the notification ${notification.id}`, error);
      delete triggerTimes[notification.id];
    }
  }
  return triggerTimes;
}
