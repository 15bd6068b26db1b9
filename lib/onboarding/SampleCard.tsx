import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

interface SampleCardProps {
  leading: ReactNode;
  title: string;
  body?: string;
}

/** Part of a slide's artwork, so its text does not follow the font scale. */
export function SampleCard({ leading, title, body }: SampleCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !body && styles.singleLineCard]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" allowFontScaling={false}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            {body}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  singleLineCard: { alignItems: 'center' },
  texts: { flex: 1 },
}));
