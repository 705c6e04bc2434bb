import { Column } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES } from '@/constants/theme';

const BUBBLE_WIDTHS = ['70%', '45%', '60%', '55%'] as const;

export function MessagesSkeleton() {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={SIZES.row} />
        </Column>
      ))}
    </Skeleton>
  );
}

/** The escrow bar at the top, and the messages at the bottom. */
export function ThreadSkeleton() {
  return (
    <Column grows justify="space-between">
      <SkeletonBlock height={SIZES.touchTarget} />
      <MessagesSkeleton />
    </Column>
  );
}
