import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

export type GoldReaction = Schemas['GoldReaction'];

export function useGoldReactionsQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['public', 'markets', 'reactions', eventId],
    queryFn: ({ signal }) => api.get('/markets/reactions', { query: { eventId }, signal }),
  });
}
