import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

const TAIL_RADIUS = 6;

export function MessageBubble({
  variant,
  children,
}: PropsWithChildren<{ variant: 'question' | 'answer' | 'failure' }>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bubble,
        variant === 'question' ? styles.question : styles.answer,
        variant === 'failure' && styles.failure,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.inverseSurface,
  },
  answer: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  failure: { gap: spacing.xs, backgroundColor: colors.negativeContainer },
}));
