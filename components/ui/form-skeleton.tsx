import { Column } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES } from '@/constants/theme';

/** A label and an input for each of `fieldCount` fields. */
export function FormSkeleton({ fieldCount = 3 }: { fieldCount?: number }) {
  return (
    <Skeleton>
      <Column gap="xl">
        {Array.from({ length: fieldCount }, (_, index) => (
          <Column key={index} gap="md">
            <SkeletonBlock width="30%" />
            <SkeletonBlock height={SIZES.input} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}
