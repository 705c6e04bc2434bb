import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/types';
import { getLocale, i18n } from '@/i18n';

const IOS_LOCALES = { ar: 'ar@calendar=gregorian;numbers=latn', en: 'en_GB' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Opens the dialog once. The library's component resets the selection on every render. */
export function AndroidDatePicker(props: DatePickerProps) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { mode, value, minimumDate, maximumDate } = propsRef.current;
    DateTimePickerAndroid.open({
      ...{ mode, value, minimumDate, maximumDate },
      // The default labels are in the phone's language, which can differ from the app's.
      positiveButton: { label: i18n.t('common.actions.done') },
      negativeButton: { label: i18n.t('common.actions.cancel') },
      onChange(event, date) {
        propsRef.current.onClose();
        if (event.type === 'set' && date) propsRef.current.onChange(date);
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, []);

  return null;
}

/** Stays in the form until its field is pressed again, because every stop of a wheel is a change. */
export function IosDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  // UIDatePicker reports no tap on the day that is already selected.
  const initialPropsRef = useRef({ value, onChange });
  useEffect(() => initialPropsRef.current.onChange(initialPropsRef.current.value), []);

  return (
    <DateTimePicker
      {...{ mode, value, minimumDate, maximumDate }}
      accessibilityLabel={label}
      display={IOS_DISPLAYS[mode]}
      locale={IOS_LOCALES[getLocale()]}
      onChange={(event, date) => event.type === 'set' && date && onChange(date)}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
