import { addMinutes } from 'date-fns/addMinutes';

import type { Schemas } from '@/lib/api/api-types';

import { buildEvent } from '../../testing/calendar-events';

export const CURRENT_TIME = new Date('2027-01-13T13:00:00Z');

export function getTimeAfter(minutes: number): Date {
  return addMinutes(CURRENT_TIME, minutes);
}

/** A reminder as the server returns it, for an event that starts `minutesAhead` from now. */
export function buildReminder(
  id: string,
  minutesAhead: number,
  eventFields: Partial<Schemas['CalendarEvent']> = {},
): Schemas['Reminder'] {
  const datetimeUtc = getTimeAfter(minutesAhead).toISOString();
  const event = buildEvent({ id, datetimeUtc, ...eventFields });
  return { event, minutesBefore: 15 };
}
