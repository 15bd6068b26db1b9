import { applyQuoteTicks } from './quote-ticks';
import { buildEuroQuote, buildQuote } from './testing/market-data';

const gold = buildQuote({ asOf: '2025-01-15T14:30:00Z', sparkline: ['1', '2', '3'] });

function buildTick(asOf: string) {
  return { symbol: 'XAUUSD', price: '4', changePct: '1.00', asOf };
}

it('moves the last point of the sparkline within the same hour', () => {
  const tick = buildTick('2025-01-15T14:59:59Z');

  expect(applyQuoteTicks([gold], [tick])).toEqual([
    { ...gold, ...tick, sparkline: ['1', '2', '4'] },
  ]);
});

it('shifts the sparkline in a new hour', () => {
  const [quote] = applyQuoteTicks([gold], [buildTick('2025-01-15T15:00:00Z')]);

  expect(quote?.sparkline).toEqual(['2', '3', '4']);
});

it('ignores a tick that is older than the quote', () => {
  expect(applyQuoteTicks([gold], [buildTick('2025-01-15T14:29:59Z')])[0]).toBe(gold);
});

it('keeps the identity of the other quotes', () => {
  const euro = buildEuroQuote();

  expect(applyQuoteTicks([gold, euro], [buildTick('2025-01-15T14:31:00Z')])[1]).toBe(euro);
});
