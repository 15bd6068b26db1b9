import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '@/lib/api/api-types';

import type { MarketQuote } from './quotes-query';

type QuoteTick = Schemas['QuoteTick'];

/** Returns `quotes` with the newer ticks applied. Untouched quotes keep their identity. */
export function applyQuoteTicks(quotes: MarketQuote[], ticks: QuoteTick[]): MarketQuote[] {
  return quotes.map((quote) => {
    const tick = ticks.find(({ symbol }) => symbol === quote.symbol);
    if (!tick || Date.parse(tick.asOf) < Date.parse(quote.asOf)) {
      return quote;
    }
    return { ...quote, ...tick, sparkline: advanceSparkline(quote, tick) };
  });
}

/** A sparkline holds hourly closes: a tick moves the last one, or shifts them in a new hour. */
function advanceSparkline({ sparkline, asOf }: MarketQuote, tick: QuoteTick): string[] {
  const isSameHour = getEpochHour(asOf) === getEpochHour(tick.asOf);
  return [...(isSameHour ? sparkline.slice(0, -1) : sparkline.slice(1)), tick.price];
}

function getEpochHour(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInHour);
}
