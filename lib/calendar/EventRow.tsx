import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Flag } from '@/lib/components/Flag';
import { PressableScale } from '@/lib/components/PressableScale';
import { Stat } from '@/lib/components/Stat';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { hasExactTime, hasFigures, type CalendarEvent } from './calendar-event';
import { describeEvent, formatEventTime, MISSING_FIGURE } from './event-labels';
import { EventBadges } from './EventBadges';
import { ImportanceBulls } from './ImportanceBulls';
import { openEvent } from './open-event';
import { ReminderButton } from './reminders/ReminderButton';

export const TIME_COLUMN_WIDTH = 48;
const MAX_TIME_SCALE = 1.4;

interface EventRowProps {
  event: CalendarEvent;
  isFocused: boolean;
}

export const EventRow = memo(function EventRow({ event, isFocused }: EventRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCancelled = event.status === 'cancelled';
  const time = formatEventTime(event);

  return (
    <View style={isFocused && styles.focused}>
      <PressableScale
        aria-label={describeEvent(event)}
        aria-selected={isFocused}
        pressedScale={0.99}
        onPress={() => openEvent(event.id)}
        style={styles.row}
      >
        <View
          style={[styles.time, { width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_SCALE) }]}
        >
          {hasExactTime(event) && (
            <Text variant="mono" maxFontSizeMultiplier={MAX_TIME_SCALE}>
              {/* A 12-hour time puts "a. m." on a second line. */}
              {time.replace(/\s/, '\n')}
            </Text>
          )}
          <ImportanceBulls importance={event.importance} />
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Flag country={event.country} />
            <Text
              variant="bodyStrong"
              color={isCancelled ? 'textTertiary' : 'textPrimary'}
              style={[styles.title, isCancelled && styles.cancelledTitle]}
            >
              {event.title}
            </Text>
          </View>
          {!hasExactTime(event) && (
            <Text variant="caption" color="textTertiary">
              {time}
            </Text>
          )}
          {hasFigures(event) && !isCancelled && (
            <View style={styles.figures}>
              <Stat
                label={t`Actual`}
                value={event.actual ?? MISSING_FIGURE}
                color={event.actual ? 'textPrimary' : 'textTertiary'}
              />
              <Stat
                label={t`Consenso`}
                value={event.consensus ?? MISSING_FIGURE}
                color="textSecondary"
              />
              <Stat
                label={t`Anterior`}
                value={event.previous ?? MISSING_FIGURE}
                color="textSecondary"
              />
            </View>
          )}
          {event.summary ? (
            <Text variant="caption" color="textSecondary">
              {event.summary}
            </Text>
          ) : null}
          <EventBadges event={event} />
        </View>
      </PressableScale>
      {/* A sibling of the row, since a screen reader cannot reach a control inside another. */}
      <View style={styles.reminder}>
        <ReminderButton event={event} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  focused: { backgroundColor: colors.surfaceVariant },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  time: { gap: spacing.xs, paddingTop: spacing.xxs },
  content: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xxxl },
  title: { flex: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  reminder: { position: 'absolute', top: 0, right: spacing.sm },
}));
