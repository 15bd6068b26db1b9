import { useLingui } from '@lingui/react/macro';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { IconButton } from '@/lib/components/IconButton';
import { Text } from '@/lib/components/Text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { formatWeekRange } from './week';

const MAX_FONT_SCALE = 1.3;

interface WeekNavigatorProps {
  weekStart: Date;
  now: Date;
  /** Called without a week to return to today. */
  onChange: (weekStart?: Date) => void;
}

export function WeekNavigator({ weekStart, now, onChange }: WeekNavigatorProps) {
  const { t } = useLingui();
  const isCurrentWeek = differenceInCalendarWeeks(weekStart, now) === 0;
  const range = formatWeekRange(weekStart, now);
  useIosLiveRegion(range);

  return (
    <View style={styles.row}>
      <Text
        variant="bodyStrong"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {isCurrentWeek ? t`Esta semana` : range}
        {isCurrentWeek && (
          <Text color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>{` · ${range}`}</Text>
        )}
      </Text>
      {!isCurrentWeek && <Button compact variant="text" label={t`Hoy`} onPress={onChange} />}
      <IconButton
        icon="chevron-left"
        label={t`Semana anterior`}
        onPress={() => onChange(addWeeks(weekStart, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t`Semana siguiente`}
        onPress={() => onChange(addWeeks(weekStart, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: GUTTER,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
