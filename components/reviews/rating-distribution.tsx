import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STAR_VALUES, Stars } from '@/components/reviews/stars';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export type ProfileRating = {
  rating_avg: number;
  rating_count: number;
  /** Review counts, from one star to five. */
  rating_distribution: readonly number[];
};

export function RatingDistribution({ rating }: { rating: ProfileRating }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display">{rating.rating_avg.toFixed(1)}</Text>
          <Stars value={rating.rating_avg} />
          <Text variant="caption" color="secondary">
            {t('reviews.count', { count: rating.rating_count })}
          </Text>
        </Column>
        <Column grows gap="xs">
          {[...STAR_VALUES].reverse().map((stars) => (
            <DistributionBar
              key={stars}
              stars={stars}
              count={rating.rating_distribution[stars - 1] ?? 0}
              totalCount={rating.rating_count}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

type DistributionBarProps = { stars: number; count: number; totalCount: number };

function DistributionBar({ stars, count, totalCount }: DistributionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = `${t('reviews.starsLabel', { stars })}: ${t('reviews.count', { count })}`;
  return (
    <Row accessible role="img" aria-label={label}>
      <Text variant="caption" weight="medium">
        {stars}
      </Text>
      <Row gap="none" align="stretch" style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
      </Row>
      <Text variant="caption" color="secondary" style={styles.count}>
        {count}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: {
      flex: 1,
      height: SIZES.progressBar,
      borderRadius: RADIUS.full,
      backgroundColor: colors.divider,
    },
    fill: { borderRadius: RADIUS.full, backgroundColor: colors.star },
    count: { minWidth: SPACING.xl },
  }),
);
