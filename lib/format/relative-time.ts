import { plural, t } from '@lingui/core/macro';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatRelativeDay, toDate, type DateInput } from './dates';

function getMinutesBetween(start: DateInput, end: DateInput): number {
  return (toDate(end).getTime() - toDate(start).getTime()) / millisecondsInMinute;
}

/** "45 min", "1 h", "1 h 12 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return t`${minutes} min`;
  }
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** "ahora", "hace 18 min", "hace 2 h"; after 24 hours, "ayer" or the short date. */
export function formatTimeAgo(value: DateInput, now: DateInput): string {
  const minutes = Math.floor(getMinutesBetween(value, now));
  if (minutes < 1) {
    return t`ahora`;
  }
  if (minutes < minutesInHour) {
    return t`hace ${minutes} min`;
  }
  const hours = Math.floor(minutes / minutesInHour);
  return minutes < minutesInDay ? t`hace ${hours} h` : formatRelativeDay(value, now);
}

/** "ahora", "en 12 min", "en 1 h 12 min"; from 24 hours on, "en 14 días". */
export function formatTimeUntil(value: DateInput, now: DateInput): string {
  const minutes = Math.ceil(getMinutesBetween(now, value));
  if (minutes < 1) {
    return t`ahora`;
  }
  if (minutes < minutesInDay) {
    const duration = formatDuration(minutes);
    return t`en ${duration}`;
  }
  const dayCount = differenceInCalendarDays(toDate(value), toDate(now));
  return plural(dayCount, { one: 'en # día', other: 'en # días' });
}
