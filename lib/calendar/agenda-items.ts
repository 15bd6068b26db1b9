import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { toDate } from '@/lib/format/dates';

import { getEventDay, hasExactTime, type CalendarEvent } from './calendar-event';
import { getDayKey, getWeekStart, listWeekDays } from './week';

export type AgendaItem = { key: string; day: Date } & (
  | { type: 'day' }
  | { type: 'now' }
  | { type: 'no-events' }
  | { type: 'event'; event: CalendarEvent }
);

export function selectWeekEvents(events: CalendarEvent[], weekStart: Date): CalendarEvent[] {
  return events.filter((event) => isSameDay(getWeekStart(getEventDay(event)), weekStart));
}

/** Lists each day of the week with its events, those without a time first, and the "now" line. */
export function buildAgendaItems(
  events: CalendarEvent[],
  weekStart: Date,
  now: Date,
): AgendaItem[] {
  const dayTimes = events.map((event) => getEventDay(event).getTime());
  return listWeekDays(weekStart).flatMap((day) => {
    const dayTime = startOfDay(day).getTime();
    const dayEvents = events.filter((_event, index) => dayTimes[index] === dayTime);
    return buildDayItems(dayEvents, day, now);
  });
}

function buildDayItems(events: CalendarEvent[], day: Date, now: Date): AgendaItem[] {
  const dayKey = getDayKey(day);
  const header: AgendaItem = { type: 'day', key: dayKey, day };
  if (events.length === 0) {
    return [header, { type: 'no-events', key: `${dayKey}-empty`, day }];
  }

  const createItem = (event: CalendarEvent): AgendaItem => ({
    type: 'event',
    key: event.id,
    day,
    event,
  });
  const timedEvents = events.filter(hasExactTime);
  const nowItems: AgendaItem[] = isSameDay(day, now) ? [{ type: 'now', key: 'now', day }] : [];
  return [
    header,
    ...events.filter((event) => !hasExactTime(event)).map(createItem),
    ...timedEvents.filter((event) => toDate(event.datetimeUtc) <= now).map(createItem),
    ...nowItems,
    ...timedEvents.filter((event) => toDate(event.datetimeUtc) > now).map(createItem),
  ];
}

export function findDayIndex(items: AgendaItem[], day: Date): number {
  return items.findIndex((item) => isSameDay(item.day, day));
}

/** The row at the top when the list opens: the focused event, today's latest release, or a day. */
export function findInitialIndex(items: AgendaItem[], now: Date, focusedEventId?: string): number {
  const focusedIndex = items.findIndex((item) => item.key === focusedEventId);
  const eventIndex = focusedIndex >= 0 ? focusedIndex : findLatestReleaseIndex(items);
  if (eventIndex < 0) {
    return Math.max(0, findDayIndex(items, now));
  }
  return items[eventIndex - 1]?.type === 'day' ? eventIndex - 1 : eventIndex;
}

/** The leading row of the events that share the last time before the "now" line, or -1. */
function findLatestReleaseIndex(items: AgendaItem[]): number {
  const lastPastItem = items[items.findIndex((item) => item.type === 'now') - 1];
  if (lastPastItem?.type !== 'event' || !hasExactTime(lastPastItem.event)) {
    return -1;
  }
  const { datetimeUtc } = lastPastItem.event;
  return items.findIndex((item) => item.type === 'event' && item.event.datetimeUtc === datetimeUtc);
}
