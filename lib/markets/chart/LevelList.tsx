import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { formatNumber } from '@/lib/format/numbers';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

import type { ChartLevel } from './chart-messages';

const COLORS_BY_KIND: Partial<Record<ChartLevel['kind'], ColorName>> = {
  support: 'positive',
  resistance: 'negative',
};

/** An analysis's levels as text, for when the chart cannot draw them. */
export function LevelList({ levels }: { levels: ChartLevel[] }) {
  const { t } = useLingui();

  function formatRange({ price, upperPrice }: ChartLevel): string {
    const lowerText = formatLevelPrice(price);
    const upperText = upperPrice && formatLevelPrice(upperPrice);
    return upperText ? t`${lowerText} a ${upperText}` : lowerText;
  }

  return levels.map((level, index) => (
    <View key={index} accessible style={styles.row}>
      <Text
        variant="label"
        color={COLORS_BY_KIND[level.kind] ?? 'textSecondary'}
        style={styles.label}
      >
        {level.label}
      </Text>
      <Text variant="captionStrong" tabular>
        {formatRange(level)}
      </Text>
    </View>
  ));
}

/** Keeps the decimals that the editor typed. */
function formatLevelPrice(price: string): string {
  return formatNumber(price, price.split('.')[1]?.length ?? 0);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
