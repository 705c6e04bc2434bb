import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, RowGroup } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { OPACITY, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 800;

type SkeletonBlockProps = { width?: DimensionValue; height?: number };

export function SkeletonBlock({ width = '100%', height = SPACING.md }: SkeletonBlockProps) {
  const backgroundColor = useColors().divider;
  return <View style={{ width, height, backgroundColor, borderRadius: RADIUS.tag }} />;
}

/** Pulses its blocks, unless the phone asks for reduced motion. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.pressed, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="lg">
          <SkeletonBlock width="70%" height={SPACING.lg} />
          <SkeletonBlock width="35%" />
          <SkeletonBlock />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="50%" height={SPACING.xl} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowsSkeleton({ count = 5 }: { count?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={SIZES.tile} height={SIZES.tile} />
            <Column grows gap="md">
              <SkeletonBlock width="65%" />
              <SkeletonBlock width="40%" />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { paddingVertical: SPACING.lg },
});
