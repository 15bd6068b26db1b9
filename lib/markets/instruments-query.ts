import { queryOptions, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import type { ApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

export type MarketInstrument = Schemas['MarketInstrument'];

export const GOLD_SYMBOL = 'XAUUSD';

export function getInstrumentsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['public', 'markets', 'instruments'],
    queryFn: ({ signal }) => api.get('/markets/instruments', { signal }),
    staleTime: millisecondsInHour,
  });
}

/** Every instrument that can be charted, with or without a quote. */
export function useInstrumentsQuery() {
  return useQuery(getInstrumentsQueryOptions(useApi()));
}
