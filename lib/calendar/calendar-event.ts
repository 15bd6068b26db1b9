import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import type { Schemas } from '@/lib/api/api-types';
import { toDate } from '@/lib/format/dates';

export type CalendarEvent = Schemas['CalendarEvent'];

export const HIGH_IMPORTANCE = 3;

/** An event whose time has come stays upcoming for this long while its result is awaited. */
const RESULT_WAIT_MINUTES = 5;
const WARNING_WINDOW_MINUTES = 60;

/** False for an all-day or tentative event, which has a date only. */
export function hasExactTime(event: CalendarEvent): boolean {
  return event.timing === 'exact';
}

export function hasFigures(event: CalendarEvent): boolean {
  return Boolean(event.actual ?? event.consensus ?? event.previous);
}

export function isReleased(event: CalendarEvent): boolean {
  return event.status === 'released' || event.status === 'revised';
}

/** The start of the event's day on the device. A date without a time is the same in every zone. */
export function getEventDay(event: CalendarEvent): Date {
  const [utcDate = ''] = event.datetimeUtc.split('T');
  return hasExactTime(event) ? startOfDay(toDate(event.datetimeUtc)) : toDate(utcDate);
}

/** `events` must be in time order, as the server sends them. */
export function findNextMajorEvent(events: CalendarEvent[], now: Date): CalendarEvent | undefined {
  return events.find(
    (event) =>
      event.importance === HIGH_IMPORTANCE &&
      event.status === 'scheduled' &&
      hasExactTime(event) &&
      addMinutes(toDate(event.datetimeUtc), RESULT_WAIT_MINUTES) > now,
  );
}

/** Returns the next high-importance event of one of `currencies`, if it is within an hour. */
export function findImminentEvent(
  events: CalendarEvent[],
  currencies: string[],
  now: Date,
): CalendarEvent | undefined {
  const windowEnd = addMinutes(now, WARNING_WINDOW_MINUTES);
  const candidates = events.filter(
    (event) => currencies.includes(event.currency) && toDate(event.datetimeUtc) <= windowEnd,
  );
  return findNextMajorEvent(candidates, now);
}
