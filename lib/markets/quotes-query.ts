import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

export type MarketQuote = Schemas['MarketQuote'];

export function getQuotesQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['public', 'markets', 'quotes'],
    queryFn: ({ signal }) => api.get('/markets/quotes', { signal }),
  });
}

/** Every instrument that has a quote. The caller re-renders on each tick of any of them. */
export function useQuotesQuery() {
  return useQuery(getQuotesQueryOptions(useApi()));
}

/** One symbol's quote, or null if it has none. Ticks of other symbols do not re-render the caller. */
export function useQuoteQuery(symbol: string) {
  return useQuery({
    ...getQuotesQueryOptions(useApi()),
    select: ({ items }) => items.find((quote) => quote.symbol === symbol) ?? null,
  });
}
