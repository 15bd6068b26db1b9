import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { formatRelativeDateTime, formatTime } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { findCurrentOrNext, getDayPercent, isOpen, type TradingHours } from './trading-hours';

interface SessionRowProps {
  name: string;
  sessions: TradingHours[];
  now: Date;
}

/** A city's state, above its hours drawn on the device's day from midnight to midnight. */
export function SessionRow({ name, sessions, now }: SessionRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const session = findCurrentOrNext(sessions, now);
  if (!session) return null;

  const isOpenNow = isOpen(session, now);
  const closeTime = formatTime(session.closesAt);
  const openTime = formatRelativeDateTime(session.opensAt, now);
  const bars = sessions
    .map((hours) => ({
      hours,
      start: getDayPercent(Date.parse(hours.opensAt), now),
      end: getDayPercent(Date.parse(hours.closesAt), now),
    }))
    .filter(({ start, end }) => start < end);
  return (
    <View accessible style={styles.session}>
      <View style={styles.texts}>
        <Text variant="captionStrong">{name}</Text>
        <Text
          variant={isOpenNow ? 'captionStrong' : 'caption'}
          color={isOpenNow ? 'positive' : 'textTertiary'}
        >
          {isOpenNow ? t`Abierta · cierra ${closeTime}` : t`Abre ${openTime}`}
        </Text>
      </View>
      <View style={styles.track}>
        {bars.map(({ hours, start, end }) => (
          <View
            key={hours.opensAt}
            style={[
              styles.bar,
              isOpen(hours, now) && styles.openBar,
              { left: `${start}%`, width: `${end - start}%` },
            ]}
          />
        ))}
        <View style={[styles.nowMarker, { left: `${getDayPercent(now.getTime(), now)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  session: { gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  bar: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  openBar: { backgroundColor: colors.primary },
  nowMarker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
}));
