import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';

type FigureTileProps = { label: string; count: number; href: Href };

export function FigureTile({ label, count, href }: FigureTileProps) {
  return (
    <Card gap="none" onPress={() => router.navigate(href)} style={styles.tile}>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
        {label}
      </Text>
      <Text variant="title">{String(count)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', padding: SPACING.md },
});
