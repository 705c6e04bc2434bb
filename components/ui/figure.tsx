import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { SPACING } from '@/constants/theme';

/** A number over its label. Figures share a wrapping Row equally, or take a line each at large text. */
export function Figure({ label, value }: { label: string; value: ReactNode }) {
  const isInline = useHasLargeText();
  return (
    <Column accessible grows={!isInline} align="center" style={isInline && styles.inline}>
      {typeof value === 'string' ? (
        <Text variant="heading" align="center" direction="ltr">
          {value}
        </Text>
      ) : (
        value
      )}
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: {
    width: '100%',
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
