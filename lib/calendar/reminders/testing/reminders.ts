import { addMinutes } from 'date-fns/addMinutes';

import type { Schemas } from '@/lib/api/api-types';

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
  const event: Schemas['CalendarEvent'] = {
    id,
    datetimeUtc: getTimeAfter(minutesAhead).toISOString(),
    timing: 'exact',
    country: 'US',
    currency: 'USD',
    title: 'IPC mensual',
    subject: 'IPC de EE. UU.',
    explanation: '',
    type: 'CPI',
    importance: 3,
    consensus: null,
    previous: null,
    actual: null,
    summary: null,
    surprise: null,
    status: 'scheduled',
    ...eventFields,
  };
  return { event, minutesBefore: 15 };
}
