import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { SIZES, SPACING, type Spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

type StackProps = ViewProps & {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grows?: boolean;
};

export function Column({ gap = 'none', align, justify, grows, style, ...props }: StackProps) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grows && styles.grows, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wraps && styles.wraps, style]} />
  );
}

type TrailingRowProps = PropsWithChildren<
  Pick<StackProps, 'align' | 'grows'> & { trailing: ReactNode }
>;

/** `trailing` goes beside `children`, or below them when it needs over half of the width. */
export function TrailingRow({ trailing, children, ...props }: TrailingRowProps) {
  return (
    <Row {...props} wraps style={styles.trailingRow}>
      <View style={styles.mainContent}>{children}</View>
      {trailing}
    </Row>
  );
}

export function Divider() {
  return <View style={{ height: SIZES.border, backgroundColor: useColors().divider }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  grows: { flex: 1 },
  trailingRow: { columnGap: SPACING.md, rowGap: SPACING.xs },
  mainContent: { flexGrow: 1, flexBasis: '45%' },
});
