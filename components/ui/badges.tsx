import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALES, RADIUS, SPACING, TYPOGRAPHY, type Tone } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/use-theme';

const MAX_SHOWN_COUNT = 99;

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const styles = useStyles();
  const colors = useColors();
  // The row keeps the pill as wide as its text inside a column.
  return (
    <Row>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Container`] }]}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
      </View>
    </Row>
  );
}

export function TagList({ tags }: { tags: readonly string[] }) {
  const styles = useStyles();
  if (tags.length === 0) return null;
  return (
    <Row wraps>
      {tags.map((tag) => (
        <View key={tag} style={styles.tag}>
          <Text variant="label" color="secondary" numberOfLines={1}>
            {tag}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text
        variant="label"
        color="onFill"
        align="center"
        direction="ltr"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    pill: {
      flexShrink: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs / 2,
      borderRadius: RADIUS.full,
    },
    tag: {
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.tag,
      backgroundColor: colors.neutralContainer,
    },
    count: {
      minWidth: TYPOGRAPHY.label.lineHeight,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.fill,
    },
  }),
);
