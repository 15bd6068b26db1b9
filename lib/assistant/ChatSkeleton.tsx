import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton width="65%" height={46} radius={radii.card} style={styles.question} />
      <Skeleton width="90%" height={156} radius={radii.card} />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  question: { alignSelf: 'flex-end' },
});
