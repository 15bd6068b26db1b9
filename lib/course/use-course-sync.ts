import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/lib/account/use-session';
import { useApi } from '@/lib/api/DataProvider';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useSetting } from '@/lib/storage/settings';

import {
  PROGRESS_QUERY_KEY,
  useCourseQuery,
  useMentorshipsQuery,
  useProgressQuery,
} from './course-queries';
import { pendingProgressSetting } from './progress';

const RETRY_DELAY_MS = 60_000;

/** Keeps a member's course readable offline, and sends the progress made on this phone. */
export function useCourseSync(): void {
  useCourseQuery();
  useProgressQuery();
  useMentorshipsQuery();
  useProgressUpload();
}

function useProgressUpload(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const userId = useSession().user?.id;
  const [pendingChanges, setPendingChanges] = useSetting(pendingProgressSetting);

  useEffect(() => {
    const items = pendingChanges.filter((change) => change.userId === userId);
    if (!isOnline || items.length === 0) return;

    // A newer change aborts this upload and sends everything again; the server ignores repeats.
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function uploadChanges() {
      const { signal } = controller;
      try {
        const progress = await api.patch('/course/progress', { body: { items }, signal });
        await queryClient.cancelQueries({ queryKey: PROGRESS_QUERY_KEY });
        if (signal.aborted) return;
        queryClient.setQueryData(PROGRESS_QUERY_KEY, progress);
        setPendingChanges(pendingChanges.filter((change) => change.userId !== userId));
      } catch {
        if (!signal.aborted) retryTimer = setTimeout(uploadChanges, RETRY_DELAY_MS);
      }
    }

    void uploadChanges();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [api, queryClient, isOnline, userId, pendingChanges, setPendingChanges]);
}
