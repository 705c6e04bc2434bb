import { Children, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStylesHook } from '@/hooks/use-theme';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
};

type FieldFrameProps = PropsWithChildren<FieldProps & { counter?: string }>;

/** A control's label, with its error or hint under it. */
export function FieldFrame({ label, hint, error, isOptional, counter, children }: FieldFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="detail" weight="semibold" color="secondary">
          {isOptional ? `${label} (${t('common.form.optional')})` : label}
        </Text>
        {counter ? (
          <Text variant="caption" color="secondary" direction="ltr" style={styles.counter}>
            {counter}
          </Text>
        ) : null}
      </Row>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondary'}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fields of equal width side by side. They stack at large text, where their labels would wrap. */
export function FieldRow({ children }: PropsWithChildren) {
  const isStacked = useHasLargeText();
  return (
    <Column gap="md" style={{ flexDirection: isStacked ? 'column' : 'row' }}>
      {Children.map(children, (field) => (
        <Column grows={!isStacked}>{field}</Column>
      ))}
    </Column>
  );
}

export function useInputBoxStyle(state: { isFocused?: boolean; hasError?: boolean }) {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focused, state.hasError && styles.invalid];
}

type PickerBoxProps = {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
};

/** Looks like an input and opens a picker. */
export function PickerBox({ label, value, placeholder, icon, hasError, onPress }: PickerBoxProps) {
  const boxStyle = useInputBoxStyle({ hasError });
  return (
    <Touchable aria-label={`${label}: ${value ?? placeholder}`} onPress={onPress} style={boxStyle}>
      <Column grows>
        <Text color={value ? 'text' : 'secondary'} numberOfLines={1}>
          {value ?? placeholder}
        </Text>
      </Column>
      <Icon name={icon} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    counter: { flexShrink: 0 },
    box: {
      minHeight: SIZES.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 ${SIZES.border}px ${colors.primary}`,
    },
    invalid: { borderColor: colors.danger },
  }),
);
