import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '@/components/auth/validation';
import { FieldFrame, useInputBoxStyle } from '@/components/ui/field-frame';
import { useFormField } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { normalizeTypedText } from '@/utils/typed-input';

type DigitBoxProps = { digit?: string; isFocused: boolean; hasError: boolean };

function DigitBox({ digit, ...state }: DigitBoxProps) {
  return (
    <View style={[useInputBoxStyle(state), styles.box]}>
      <Text variant="title" align="center">
        {digit}
      </Text>
    </View>
  );
}

/** One input lies over the boxes, so that paste, SMS autofill and screen readers see one field. */
export function CodeField({ submitsWhenComplete }: { submitsWhenComplete?: boolean }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const { setFieldValue, submitForm, isSubmitting } = useFormikContext();
  const { value, error } = useFormField<string>('code');
  const [isFocused, setIsFocused] = useState(false);

  async function changeCode(text: string) {
    const digits = normalizeTypedText(text).replace(/\D/g, '');
    // Typing after a complete code, which was refused, starts a new one.
    const isRestart = value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const code = (isRestart ? digits.replace(value, '') : digits).slice(0, CODE_LENGTH);
    if (code === value || isSubmitting) return;
    await setFieldValue('code', code);
    if (submitsWhenComplete && code.length === CODE_LENGTH) await submitForm();
  }

  return (
    <FieldFrame label={t('auth.fields.code')} error={error}>
      <View>
        <Row aria-hidden style={direction === 'rtl' && styles.reversed}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={isFocused && index === value.length}
              hasError={error !== undefined}
            />
          ))}
        </Row>
        <Input
          aria-label={t('auth.fields.code')}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          direction="ltr"
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  box: { flex: 1, minHeight: SIZES.row, justifyContent: 'center', paddingHorizontal: SPACING.none },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
