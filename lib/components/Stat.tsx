import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

/** A labelled figure. Several share a wrapping row: equally, or by content with large text. */
export function Stat({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.stat, hasLargeText ? styles.contentWidth : styles.equalWidth]}
    >
      <Text variant="footnote" color="textTertiary">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color} tabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, gap: spacing.xxs },
  equalWidth: { flexBasis: 0 },
  contentWidth: { maxWidth: '100%', paddingRight: spacing.sm },
});
