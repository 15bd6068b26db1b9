import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/lib/api/DataProvider';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useLiveReconnect, useLiveUpdates } from '@/lib/api/use-live-updates';

import { getInstrumentsQueryOptions } from './instruments-query';
import { applyQuoteTicks } from './quote-ticks';
import { getQuotesQueryOptions } from './quotes-query';

/** Keeps the cached quotes current, whichever screen is open. It does not subscribe to them. */
export function useQuotesSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function refetchQuotes() {
    void queryClient.prefetchQuery({ ...getQuotesQueryOptions(api), staleTime: 0 });
  }

  useEffect(() => {
    if (isOnline) {
      void queryClient.prefetchQuery(getQuotesQueryOptions(api));
      void queryClient.prefetchQuery(getInstrumentsQueryOptions(api));
    }
  }, [api, isOnline, queryClient]);

  useLiveReconnect(refetchQuotes);

  useLiveUpdates('quotes', ({ quotes: ticks }) => {
    const cachedQuotes = queryClient.setQueryData(
      getQuotesQueryOptions(api).queryKey,
      (data) => data && { items: applyQuoteTicks(data.items, ticks) },
    );
    const cachedSymbols = new Set(cachedQuotes?.items.map(({ symbol }) => symbol));
    if (ticks.some(({ symbol }) => !cachedSymbols.has(symbol))) {
      refetchQuotes();
    }
  });
}
