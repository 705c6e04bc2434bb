import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';

function SummaryPlaceholder() {
  return (
    <Card gap="lg">
      <SkeletonBlock width="65%" height={SPACING.lg} />
      <SkeletonBlock width="40%" height={SPACING.xl} />
      <SkeletonBlock height={SIZES.progressBar} />
      <Row justify="space-between">
        <SkeletonBlock width="22%" height={SPACING.xxl} />
        <SkeletonBlock width="22%" height={SPACING.xxl} />
        <SkeletonBlock width="22%" height={SPACING.xxl} />
      </Row>
    </Card>
  );
}

export function ContractListSkeleton() {
  return (
    <Skeleton>
      <SummaryPlaceholder />
      <SummaryPlaceholder />
      <SummaryPlaceholder />
    </Skeleton>
  );
}

/** The summary card above the milestones. */
export function ContractSkeleton() {
  return (
    <>
      <Skeleton>
        <SummaryPlaceholder />
      </Skeleton>
      <RowsSkeleton count={3} />
    </>
  );
}
