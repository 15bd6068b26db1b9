import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

interface RuledSectionProps {
  title: string;
  /** A string is set as body copy; anything else is rendered as given. */
  children: ReactNode;
}

/** A short titled paragraph with a rule at its left. */
export function RuledSection({ title, children }: RuledSectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {typeof children === 'string' ? <Text color="textSecondary">{children}</Text> : children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: spacing.xxs,
    paddingLeft: 14,
    borderLeftWidth: 3,
    borderLeftColor: colors.outlineVariant,
  },
}));
