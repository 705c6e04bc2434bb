import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { IconAction } from '@/components/ui/button';
import { FieldFrame, PickerBox, type FieldProps } from '@/components/ui/field-frame';
import { Column, Row } from '@/components/ui/layout';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate, formatIsoDate, formatTime } from '@/i18n/dates';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    parseValue: (value: string) => parseISO(value),
    formatValue: formatDate,
    icon: 'calendar-outline',
    placeholderKey: 'common.form.chooseDate',
  },
  time: {
    pattern: 'HH:mm',
    parseValue: (value: string) => parseISO(`${formatIsoDate(new Date())}T${value}`),
    formatValue: formatTime,
    icon: 'time-outline',
    placeholderKey: 'common.form.chooseTime',
  },
} as const;

export type DateFieldProps = FieldProps & {
  mode?: keyof typeof MODES;
  /** "2027-01-20" for a date, "14:30" for a time, or "" for none. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: Date;
  maximumDate?: Date;
};

export const DateField = memo(function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { DatePicker } = getAdapters();
  const { pattern, parseValue, formatValue, icon, placeholderKey } = MODES[mode];
  const date = value ? parseValue(value) : undefined;
  const initialDate = date ?? new Date();

  function togglePicker() {
    Keyboard.dismiss();
    if (picker.isOpen) picker.close();
    else picker.open();
  }

  return (
    <FieldFrame {...field}>
      <Row gap="none">
        <Column grows>
          <PickerBox
            label={field.label}
            value={date && formatValue(date)}
            placeholder={t(placeholderKey)}
            icon={icon}
            hasError={field.error !== undefined}
            onPress={togglePicker}
          />
        </Column>
        {field.isOptional && date && (
          <IconAction
            icon="close-circle"
            color="outline"
            label={t('common.actions.clear')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {picker.isOpen && (
        <DatePicker
          label={field.label}
          mode={mode}
          value={minimumDate ? max([initialDate, minimumDate]) : initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={(pickedDate) => onChange(format(pickedDate, pattern))}
          onClose={picker.close}
        />
      )}
    </FieldFrame>
  );
});
