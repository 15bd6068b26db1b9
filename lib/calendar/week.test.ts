import fc from 'fast-check';

import { NOW } from './testing/calendar-events';
import { formatWeekRange, getDayKey, getWeekRequestRange, getWeekStart } from './week';

const HOUR_MS = 3_600_000;

it('starts the week on the Sunday of the device zone', () => {
  const saturdayNightInSanJuan = new Date('2027-01-17T02:00:00Z');

  expect(getDayKey(getWeekStart(saturdayNightInSanJuan))).toBe('2027-01-10');
});

it('requests a range that covers the week at any UTC offset', () => {
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.integer({ min: -12, max: 14 }), (date, offsetHours) => {
      const weekStart = getWeekStart(date);
      const localStart = Date.parse(getDayKey(weekStart)) - offsetHours * HOUR_MS;

      const { startTime, endTime } = getWeekRequestRange(weekStart);

      expect(Date.parse(startTime)).toBeLessThanOrEqual(localStart);
      expect(Date.parse(endTime)).toBeGreaterThanOrEqual(localStart + 7 * 24 * HOUR_MS);
    }),
    { seed: 1 },
  );
});

it.each([
  [new Date(2027, 0, 10), '10 – 16 ene'],
  [new Date(2027, 0, 31), '31 ene – 6 feb'],
  [new Date(2022, 7, 14), '14 – 20 ago 2022'],
])('formats the week of %s as %s', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, NOW)).toBe(expected);
});
