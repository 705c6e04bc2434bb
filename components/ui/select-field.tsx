import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Choice, type Option } from '@/components/ui/choices';
import { FieldFrame, PickerBox, type FieldProps } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';

export type SelectFieldProps<Value extends string> = FieldProps & {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | '';
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectOption(option: Option<Value>) {
    onChange(option.value);
    sheet.close();
  }

  return (
    <FieldFrame {...field}>
      <PickerBox
        label={field.label}
        value={options.find((option) => option.value === value)?.label}
        placeholder={t('common.form.choose')}
        icon="chevron-down"
        hasError={field.error !== undefined}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={field.label}>
        <RowGroup>
          {options.map((option) => (
            <Choice
              key={option.value}
              variant="row"
              title={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </FieldFrame>
  );
}
