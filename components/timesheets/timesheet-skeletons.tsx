import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';

const TOTAL_ROW_COUNT = 3;

/** The timer card above the week's entries. */
export function TimesheetSkeleton() {
  return (
    <>
      <Skeleton>
        <Card gap="xl">
          <SkeletonBlock width="40%" />
          <Column align="center">
            <SkeletonBlock width="45%" height={SIZES.tile} />
          </Column>
          <SkeletonBlock height={SIZES.progressBar} />
          <SkeletonBlock height={SIZES.button} />
        </Card>
      </Skeleton>
      <RowsSkeleton count={3} />
    </>
  );
}

/** The week's totals above its entries. */
export function WeekSkeleton() {
  return (
    <>
      <Skeleton>
        <Card gap="xl">
          <SkeletonBlock width="45%" height={SPACING.lg} />
          {Array.from({ length: TOTAL_ROW_COUNT }, (_, index) => (
            <Row key={index} justify="space-between">
              <SkeletonBlock width="30%" />
              <SkeletonBlock width="20%" />
            </Row>
          ))}
        </Card>
      </Skeleton>
      <RowsSkeleton count={3} />
    </>
  );
}
