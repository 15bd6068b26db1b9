import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { fontFamilies, radii, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Hidden with large text, where long words need its width. */
  icon?: IconName;
  /** Replaces the icon tile, for example with a Flag. */
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron or check mark. Pass null for neither. */
  trailing?: ReactNode;
  /** Makes the row an option of a picker, with a check mark when true. */
  checked?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  checked,
  role = checked === undefined ? 'button' : 'radio',
  destructive = false,
  disabled,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const titleColor = destructive ? 'negative' : 'textPrimary';

  function renderDefaultTrailing() {
    if (checked !== undefined) {
      return checked && <Icon name="check" color="positive" />;
    }
    return onPress && <Icon name="chevron-right" size={18} color="textTertiary" />;
  }

  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={18} color={titleColor} />
        </View>
      )}
      <View style={styles.texts}>
        <Text color={titleColor} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textTertiary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? renderDefaultTrailing() : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale
      role={role}
      aria-checked={checked}
      disabled={disabled}
      pressedScale={0.99}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1 },
  title: { fontFamily: fontFamilies.semiBold },
  value: { maxWidth: '40%' },
}));
