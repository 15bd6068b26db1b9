import { getCalendars } from 'expo-localization';

import {
  formatLongDate,
  formatRelativeDay,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
} from './dates';

const NOW = '2027-01-13T12:00:00-04:00';

it.each([
  ['2027-01-13T13:30:00Z', '9:30 a. m.'],
  ['2027-01-13T04:05:00Z', '12:05 a. m.'],
  ['2027-01-13T16:00:00Z', '12:00 p. m.'],
])("formats %s in the device's zone as %s", (instant, expected) => {
  expect(formatTime(instant)).toBe(expected.replaceAll(' ', '\u00A0'));
});

it('follows a device with a 24-hour clock', () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

  expect(formatTime('2027-01-13T19:05:00Z')).toBe('15:05');
});

it('keeps the day of a date without a time, west of UTC', () => {
  expect(formatWeekdayDate('2027-01-27')).toBe('miércoles 27 de enero');
});

it('formats a long date in Spanish', () => {
  expect(formatLongDate(NOW)).toBe('13 de enero de 2027');
});

it('adds the year to a short date of another year', () => {
  expect(formatShortDate('2026-12-10', NOW)).toBe('10 dic 2026');
});

it.each([
  ['2027-01-13T03:59:00Z', 'ayer'],
  ['2027-01-14T03:59:00Z', 'hoy'],
  ['2027-01-14T04:00:00Z', 'mañana'],
  ['2027-01-15T04:00:00Z', '15 ene'],
])('names the local day of %s as "%s"', (instant, expected) => {
  expect(formatRelativeDay(instant, NOW)).toBe(expected);
});
