import { useQueryClient } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { getEventDay } from './calendar-event';
import { invalidateCalendar, useEventQuery } from './calendar-queries';
import { getWeekStart } from './week';

/**
 * Decides which week the Calendar shows. A link's `eventId` focuses that event until the reader
 * navigates. `openedAt` is the time of a tap on a push in epoch milliseconds: a second tap focuses
 * the same event again, and the focus expires at the end of that day.
 */
export function useAgendaPosition(now: Date) {
  const queryClient = useQueryClient();
  const { eventId, openedAt } = useLocalSearchParams<{ eventId?: string; openedAt?: string }>();
  const linkKey = `${eventId}/${openedAt}`;

  // `weekStart` is undefined for the current week, which then follows the clock.
  const [choice, setChoice] = useState<{ linkKey: string; count: number; weekStart?: Date }>();
  const currentChoice = choice?.linkKey === linkKey ? choice : undefined;
  const isLinkExpired = openedAt !== undefined && Number(openedAt) < startOfDay(now).getTime();
  const focusedEventId = currentChoice || isLinkExpired ? undefined : eventId;
  const focusQuery = useEventQuery(focusedEventId);
  const focusedEvent = focusQuery.data?.event;

  // A push announces an actual that even a copy from seconds ago lacks.
  useEffect(() => {
    if (eventId) void invalidateCalendar(queryClient);
  }, [eventId, openedAt, queryClient]);

  function showWeek(weekStart?: Date) {
    const isCurrentWeek = weekStart && isSameDay(weekStart, getWeekStart(now));
    const count = (choice?.count ?? 0) + 1;
    setChoice({ linkKey, count, weekStart: isCurrentWeek ? undefined : weekStart });
  }

  return {
    weekStart:
      currentChoice?.weekStart ?? getWeekStart(focusedEvent ? getEventDay(focusedEvent) : now),
    focusedEvent,
    isFocusUnavailable: Boolean(focusedEventId && !focusedEvent && focusQuery.error),
    /** Changes whenever the list must return to its initial row. */
    positionKey: [linkKey, currentChoice?.count, focusedEvent?.datetimeUtc].join('/'),
    showWeek,
  };
}
