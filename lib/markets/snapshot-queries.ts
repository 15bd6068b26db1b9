import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/DataProvider';

export const SNAPSHOTS_QUERY_KEY = ['public', 'markets', 'snapshots'] as const;

/** Its data is null until the server has a first reading. */
export function useFedQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...SNAPSHOTS_QUERY_KEY, 'fed'],
    queryFn: ({ signal }) => api.get('/markets/fed', { signal }),
  });
}

/** Its data is null until the server has a first reading. */
export function useSentimentQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...SNAPSHOTS_QUERY_KEY, 'sentiment'],
    queryFn: ({ signal }) => api.get('/markets/sentiment', { signal }),
  });
}
