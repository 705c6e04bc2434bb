import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/files/attachments-field';
import { FormTextField } from '@/components/ui/form-fields';
import { createTextRule } from '@/i18n/validation';
import type { Attachment } from '@/repositories/file-repository';

const MAX_BODY_LENGTH = 4000;
const MAX_FILE_COUNT = 5;

export type MessageValues = { body: string; files: Attachment[] };

export const EMPTY_MESSAGE: MessageValues = { body: '', files: [] };

export function createBodyRule(options?: { isOptional: boolean }) {
  return createTextRule({ ...options, max: MAX_BODY_LENGTH });
}

export function createMessageInput({ body, files }: MessageValues) {
  return { body, file_ids: files.map((file) => file.id) };
}

export function MessageFields(bodyField: { label: string; placeholder?: string; hint?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField {...bodyField} name="body" kind="textArea" characterLimit={MAX_BODY_LENGTH} />
      <AttachmentsField
        name="files"
        isOptional
        label={t('tickets.files')}
        maxCount={MAX_FILE_COUNT}
      />
    </>
  );
}
