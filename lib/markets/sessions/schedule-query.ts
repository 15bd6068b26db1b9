import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useApi } from '@/lib/api/DataProvider';

/** The schedule covers the coming month, so a cached one stays right offline. */
export function useScheduleQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['public', 'markets', 'schedule'],
    queryFn: ({ signal }) => api.get('/markets/sessions', { signal }),
    staleTime: 12 * millisecondsInHour,
  });
}
