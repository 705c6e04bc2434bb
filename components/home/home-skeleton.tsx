import { Column, Row } from '@/components/ui/layout';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

const BALANCE_CARD_HEIGHT = 160;
const FIGURE_TILE_HEIGHT = 76;

export function HomeSkeleton({ tileCount }: { tileCount: number }) {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={BALANCE_CARD_HEIGHT} />
        <Row gap="md">
          {Array.from({ length: tileCount }, (_, index) => (
            <Column key={index} grows>
              <SkeletonBlock height={FIGURE_TILE_HEIGHT} />
            </Column>
          ))}
        </Row>
      </Skeleton>
      <RowsSkeleton count={3} />
    </>
  );
}
