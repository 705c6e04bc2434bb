import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/types';
import { getLocale } from '@/i18n';

const IOS_LOCALES = { ar: 'ar@calendar=gregorian;numbers=latn', en: 'en_GB' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Android shows a dialog while this is mounted; iOS shows the picker in the form. */
export function DatePicker({ label, mode, onChange, onClose, ...dates }: DatePickerProps) {
  const isAndroid = Platform.OS === 'android';

  function handleChange(event: DateTimePickerEvent, date?: Date) {
    // The iOS time wheel reports every stop, so it stays open until its field is pressed again.
    if (isAndroid || mode === 'date') onClose();
    if (event.type === 'set' && date) onChange(date);
  }

  return (
    <DateTimePicker
      {...dates}
      accessibilityLabel={label}
      mode={mode}
      display={isAndroid ? 'default' : IOS_DISPLAYS[mode]}
      locale={IOS_LOCALES[getLocale()]}
      onChange={handleChange}
    />
  );
}
