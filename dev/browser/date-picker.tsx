import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DatePickerProps } from '@/adapters/types';
import { FONTS, RADIUS, SPACING } from '@/constants/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker(props: DatePickerProps) {
  const pattern = PATTERNS[props.mode];

  function handleChange(input: HTMLInputElement) {
    if (!input.value || !input.validity.valid) return;
    props.onChange(parse(input.value, pattern, props.value));
    props.onClose();
  }

  return (
    <input
      autoFocus
      data-testid="date-picker"
      aria-label={props.label}
      type={props.mode}
      min={props.minimumDate && format(props.minimumDate, pattern)}
      max={props.maximumDate && format(props.maximumDate, pattern)}
      onChange={(event) => handleChange(event.target)}
      style={{ padding: SPACING.md, borderRadius: RADIUS.input, fontFamily: FONTS.regular }}
    />
  );
}
