import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each tab to its label instead of sharing the full width. */
  inline?: boolean;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  inline = false,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={inline ? styles.inlineList : styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            pressedScale={1}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !inline && styles.stretchedTab]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
            {isSelected && <View style={[styles.indicator, inline && styles.inlineIndicator]} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  inlineList: { flexDirection: 'row', gap: spacing.xl },
  tab: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  stretchedTab: { flex: 1 },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2.5,
    backgroundColor: colors.primary,
  },
  inlineIndicator: { bottom: spacing.xs },
}));
