import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { useRefreshControl } from '@/lib/components/use-refresh-control';
import { formatDatePattern, formatRelativeDay, formatTime } from '@/lib/format/dates';
import { capitalize } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import type { AgendaItem } from './agenda-items';
import { EventRow } from './EventRow';

const NOON_HOUR = 12;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

export type AgendaListRef = FlashListRef<AgendaItem>;

interface AgendaListProps {
  ref: Ref<AgendaListRef>;
  items: AgendaItem[];
  initialIndex: number;
  focusedEventId?: string;
  now: Date;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
  onVisibleItemsChange: (items: AgendaItem[]) => void;
}

export function AgendaList({
  ref,
  items,
  initialIndex,
  focusedEventId,
  now,
  footer,
  onRefresh,
  onVisibleItemsChange,
}: AgendaListProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  function renderItem({ item }: { item: AgendaItem }) {
    switch (item.type) {
      case 'day':
        return <DayHeader day={item.day} now={now} />;
      case 'now':
        return <NowLine now={now} />;
      case 'event':
        return <EventRow event={item.event} isFocused={item.key === focusedEventId} />;
      case 'no-events':
        return <Text color="textTertiary" style={styles.noEvents}>{t`Sin eventos`}</Text>;
    }
  }

  function reportVisibleItems({ viewableItems }: { viewableItems: ViewToken<AgendaItem>[] }) {
    // FlashList reports indices after minimumViewTime, when a refetch may have removed their rows.
    onVisibleItemsChange(viewableItems.map(({ item }) => item).filter(Boolean));
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      initialScrollIndex={initialIndex}
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleItems}
      ListFooterComponent={footer}
    />
  );
}

function DayHeader({ day, now }: { day: Date; now: Date }) {
  const { t } = useLingui();
  const styles = useStyles();
  const date = formatDatePattern(day, 'EEEE d');
  const isNearToday = Math.abs(differenceInCalendarDays(day, now)) <= 1;
  // Clocks change at night, so noon has the offset of the day's events.
  const offset = formatDatePattern(setHours(day, NOON_HOUR), 'O');

  return (
    <View style={styles.dayHeader}>
      <Text role="heading" variant="sectionTitle">
        {capitalize(isNearToday ? `${formatRelativeDay(day, now)}, ${date}` : date)}
      </Text>
      <Text variant="footnote" color="textTertiary">{t`Tu hora · ${offset}`}</Text>
    </View>
  );
}

function NowLine({ now }: { now: Date }) {
  const { t } = useLingui();
  const styles = useStyles();
  const time = formatTime(now);
  return (
    <View style={styles.now}>
      <Text variant="footnoteStrong" color="positive" tabular>{t`Ahora ${time}`}</Text>
      <View style={styles.nowRule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  noEvents: {
    marginHorizontal: GUTTER,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  now: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
  },
  nowRule: { flex: 1, height: 2, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
