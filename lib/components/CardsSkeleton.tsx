import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { radii } from '@/lib/theme/tokens';

export function CardsSkeleton({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
