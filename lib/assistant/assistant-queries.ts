import {
  type InfiniteData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';
import { usePremiumAccess } from '@/lib/billing/use-premium-access';

export type ConversationSummary = Schemas['ConversationSummary'];
export type QuestionQuota = Schemas['QuestionQuota'];
export type ReportReason = Schemas['AnswerReportReason'];

const ASSISTANT_KEY = ['account', 'assistant'] as const;
const CONVERSATION_LIST_KEY = [...ASSISTANT_KEY, 'conversations'] as const;
const STREAMING_POLL_INTERVAL_MS = 3_000;
const BLOCKED_POLL_INTERVAL_MS = 60_000;

function createConversationKey(id: string | null) {
  return [...ASSISTANT_KEY, 'conversation', id] as const;
}

export function invalidateAssistantQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ASSISTANT_KEY });
}

export function useQuotaQuery() {
  const api = useApi();
  // A purchase or an expiry changes the limit, so the tier is part of the key.
  const isPremium = usePremiumAccess();
  return useQuery({
    queryKey: [...ASSISTANT_KEY, 'quota', { isPremium }],
    queryFn: ({ signal }) => api.get('/assistant/usage', { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.remaining === 0 && BLOCKED_POLL_INTERVAL_MS,
  });
}

/** Polls while an answer is streaming to another screen or device. */
export function useConversationQuery(id: string | null, { enabled }: { enabled: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: createConversationKey(id),
    queryFn: id
      ? ({ signal }) =>
          api.get('/assistant/conversations/{conversationId}', {
            path: { conversationId: id },
            signal,
          })
      : skipToken,
    enabled,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.messages.some(({ status }) => status === 'streaming') === true &&
      STREAMING_POLL_INTERVAL_MS,
  });
}

export function useConversationsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: CONVERSATION_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/assistant/conversations', { query: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function useDeleteConversationMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (conversationId: string) => {
      try {
        await api.delete('/assistant/conversations/{conversationId}', { path: { conversationId } });
      } catch (error) {
        if (!hasErrorCode(error, 'conversation_not_found')) throw error;
      }
    },
    onSuccess: (_, conversationId) => {
      // A chat that still shows the conversation refetches it, finds it gone and starts afresh.
      const queryKey = createConversationKey(conversationId);
      void queryClient.resetQueries({ queryKey });
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      queryClient.setQueryData<InfiniteData<{ items: ConversationSummary[] }>>(
        CONVERSATION_LIST_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.filter(({ id }) => id !== conversationId),
            })),
          },
      );
      void queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
    },
  });
}

export function useReportAnswerMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ messageId, reason }: { messageId: string; reason: ReportReason }) =>
      api.put('/assistant/messages/{messageId}/report', { path: { messageId }, body: { reason } }),
    onSuccess: () => invalidateAssistantQueries(queryClient),
  });
}
