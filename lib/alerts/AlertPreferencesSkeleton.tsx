import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/lib/components/ListGroup';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { radii, spacing } from '@/lib/theme/tokens';

import { EVENT_TYPE_OPTIONS } from './alert-options';

export function AlertPreferencesSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton width="30%" height={12} style={styles.groupTitle} />
      <ListGroup>
        {EVENT_TYPE_OPTIONS.map(({ value }) => (
          <View key={value} style={styles.row}>
            <View style={styles.texts}>
              <Skeleton width="45%" />
              <Skeleton width="70%" height={10} />
            </View>
            <Skeleton width={40} height={22} radius={radii.pill} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
