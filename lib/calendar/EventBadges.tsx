import { View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { CalendarEvent } from './calendar-event';
import { getStatusLabel, getSurpriseLabel } from './event-labels';

// The badge has no colour, because a figure above consensus may be good or bad news.
const SURPRISE_SYMBOLS = { above: '▲', below: '▼', in_line: '=' };

/** How the actual compares with consensus, and whether the event was revised or cancelled. */
export function EventBadges({ event }: { event: CalendarEvent }) {
  const styles = useStyles();
  const surpriseLabel = getSurpriseLabel(event.surprise);
  const statusLabel = getStatusLabel(event.status);

  if (!surpriseLabel && !statusLabel) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {event.surprise && surpriseLabel ? (
        <View style={styles.badge}>
          <Text aria-hidden variant="tabLabel">
            {SURPRISE_SYMBOLS[event.surprise]}
          </Text>
          <Text variant="footnoteStrong" style={styles.label}>
            {surpriseLabel}
          </Text>
        </View>
      ) : null}
      {statusLabel ? (
        <View style={styles.badge}>
          <Text
            variant="footnoteStrong"
            color={event.status === 'cancelled' ? 'negative' : 'textSecondary'}
          >
            {statusLabel}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  label: { flexShrink: 1 },
}));
