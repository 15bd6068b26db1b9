import { View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { formatProbability, formatTargetRange, type Outcome } from './outcomes';

export function OutcomeBar({ outcome, isLikeliest }: { outcome: Outcome; isLikeliest: boolean }) {
  const styles = useStyles();
  const { label, probability, ranges } = outcome;
  const onlyRange = ranges.length === 1 ? ranges[0] : undefined;
  return (
    <View accessible style={styles.outcome}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          {onlyRange && (
            <Text variant="caption" color="textTertiary">
              {formatTargetRange(onlyRange)}%
            </Text>
          )}
        </View>
        <Text variant="sectionTitle" tabular>
          {formatProbability(probability)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, isLikeliest && styles.likeliest, { width: `${probability}%` }]} />
      </View>
      {!onlyRange &&
        ranges.map((range) => (
          <View key={range.changeBasisPoints} style={styles.row}>
            <Text variant="caption" color="textTertiary" style={styles.range}>
              {formatTargetRange(range)}%
            </Text>
            <Text variant="label" color="textSecondary" tabular>
              {formatProbability(range.probability)}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outcome: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  range: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  bar: { height: 10, borderRadius: radii.pill, backgroundColor: colors.outline },
  likeliest: { backgroundColor: colors.primary },
}));
