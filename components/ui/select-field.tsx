import { useTranslation } from 'react-i18next';

import { ChoiceList, type ChoiceFieldProps } from '@/components/ui/choice-field';
import { FieldFrame, PickerBox } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectOption(nextValue: Value) {
    onChange(nextValue);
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
        <ChoiceList label={field.label} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </FieldFrame>
  );
}
