import { useMemo } from 'react';

import { ChoiceField, type ChoiceFieldProps } from '@/components/ui/choice-field';
import { DateField, type DateFieldProps } from '@/components/ui/date-field';
import { useFormField } from '@/components/ui/form';
import { SelectField } from '@/components/ui/select-field';
import { TagsField, type TagsFieldProps } from '@/components/ui/tags-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type BoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>) {
  const { value, error, onChange, onBlur } = useFormField<string>(name);
  return (
    <TextField {...props} value={value} error={error} onChangeText={onChange} onBlur={onBlur} />
  );
}

export function FormSelectField<Value extends string>(props: BoundProps<ChoiceFieldProps<Value>>) {
  const { value, error, onChange } = useFormField<Value | ''>(props.name);
  // The other controls use `memo`, which would lose this one's type parameter.
  return useMemo(
    () => <SelectField<Value> {...props} value={value} error={error} onChange={onChange} />,
    [props, value, error, onChange],
  );
}

export function FormChoiceField<Value extends string>(props: BoundProps<ChoiceFieldProps<Value>>) {
  const { value, error, onChange } = useFormField<Value | ''>(props.name);
  return useMemo(
    () => <ChoiceField<Value> {...props} value={value} error={error} onChange={onChange} />,
    [props, value, error, onChange],
  );
}

export function FormDateField({ name, ...props }: BoundProps<DateFieldProps>) {
  const { value, error, onChange } = useFormField<string>(name);
  return <DateField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormTagsField({ name, ...props }: BoundProps<TagsFieldProps>) {
  const { value, error, onChange } = useFormField<string[]>(name);
  return <TagsField {...props} value={value} error={error} onChange={onChange} />;
}
