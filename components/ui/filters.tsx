import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { Chip, type Option } from '@/components/ui/choices';
import { FieldFrame } from '@/components/ui/field-frame';
import { SubmitButton, useFormField } from '@/components/ui/form';
import { Icon } from '@/components/ui/icon';
import { Divider, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { Disclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';

type FilterButtonProps = PropsWithChildren<{
  title: string;
  activeCount: number;
  sheet: Disclosure;
}>;

/** Renders beside a SearchField, and opens `children` in a sheet. */
export function FilterButton({ title, activeCount, sheet, children }: FilterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = activeCount > 0;
  return (
    <>
      <Touchable
        aria-label={isActive ? t('common.filters.active', { title, total: activeCount }) : title}
        onPress={sheet.open}
        style={[styles.button, isActive && styles.activeButton]}
      >
        <Icon name="options-outline" size="lg" color="primary" />
        <View style={styles.badge}>
          <CountBadge count={activeCount} />
        </View>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        {children}
      </Sheet>
    </>
  );
}

type FilterChipsProps = { name: string; label: string; options: Option<string>[] };

/** A Form field of one choice, whose empty value stands for any. */
export function FilterChips({ name, label, options }: FilterChipsProps) {
  const { t } = useTranslation();
  const field = useFormField<string>(name);
  return (
    <FieldFrame label={label}>
      <Row wraps>
        {[{ value: '', label: t('common.filters.any') }, ...options].map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function FilterActions(props: { applyLabel: string; onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <SubmitButton label={props.applyLabel} requiresNetwork={false} />
      <Button label={t('common.filters.reset')} variant="plain" isCompact onPress={props.onReset} />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      width: SIZES.touchTarget + SPACING.xs,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    activeButton: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    badge: { position: 'absolute', top: -SPACING.sm, end: -SPACING.sm },
  }),
);
