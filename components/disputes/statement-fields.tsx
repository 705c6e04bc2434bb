import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/files/attachments-field';
import { FormTextField } from '@/components/ui/form-fields';

export const MAX_MESSAGE_LENGTH = 3000;

const MAX_EVIDENCE_COUNT = 10;

/** A party's text, under `name`, and its evidence, under `files`. */
export function StatementFields({ name, label }: { name: string; label: string }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name={name}
        kind="textArea"
        label={label}
        placeholder={t('disputes.statement.placeholder')}
        hint={t('disputes.statement.hint')}
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      <AttachmentsField
        name="files"
        isOptional
        label={t('disputes.statement.evidence')}
        hint={t('disputes.statement.evidenceHint')}
        maxCount={MAX_EVIDENCE_COUNT}
      />
    </>
  );
}
