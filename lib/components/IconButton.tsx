import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  variant?: 'plain' | 'tonal' | 'filled';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'textPrimary',
  size = 22,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={size} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tonal: { backgroundColor: colors.surfaceVariant },
  filled: { backgroundColor: colors.primary },
}));
