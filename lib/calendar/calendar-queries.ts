import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';

import type { ApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

import type { CalendarEvent } from './calendar-event';
import { getDayKey, getWeekRequestRange, getWeekStart } from './week';

export type EventDetail = Schemas['CalendarEventDetail'];

const CALENDAR_KEY = ['public', 'calendar'] as const;
const WEEKS_KEY = [...CALENDAR_KEY, 'weeks'] as const;

export function invalidateCalendar(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CALENDAR_KEY });
}

/** The events also include those of the day before and the day after the week. */
export function useWeekQuery(weekStart: Date) {
  const api = useApi();
  return useQuery({
    queryKey: [...WEEKS_KEY, getDayKey(weekStart)],
    queryFn: async ({ signal }) => {
      const query = getWeekRequestRange(weekStart);
      return (await api.get('/calendar/events', { query, signal })).items;
    },
  });
}

/** This week's events and next week's, in time order. The days where they meet appear twice. */
export function useNearEvents(now: Date): CalendarEvent[] {
  const weekStart = getWeekStart(now);
  const currentWeek = useWeekQuery(weekStart);
  const nextWeek = useWeekQuery(addWeeks(weekStart, 1));
  return [...(currentWeek.data ?? []), ...(nextWeek.data ?? [])];
}

export function getEventQueryOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [...CALENDAR_KEY, 'events', id],
    queryFn: ({ signal }) => api.get('/calendar/events/{id}', { path: { id }, signal }),
  });
}

/** A stored week supplies the event when it has a newer copy, so any listed event opens offline. */
export function useEventQuery(id: string | undefined) {
  const queryClient = useQueryClient();
  const query = useQuery({ ...getEventQueryOptions(useApi(), id ?? ''), enabled: Boolean(id) });
  const listed = findListedEvent(queryClient, id);
  const { error, isFetching, refetch } = query;

  if (listed && listed.updatedAt > query.dataUpdatedAt) {
    const data: EventDetail = {
      earlierReleases: [],
      nextRelease: null,
      ...query.data,
      event: listed.event,
    };
    return { data, dataUpdatedAt: listed.updatedAt, error, isFetching, refetch };
  }
  return { data: query.data, dataUpdatedAt: query.dataUpdatedAt, error, isFetching, refetch };
}

function findListedEvent(queryClient: QueryClient, id: string | undefined) {
  const copies = queryClient
    .getQueriesData<CalendarEvent[]>({ queryKey: WEEKS_KEY })
    .flatMap(([queryKey, events]) => {
      const event = events?.find((candidate) => candidate.id === id);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return event ? [{ event, updatedAt }] : [];
    });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
