import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-frame';
import { FormTextField } from '@/components/ui/form-fields';
import { i18n } from '@/i18n';
import { createIntegerRule } from '@/i18n/validation';
import { parseInteger } from '@/utils/typed-input';

export const MAX_NOTE_LENGTH = 200;

const MAX_HOURS = 24;

type DurationValues = { hours?: string; extraMinutes?: string };

export function countMinutes({ hours = '', extraMinutes = '' }: DurationValues): number {
  return (parseInteger(hours) ?? 0) * 60 + (parseInteger(extraMinutes) ?? 0);
}

export const DURATION_RULES = {
  hours: createIntegerRule({ min: 0, max: MAX_HOURS, isOptional: true }).test({
    message: () => i18n.t('timesheets.form.durationRequired'),
    test: (_, context) => countMinutes(context.parent) > 0,
  }),
  extraMinutes: createIntegerRule({ min: 0, max: 59, isOptional: true }),
};

export function EntryFields({ isNoteOptional }: { isNoteOptional?: boolean }) {
  const { t } = useTranslation();

  return (
    <>
      <FieldRow>
        <FormTextField
          name="hours"
          kind="integer"
          label={t('timesheets.form.hours')}
          placeholder="0"
        />
        <FormTextField
          name="extraMinutes"
          kind="integer"
          label={t('timesheets.form.minutes')}
          placeholder="0"
        />
      </FieldRow>
      <FormTextField
        name="note"
        label={t('timesheets.form.note')}
        placeholder={t('timesheets.form.notePlaceholder')}
        isOptional={isNoteOptional}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}
