import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';

const DETAIL_ROW_COUNT = 4;

/** The balance card, the withdrawal button and the transactions. */
export function WalletSkeleton() {
  return (
    <>
      <Skeleton>
        <Card gap="xl">
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="55%" height={SPACING.xxl} />
          <SkeletonBlock width="70%" height={SPACING.xl} />
        </Card>
        <SkeletonBlock height={SIZES.button} />
      </Skeleton>
      <RowsSkeleton count={4} />
    </>
  );
}

/** An AmountSummary above a card of labelled values. */
export function TransactionSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Column align="center" gap="lg">
          <SkeletonBlock width={SIZES.tile} height={SIZES.tile} />
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="50%" height={SPACING.xxl} />
        </Column>
      </Card>
      <Card gap="xl">
        {Array.from({ length: DETAIL_ROW_COUNT }, (_, index) => (
          <Row key={index} justify="space-between">
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="25%" />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
