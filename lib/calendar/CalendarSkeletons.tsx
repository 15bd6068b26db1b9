import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { TIME_COLUMN_WIDTH } from './EventRow';

const TITLE_WIDTHS = ['55%', '75%', '45%', '65%', '50%'] as const;

export function AgendaSkeleton() {
  return (
    <SkeletonGroup style={styles.agenda}>
      <Skeleton width="50%" height={22} />
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={TIME_COLUMN_WIDTH} />
          <View style={styles.column}>
            <Skeleton width={width} height={18} />
            <FiguresSkeleton />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function EventSkeleton() {
  return (
    <SkeletonGroup style={styles.event}>
      <Skeleton width="70%" />
      <Skeleton width="55%" height={26} />
      <Skeleton width="40%" height={56} />
      <FiguresSkeleton />
      <Skeleton width="40%" height={22} />
      <Skeleton />
      <Skeleton width="80%" />
    </SkeletonGroup>
  );
}

function FiguresSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width="26%" height={32} />
      <Skeleton width="26%" height={32} />
      <Skeleton width="26%" height={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.xxl,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
  },
  event: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
});
