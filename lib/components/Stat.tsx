import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

/** A labelled figure. Several in a row share its width equally. */
export function Stat({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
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
  stat: { flex: 1, gap: spacing.xxs },
});
