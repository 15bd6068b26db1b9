import { t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

/** A Date, epoch milliseconds, or an ISO 8601 string. Every function prints in the device's zone. */
export type DateInput = Date | number | string;

const NO_BREAK_SPACE = '\u00A0';

/** A date without a time ("2027-01-27") is that day in the device's zone, not in UTC. */
export function toDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Formats with a date-fns pattern and Spanish names: "EEE" gives "mié". */
export function formatDatePattern(value: DateInput, pattern: string): string {
  return format(toDate(value), pattern, { locale: es });
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** "9:30 a. m." or "09:30", following the device's clock setting. */
export function formatTime(value: DateInput): string {
  if (uses24HourClock()) {
    return formatDatePattern(value, 'HH:mm');
  }
  const period = toDate(value).getHours() < 12 ? t`a. m.` : t`p. m.`;
  return `${formatDatePattern(value, 'h:mm')} ${period}`.replaceAll(' ', NO_BREAK_SPACE);
}

/** "13 ene", with the year when it differs from that of `now`. */
export function formatShortDate(value: DateInput, now: DateInput = Date.now()): string {
  const isSameYear = toDate(value).getFullYear() === toDate(now).getFullYear();
  return formatDatePattern(value, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** "13 de enero de 2027" */
export function formatLongDate(value: DateInput): string {
  return formatDatePattern(value, 'PPP');
}

/** "miércoles 27 de enero" */
export function formatWeekdayDate(value: DateInput): string {
  return formatDatePattern(value, "EEEE d 'de' MMMM");
}

/** "13 ene, 8:05 a. m." */
export function formatDateTime(value: DateInput, now: DateInput = Date.now()): string {
  return `${formatShortDate(value, now)}, ${formatTime(value)}`;
}

/** "hoy", "ayer", "mañana", or the short date. */
export function formatRelativeDay(value: DateInput, now: DateInput = Date.now()): string {
  switch (differenceInCalendarDays(toDate(value), toDate(now))) {
    case -1:
      return t`ayer`;
    case 0:
      return t`hoy`;
    case 1:
      return t`mañana`;
    default:
      return formatShortDate(value, now);
  }
}

/** "hoy, 9:35 a. m." */
export function formatRelativeDateTime(value: DateInput, now: DateInput = Date.now()): string {
  return `${formatRelativeDay(value, now)}, ${formatTime(value)}`;
}
