import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatDatePattern, formatWeekdayDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { getDayKey, listWeekDays } from './week';

const CIRCLE_SIZE = 36;
const MAX_FONT_SCALE = 1.3;

interface DayStripProps {
  weekStart: Date;
  selectedDay: Date;
  now: Date;
  onSelect: (day: Date) => void;
}

export function DayStrip({ weekStart, selectedDay, now, onSelect }: DayStripProps) {
  const { t } = useLingui();
  const styles = useStyles();

  function renderDay(day: Date) {
    const isSelected = isSameDay(day, selectedDay);
    const isToday = isSameDay(day, now);
    const date = formatWeekdayDate(day);
    const unselectedColor = isToday ? 'positive' : 'textPrimary';
    return (
      <PressableScale
        key={getDayKey(day)}
        aria-label={isToday ? t`Hoy, ${date}` : date}
        aria-selected={isSelected}
        pressedScale={0.92}
        onPress={() => onSelect(day)}
        style={styles.day}
      >
        <Text
          variant="footnote"
          color={isToday ? 'positive' : 'textTertiary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isToday ? t`hoy` : formatDatePattern(day, 'EEE')}
        </Text>
        <View style={[styles.circle, isSelected && styles.selectedCircle]}>
          <Text
            variant="bodyStrong"
            color={isSelected ? 'onPrimary' : unselectedColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            tabular
          >
            {day.getDate()}
          </Text>
        </View>
      </PressableScale>
    );
  }

  return <View style={styles.strip}>{listWeekDays(weekStart).map(renderDay)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
