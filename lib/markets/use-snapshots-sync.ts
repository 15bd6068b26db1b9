import { useQueryClient } from '@tanstack/react-query';

import { useLiveReconnect, useLiveUpdates } from '@/lib/api/use-live-updates';

import { useScheduleQuery } from './sessions/schedule-query';
import { SNAPSHOTS_QUERY_KEY, useFedQuery, useSentimentQuery } from './snapshot-queries';

/** Keeps both snapshots and the trading schedule cached, so that they open offline. */
export function useSnapshotsSync(): void {
  const queryClient = useQueryClient();
  useFedQuery();
  useSentimentQuery();
  useScheduleQuery();

  const refetchSnapshots = () =>
    void queryClient.invalidateQueries({ queryKey: SNAPSHOTS_QUERY_KEY });
  useLiveUpdates('snapshots', refetchSnapshots);
  useLiveReconnect(refetchSnapshots);
}
