import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  isFocused?: boolean;
  hasError?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The outlined box, with its label inside, that TextField and SelectField share. */
export function FieldFrame({ label, isFocused, hasError, trailing, children }: FieldFrameProps) {
  const styles = useStyles();
  const labelColor = isFocused ? 'positive' : 'textTertiary';
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      <View style={styles.content}>
        <Text aria-hidden variant="overline" color={hasError ? 'negative' : labelColor}>
          {label}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.positive },
  invalid: { borderColor: colors.negative },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm },
}));
