import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Row, TrailingRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** A string shows as a secondary value. Any other node also replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDisabled,
}: ListRowProps) {
  const hasTextValue = typeof trailing === 'string';
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <TrailingRow
        grows
        trailing={
          hasTextValue ? (
            <Text variant="detail" color="secondary">
              {trailing}
            </Text>
          ) : (
            trailing
          )
        }
      >
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </TrailingRow>
      {onPress && (hasTextValue || trailing === undefined) && (
        <Icon name="chevron-forward" color="outline" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          // On the phone, Switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          disabled={row.isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.fill, false: colors.outline }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

type SummaryRowProps = { label: string; children: ReactNode; isTotal?: boolean };

/** A label and its value, as on a receipt. The value moves to a second line when both do not fit. */
export function SummaryRow({ label, children, isTotal }: SummaryRowProps) {
  return (
    <Row wraps style={styles.summary}>
      <Text color={isTotal ? 'text' : 'secondary'} weight={isTotal ? 'semibold' : 'regular'}>
        {label}
      </Text>
      <Row justify="flex-end" style={styles.summaryValue}>
        {typeof children === 'string' ? <Text align="end">{children}</Text> : children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  summary: { columnGap: SPACING.md, rowGap: SPACING.none },
  summaryValue: { flexGrow: 1, flexShrink: 1 },
});
