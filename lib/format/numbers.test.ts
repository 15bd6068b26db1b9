import fc from 'fast-check';

import { formatNumber, formatPercent, formatUsd } from './numbers';

it.each([
  ['5000', 2, '5,000.00'],
  [94210.4, 0, '94,210'],
  ['1.03425', 4, '1.0343'],
  [-1234.5, 1, '-1,234.5'],
])('formats %p with %d decimals as %s', (value, decimals, expected) => {
  expect(formatNumber(value, decimals)).toBe(expected);
});

it('drops the sign of a negative value that rounds to zero', () => {
  expect(formatNumber(-0.004, 2)).toBe('0.00');
});

it('puts the sign before the dollar symbol', () => {
  expect([50, -12.5].map((value) => formatUsd(value))).toEqual(['$50.00', '-$12.50']);
});

it('keeps optional decimals only when they are significant', () => {
  expect([1, 0.5].map((value) => formatPercent(value, 0, 2))).toEqual(['1%', '0.5%']);
});

it('preserves any amount of cents', () => {
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      expect(Number(formatNumber(cents / 100, 2).replaceAll(',', ''))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
