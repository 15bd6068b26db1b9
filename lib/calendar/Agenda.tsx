import { useLingui } from '@lingui/react/macro';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Divider } from '@/lib/components/Divider';
import { EmptyState } from '@/lib/components/EmptyState';
import { Notice } from '@/lib/components/Notice';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { StateScrollView } from '@/lib/components/StateScrollView';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import {
  buildAgendaItems,
  findDayIndex,
  findInitialIndex,
  selectWeekEvents,
  type AgendaItem,
} from './agenda-items';
import { AgendaList, type AgendaListRef } from './AgendaList';
import {
  matchesFilter,
  NO_FILTER,
  useCalendarFilter,
  type CalendarFilter,
} from './calendar-filter';
import { useWeekQuery } from './calendar-queries';
import { AgendaSkeleton } from './CalendarSkeletons';
import { DayStrip } from './DayStrip';
import { FilterChips } from './FilterChips';
import { useAgendaPosition } from './use-agenda-position';
import { getDayKey } from './week';
import { WeekNavigator } from './WeekNavigator';

/** The Calendar tab below its title: the week's controls and its events. */
export function Agenda() {
  const { t } = useLingui();
  const now = useCurrentTime();
  const [filter, setFilter] = useCalendarFilter();
  const { weekStart, focusedEvent, isFocusUnavailable, positionKey, showWeek } =
    useAgendaPosition(now);
  const query = useWeekQuery(weekStart);

  const weekEvents = selectWeekEvents(query.data ?? [], weekStart);
  const events = weekEvents.filter(
    (event) => event.id === focusedEvent?.id || matchesFilter(event, filter),
  );
  const items = buildAgendaItems(events, weekStart, now);
  const initialIndex = findInitialIndex(items, now, focusedEvent?.id);
  // A stored week may lack a focused event that was added later, until the week is refetched.
  const hasFocusedRow = events.some((event) => event.id === focusedEvent?.id);
  // A new key reopens the list at its initial row, also when the app resumes on a later day.
  const listKey = [getDayKey(weekStart), getDayKey(now), positionKey, hasFocusedRow].join('/');

  const listRef = useRef<AgendaListRef>(null);
  const [selection, setSelection] = useState<{ listKey: string; day: Date }>();
  const selectedDay =
    selection?.listKey === listKey ? selection.day : (items[initialIndex]?.day ?? weekStart);

  // A tap on the active tab returns to today, where the calendar opens.
  const scrollToTopRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(scrollToTopRef, () => ({ scrollToTop: () => showWeek() }));
  useScrollToTop(scrollToTopRef);

  function scrollToDay(day: Date) {
    setSelection({ listKey, day });
    void listRef.current?.scrollToIndex({ index: findDayIndex(items, day), animated: false });
  }

  // The last days cannot reach the top, so a day stays selected while its header is visible.
  function selectVisibleDay(visibleItems: AgendaItem[]) {
    const [firstItem] = visibleItems;
    const isHeaderVisible = visibleItems.some((item) => item.key === getDayKey(selectedDay));
    if (firstItem && !isHeaderVisible && !isSameDay(firstItem.day, selectedDay)) {
      setSelection({ listKey, day: firstItem.day });
    }
  }

  function changeFilter(newFilter: CalendarFilter) {
    setFilter(newFilter);
    showWeek(weekStart);
  }

  const emptyState =
    weekEvents.length > 0 ? (
      <EmptyState
        illustration="search"
        title={t`No hay eventos con estos filtros`}
        message={t`Esta semana tiene eventos de otra importancia o de otros países.`}
        action={{ label: t`Quitar filtros`, onPress: () => changeFilter(NO_FILTER) }}
      />
    ) : (
      <EmptyState
        illustration="calendar"
        title={t`No hay eventos esta semana`}
        message={t`La agenda aparece aquí en cuanto se publica.`}
        action={{ label: t`Actualizar`, onPress: query.refetch }}
      />
    );
  const footer = (
    <Button
      variant="text"
      label={t`Ver la semana siguiente`}
      onPress={() => showWeek(addWeeks(weekStart, 1))}
      style={styles.footer}
    />
  );

  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <WeekNavigator weekStart={weekStart} now={now} onChange={showWeek} />
      <DayStrip weekStart={weekStart} selectedDay={selectedDay} now={now} onSelect={scrollToDay} />
      <FilterChips filter={filter} onChange={changeFilter} />
      <Divider style={styles.divider} />
      {isFocusUnavailable && (
        <Notice message={t`No pudimos abrir ese evento.`} style={styles.notice} />
      )}
      {events.length > 0 ? (
        <AgendaList
          key={listKey}
          ref={listRef}
          items={items}
          initialIndex={initialIndex}
          focusedEventId={focusedEvent?.id}
          now={now}
          footer={footer}
          onRefresh={query.refetch}
          onVisibleItemsChange={selectVisibleDay}
        />
      ) : (
        <StateScrollView>
          <QueryState query={query} skeleton={<AgendaSkeleton />}>
            {() => emptyState}
          </QueryState>
        </StateScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: spacing.xs },
  notice: { marginHorizontal: GUTTER, marginTop: spacing.sm },
  footer: { margin: spacing.md },
});
