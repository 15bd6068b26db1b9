import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useLiveReconnect, useLiveUpdates } from '@/lib/api/use-live-updates';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { invalidateCalendar, useNearEvents } from './calendar-queries';

/** Keeps this week and the next stored for a blackout, and every shown event up to date. */
export function useCalendarSync(): void {
  const queryClient = useQueryClient();
  useNearEvents(useCurrentTime(millisecondsInHour));

  const refetchCalendar = () => void invalidateCalendar(queryClient);
  useLiveUpdates('calendar', refetchCalendar);
  useLiveReconnect(refetchCalendar);
}
