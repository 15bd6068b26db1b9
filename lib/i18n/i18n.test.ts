import { plural } from '@lingui/core/macro';

const describeCount = (count) => plural(count, { one: '# lote', other: '# lotes' });

it('selects the plural form without native Intl.PluralRules', () => {
  expect([1, 2].map(describeCount)).toEqual(['1 lote', '2 lotes']);
});

it('formats a count as in Puerto Rico', () => {
  expect(describeCount(5000)).toBe('5,000 lotes');
});
