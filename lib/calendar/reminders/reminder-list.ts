import * as v from 'valibot';

import { defineSetting } from '@/lib/storage/settings';

export const DEFAULT_MINUTES_BEFORE = 15;

// `status` and `timing` are strings, so that a value added by a newer server is still stored.
const reminderSchema = v.object({
  event: v.object({
    id: v.string(),
    subject: v.string(),
    datetimeUtc: v.string(),
    timing: v.string(),
    status: v.string(),
  }),
  minutesBefore: v.number(),
});

const reminderListSchema = v.object({
  /** The account that the reminders belong to, or null for a guest. */
  ownerId: v.nullable(v.string()),
  reminders: v.array(reminderSchema),
  /** The changes that the server has not acknowledged, by event id. */
  pendingChanges: v.record(v.string(), v.picklist(['add', 'remove'])),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;
export type ReminderEvent = Reminder['event'];
export type ReminderList = v.InferOutput<typeof reminderListSchema>;

export const EMPTY_REMINDER_LIST: ReminderList = {
  ownerId: null,
  reminders: [],
  pendingChanges: {},
};

/** The bells read and write this copy, so they work offline and for guests. */
export const reminderListSetting = defineSetting(
  'reminders',
  reminderListSchema,
  EMPTY_REMINDER_LIST,
);

export function canTakeReminder(event: ReminderEvent, currentTime: Date): boolean {
  return (
    event.status === 'scheduled' &&
    event.timing === 'exact' &&
    new Date(event.datetimeUtc) > currentTime
  );
}

export function hasReminder(list: ReminderList, eventId: string): boolean {
  return list.reminders.some(({ event }) => event.id === eventId);
}

export function removeReminder(list: ReminderList, eventId: string): ReminderList {
  return {
    ...list,
    reminders: list.reminders.filter(({ event }) => event.id !== eventId),
    pendingChanges: { ...list.pendingChanges, [eventId]: 'remove' },
  };
}

export function addReminder(list: ReminderList, reminder: Reminder): ReminderList {
  const eventId = reminder.event.id;
  return {
    ...list,
    reminders: [...removeReminder(list, eventId).reminders, trimReminder(reminder)],
    pendingChanges: { ...list.pendingChanges, [eventId]: 'add' },
  };
}

/** A guest's reminders join the account that signs in. An account's leave the phone with it. */
export function changeOwner(list: ReminderList, ownerId: string | null): ReminderList {
  if (ownerId === list.ownerId) return list;
  const keptReminders = list.ownerId === null ? list.reminders : [];
  return keptReminders.reduce(addReminder, { ...EMPTY_REMINDER_LIST, ownerId });
}

/** Adopts the server's answer to `sentChanges`, keeping the changes made since they were sent. */
export function mergeServerReminders(
  list: ReminderList,
  sentChanges: ReminderList['pendingChanges'],
  serverReminders: Reminder[],
): ReminderList {
  const pendingChanges = Object.fromEntries(
    Object.entries(list.pendingChanges).filter(([id, change]) => change !== sentChanges[id]),
  );
  return {
    ...list,
    reminders: [
      ...serverReminders.filter(({ event }) => !(event.id in pendingChanges)).map(trimReminder),
      ...list.reminders.filter(({ event }) => event.id in pendingChanges),
    ],
    pendingChanges,
  };
}

/** Drops the event's other fields, which a notification does not need. */
function trimReminder(reminder: Reminder): Reminder {
  return v.parse(reminderSchema, reminder);
}
