import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING, type Spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type CardProps = PropsWithChildren<{
  /** `filled` is the blue balance card; `inset` is a grey panel inside another card. */
  variant?: 'outlined' | 'filled' | 'inset';
  gap?: Spacing;
  /** A screen reader treats a pressable card as one control, so keep other controls outside it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ variant = 'outlined', gap = 'md', onPress, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles[variant], { gap: SPACING[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type SectionProps = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row wraps justify="space-between">
        <Text role="heading" variant="detail" weight="semibold" color="secondary">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    outlined: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    filled: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.fill },
    inset: {
      padding: SPACING.md,
      borderRadius: RADIUS.input,
      backgroundColor: colors.neutralContainer,
    },
    rowGroup: { paddingVertical: SPACING.none },
  }),
);
