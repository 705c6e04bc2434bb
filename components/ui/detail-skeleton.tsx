import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';

/** The placeholder of a detail screen: a title, a summary card and a section of text. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <Column gap="xl">
        <Column gap="md">
          <SkeletonBlock width="80%" height={SPACING.xl} />
          <SkeletonBlock width="40%" />
        </Column>
        <Card gap="lg">
          <SkeletonBlock width="50%" height={SPACING.xl} />
          <Divider />
          <Row justify="space-between">
            <SkeletonBlock width="30%" />
            <SkeletonBlock width="20%" />
          </Row>
        </Card>
        <Column gap="md">
          <SkeletonBlock width="30%" />
          <Card gap="lg">
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="60%" />
          </Card>
        </Column>
      </Column>
    </Skeleton>
  );
}
