import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { RADIUS, SIZES, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

type ProgressBarProps = {
  label: string;
  /** "progressbar" for an operation that is running; a bar of fixed shares is an image. */
  role?: 'img' | 'progressbar';
  /** Each segment's width is its share of the sum of the values. */
  segments: readonly { value: number; color: ColorName }[];
};

export function ProgressBar({ label, role = 'img', segments }: ProgressBarProps) {
  const colors = useColors();
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <Row accessible role={role} aria-label={label} gap="xs">
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={[styles.segment, { flex: value / total, backgroundColor: colors[color] }]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: SIZES.progressBar, height: SIZES.progressBar, borderRadius: RADIUS.full },
});
