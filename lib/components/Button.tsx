import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'positive',
  destructive: 'negative',
  text: 'positive',
  neutral: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. `text` and `neutral` have no border. */
  variant?: keyof typeof LABEL_COLORS;
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      haptic={!loading}
      onPress={loading ? undefined : () => onPress()}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {icon && !loading && <Icon name={icon} size={compact ? 16 : 18} color={labelColor} />}
      <Text
        variant={compact ? 'captionStrong' : 'rowTitle'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.positive },
  destructive: { borderWidth: 1, borderColor: colors.negative },
  text: { paddingHorizontal: spacing.md },
  neutral: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
