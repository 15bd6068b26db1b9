import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { formatRelativeDay, formatWeekdayDate, toDate } from '@/lib/format/dates';
import { capitalize } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

export function NextMeetingCard({ meetingDate, now }: { meetingDate: string; now: Date }) {
  const { t } = useLingui();
  const styles = useStyles();
  const dayCount = differenceInCalendarDays(toDate(meetingDate), now);
  const hasPassed = dayCount < 0;
  return (
    <View accessible style={styles.card}>
      <Icon name="calendar" />
      <View style={styles.details}>
        <View style={styles.date}>
          <Text variant="footnote" color="textTertiary">
            {hasPassed ? t`Esta reunión ya pasó; falta la lectura nueva` : t`Próxima reunión`}
          </Text>
          <Text variant="bodyStrong">{capitalize(formatWeekdayDate(meetingDate))}</Text>
        </View>
        {!hasPassed && (
          <Text variant="captionStrong" color="positive">
            {dayCount > 1
              ? plural(dayCount, { one: 'en # día', other: 'en # días' })
              : formatRelativeDay(meetingDate, now)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  date: { flexGrow: 1, flexShrink: 1 },
}));
