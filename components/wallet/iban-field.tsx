import { useFormField } from '@/components/ui/form';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { compactTypedText } from '@/utils/typed-input';

/** Groups by four, as banks print it, and drops the label that is often pasted with it. */
export function formatIban(text: string): string {
  return compactTypedText(text)
    .replace(/^IBAN:?/i, '')
    .replace(/.{4}(?=.)/g, '$& ');
}

type IbanFieldProps = Pick<TextFieldProps, 'label' | 'hint'> & { name: string };

export function IbanField({ name, ...props }: IbanFieldProps) {
  const { onChange, ...field } = useFormField<string>(name);
  return (
    <TextField
      {...props}
      {...field}
      direction="ltr"
      autoCapitalize="characters"
      autoCorrect={false}
      placeholder="SA00 0000 0000 0000 0000 0000"
      onChangeText={(text) => onChange(formatIban(text))}
    />
  );
}
