import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { formatDatePattern, formatShortDate } from '@/lib/format/dates';

/** Weeks start on Sunday, when the currency market opens. */
export function getWeekStart(date: Date): Date {
  return startOfWeek(date, { weekStartsOn: 0 });
}

export function listWeekDays(weekStart: Date): Date[] {
  return Array.from({ length: daysInWeek }, (_, index) => addDays(weekStart, index));
}

/** "2027-01-13" */
export function getDayKey(day: Date): string {
  return formatDatePattern(day, 'yyyy-MM-dd');
}

/**
 * The week in UTC with one more day at each end. It covers the week in every zone, so all readers
 * share one cached response and a stored week stays complete after the phone changes zone.
 */
export function getWeekRequestRange(weekStart: Date): { startTime: string; endTime: string } {
  return {
    startTime: `${getDayKey(addDays(weekStart, -1))}T00:00:00Z`,
    endTime: `${getDayKey(addDays(weekStart, daysInWeek + 1))}T00:00:00Z`,
  };
}

/** "10 – 16 ene", "31 ene – 6 feb" */
export function formatWeekRange(weekStart: Date, now: Date): string {
  const lastDay = addDays(weekStart, daysInWeek - 1);
  const start = formatDatePattern(weekStart, isSameMonth(weekStart, lastDay) ? 'd' : 'd MMM');
  return `${start} – ${formatShortDate(lastDay, now)}`;
}
