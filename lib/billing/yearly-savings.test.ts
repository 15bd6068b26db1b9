import fc from 'fast-check';

import { calculateYearlySavingsPercent } from './yearly-savings';

function calculateSavings(monthlyPrice: number, yearlyPrice: number) {
  return calculateYearlySavingsPercent([
    { id: 'monthly', price: monthlyPrice, displayPrice: '' },
    { id: 'yearly', price: yearlyPrice, displayPrice: '' },
  ]);
}

it.each([
  [19.99, 159.99, 33],
  [1.1, 9.9, 25],
  [10, 120, 0],
  [10, 150, 0],
  [0, 100, 0],
])(
  'saves on a monthly price of %d with a yearly price of %d: %d%%',
  (monthly, yearly, expected) => {
    expect(calculateSavings(monthly, yearly)).toBe(expected);
  },
);

it('returns 0 when the store has only one plan', () => {
  expect(calculateYearlySavingsPercent([{ id: 'yearly', price: 99, displayPrice: '' }])).toBe(0);
});

it('equals the result of exact arithmetic on cents', () => {
  const cents = fc.integer({ min: 1, max: 10_000_000 });
  fc.assert(
    fc.property(cents, cents, (monthlyCents, yearlyCents) => {
      const total = BigInt(monthlyCents * 12);
      const expected = Math.max(0, Number(((total - BigInt(yearlyCents)) * 100n) / total));

      expect(calculateSavings(monthlyCents / 100, yearlyCents / 100)).toBe(expected);
    }),
    { seed: 7 },
  );
});
