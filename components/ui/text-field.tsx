import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/ui/button';
import { FieldFrame, useInputBoxStyle, type FieldProps } from '@/components/ui/field-frame';
import { Input, type InputHandle, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';

const EXACT_TEXT = { autoCapitalize: 'none', autoCorrect: false, direction: 'ltr' } as const;

const KINDS = {
  text: {},
  textArea: { multiline: true, style: { minHeight: SIZES.textArea, paddingTop: SPACING.md } },
  amount: { inputMode: 'decimal', direction: 'ltr' },
  integer: { inputMode: 'numeric', direction: 'ltr' },
  email: { ...EXACT_TEXT, inputMode: 'email', autoComplete: 'email' },
  phone: { ...EXACT_TEXT, inputMode: 'tel', autoComplete: 'tel' },
  url: { ...EXACT_TEXT, inputMode: 'url' },
  code: { ...EXACT_TEXT, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...EXACT_TEXT, autoComplete: 'current-password' },
} satisfies Record<string, InputProps>;

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'ref'> & {
    /** Selects the keyboard, direction and autofill. */
    kind?: keyof typeof KINDS;
    /** A unit, such as a currency symbol, or a control. */
    suffix?: ReactNode;
    /** Shows a counter. Longer text is kept, for validation to refuse, so a paste loses nothing. */
    characterLimit?: number;
  };

export const TextField = memo(function TextField({
  label,
  hint,
  error,
  isOptional,
  kind = 'text',
  suffix,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: error !== undefined });
  const inputRef = useRef<InputHandle>(undefined);
  // Android treats a right-aligned line as scrollable, so it keeps a drag that should scroll the
  // form. Until the input has focus, an overlay takes the touches.
  const isRightAlignedLine =
    useDirection() === 'rtl' && kind !== 'textArea' && !inputProps.multiline;
  const hasOverlay = Platform.OS === 'android' && isRightAlignedLine && !isFocused;
  const length = inputProps.value?.length ?? 0;
  const counter = characterLimit && length > 0 ? `${length} / ${characterLimit}` : undefined;

  return (
    <FieldFrame {...{ label, hint, error, isOptional, counter }}>
      <View style={boxStyle}>
        <Input
          ref={inputRef}
          aria-label={label}
          secureTextEntry={kind === 'password' && !isRevealed}
          {...KINDS[kind]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {hasOverlay && (
          <Pressable
            testID="focus-overlay"
            aria-hidden
            accessible={false}
            focusable={false}
            onPress={() => inputRef.current?.focus()}
            style={StyleSheet.absoluteFill}
          />
        )}
        {typeof suffix === 'string' ? (
          <Text variant="detail" color="secondary" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {kind === 'password' && (
          <IconAction
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="secondary"
            label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  unit: { flexShrink: 0, pointerEvents: 'none' },
});
