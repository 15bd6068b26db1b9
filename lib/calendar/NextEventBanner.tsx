import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { Flag } from '@/lib/components/Flag';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatDatePattern, formatTime } from '@/lib/format/dates';
import { formatTimeUntil } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

import { findNextMajorEvent } from './calendar-event';
import { useNearEvents } from './calendar-queries';
import { openEvent } from './open-event';

/** The next high-importance event with a countdown. Nothing when none is known. */
export function NextEventBanner() {
  const { t } = useLingui();
  const styles = useStyles();
  const now = useCurrentTime();
  const event = findNextMajorEvent(useNearEvents(now), now);

  if (!event) {
    return null;
  }
  const { subject, datetimeUtc } = event;
  const weekday = isSameDay(datetimeUtc, now) ? '' : formatDatePattern(datetimeUtc, 'EEE ');
  const time = weekday + formatTime(datetimeUtc);
  const countdown = formatTimeUntil(datetimeUtc, now);

  return (
    <PressableScale
      aria-label={t`Próximo evento: ${subject}, ${time}, ${countdown}`}
      pressedScale={0.99}
      onPress={() => openEvent(event.id)}
      style={styles.banner}
    >
      <Flag country={event.country} />
      <View style={styles.texts}>
        <Text variant="captionStrong" style={styles.title}>
          {event.title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {time}
        </Text>
      </View>
      <Text variant="captionStrong" color="positive" tabular>
        {countdown}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
