import { formatTimeAgo, formatTimeUntil } from './relative-time';

const NOW = Date.parse('2027-01-13T12:00:00-04:00');
const MINUTE_MS = 60_000;

it.each([
  [-5, 'ahora'],
  [0.9, 'ahora'],
  [59, 'hace 59 min'],
  [60, 'hace 1 h'],
  [24 * 60 - 1, 'hace 23 h'],
  [24 * 60, 'ayer'],
  [48 * 60, '11 ene'],
])('formats %d minutes ago as "%s"', (minutes, expected) => {
  expect(formatTimeAgo(NOW - minutes * MINUTE_MS, NOW)).toBe(expected);
});

it.each([
  [0, 'ahora'],
  [0.1, 'en 1 min'],
  [60, 'en 1 h'],
  [72, 'en 1 h 12 min'],
  [24 * 60, 'en 1 día'],
  [14 * 24 * 60, 'en 14 días'],
])('formats %d minutes ahead as "%s"', (minutes, expected) => {
  expect(formatTimeUntil(NOW + minutes * MINUTE_MS, NOW)).toBe(expected);
});
