import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  leading,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'positive' : 'textSecondary';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {leading}
        <Text variant={selected ? 'captionStrong' : 'label'} color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selectedPill: { borderColor: colors.positive },
  label: { flexShrink: 1 },
}));
