import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/lib/account/use-session';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

export type Ticket = Schemas['Ticket'];

const TICKETS_QUERY_KEY = ['account', 'support', 'tickets'] as const;

export function useTicketsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: TICKETS_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/support/tickets', { query: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useSession().isSignedIn,
    // A member usually opens the list because a mail announced a reply.
    staleTime: 0,
  });
}

export function useCreateTicket() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['TicketCreate']) => api.post('/support/tickets', { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: TICKETS_QUERY_KEY }),
  });
}
