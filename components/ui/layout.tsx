import type { PropsWithChildren, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlexStyle,
  type ViewProps,
} from 'react-native';

import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { SIZES, SPACING, type Spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

// Percentages of a TrailingRow's width. The maximum leaves room for a switch or an icon.
const MAIN_BASIS = 45;
const MAX_MAIN_BASIS = 75;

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

/**
 * `trailing` goes beside `children`, or below them when it would leave them too little width.
 * That minimum grows with the font scale, because a narrow column splits large text inside words.
 */
export function TrailingRow({ trailing, children, ...props }: TrailingRowProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = `${Math.min(MAIN_BASIS * fontScale, MAX_MAIN_BASIS)}%` as const;
  return (
    <Row {...props} wraps style={styles.trailingRow}>
      <View style={{ flexGrow: 1, flexBasis }}>{children}</View>
      {trailing}
    </Row>
  );
}

/** Several lines of `trailing` content. At large text they are below the title and align with it. */
export function TrailingColumn(props: Omit<StackProps, 'align'>) {
  return <Column {...props} align={useHasLargeText() ? 'flex-start' : 'flex-end'} />;
}

export function Divider() {
  return <View style={{ height: SIZES.border, backgroundColor: useColors().divider }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  grows: { flex: 1 },
  trailingRow: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
