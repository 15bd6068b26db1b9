import { t } from '@lingui/core/macro';

import { formatNumber, formatPercent } from '@/lib/format/numbers';
import { formatTimeAgo } from '@/lib/format/relative-time';
import type { ColorName } from '@/lib/theme/colors';

import { isQuoteStale } from './quote-age';
import type { MarketQuote } from './quotes-query';

export const MISSING_PRICE = '–';

export function formatPrice({ price, priceDecimals }: MarketQuote): string {
  return formatNumber(price, priceDecimals);
}

export function getChangeColor(changePct: string): ColorName {
  if (Number(changePct) === 0) {
    return 'textTertiary';
  }
  return Number(changePct) > 0 ? 'positive' : 'negative';
}

/** For screen readers: "sube 0.82%". */
export function describeChange(changePct: string): string {
  if (Number(changePct) === 0) {
    return t`sin cambio`;
  }
  const percentage = formatPercent(Math.abs(Number(changePct)));
  return Number(changePct) > 0 ? t`sube ${percentage}` : t`baja ${percentage}`;
}

/** For screen readers: "2,684.30, sube 0.82%", or the price and its age when it is stale. */
export function describeQuote(quote: MarketQuote | null | undefined, now: Date): string {
  if (!quote) {
    return t`sin precio`;
  }
  const status = isQuoteStale(quote, now)
    ? formatTimeAgo(quote.asOf, now)
    : describeChange(quote.changePct);
  return `${formatPrice(quote)}, ${status}`;
}
