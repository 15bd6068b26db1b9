import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import { THUMBNAIL_SIZE, WIDE_COVER_ASPECT_RATIO } from './ArticleCover';

function RowSkeletons({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.rowTexts}>
        <Skeleton width="30%" height={10} />
        <Skeleton />
        <Skeleton width="70%" />
      </View>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.medium} />
    </View>
  ));
}

function HeadlineSkeleton() {
  return (
    <>
      <Skeleton width="28%" height={10} />
      <Skeleton height={22} />
      <Skeleton width="72%" height={22} />
    </>
  );
}

function ParagraphSkeleton() {
  return (
    <>
      <Skeleton style={styles.paragraphStart} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <SkeletonGroup style={styles.gutter}>
      <RowSkeletons rowCount={rowCount} />
    </SkeletonGroup>
  );
}

export function FeedSkeleton() {
  return (
    <SkeletonGroup style={styles.gutter}>
      <Skeleton radius={radii.card} style={styles.cover} />
      <HeadlineSkeleton />
      <RowSkeletons rowCount={2} />
    </SkeletonGroup>
  );
}

export function AnalysisSkeleton() {
  return (
    <SkeletonGroup style={[styles.gutter, styles.analysis]}>
      <HeadlineSkeleton />
      <ParagraphSkeleton />
      <RowSkeletons rowCount={3} />
    </SkeletonGroup>
  );
}

export function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <HeadlineSkeleton />
      <Skeleton radius={radii.card} style={styles.cover} />
      <ParagraphSkeleton />
    </SkeletonGroup>
  );
}

export function BodySkeleton() {
  return (
    <SkeletonGroup>
      <ParagraphSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER },
  cover: { height: 'auto', aspectRatio: WIDE_COVER_ASPECT_RATIO },
  analysis: { paddingTop: spacing.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  rowTexts: { flex: 1, gap: 10 },
  paragraphStart: { marginTop: spacing.sm },
});
