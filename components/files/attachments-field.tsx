import { getIn, setIn, useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/adapters/files';
import { AttachmentRow } from '@/components/files/attachment-list';
import { FilePickerSheet } from '@/components/files/file-picker-sheet';
import { RemoveFileAction, UploadRow } from '@/components/files/upload-row';
import { Button } from '@/components/ui/button';
import { FieldFrame, type FieldProps } from '@/components/ui/field-frame';
import { useFormField } from '@/components/ui/form';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { MAX_UPLOAD_MEGABYTES } from '@/constants/files';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Attachment } from '@/repositories/file-repository';

type AttachmentsFieldProps = Omit<FieldProps, 'error'> & {
  name: string;
  maxCount: number;
  imagesOnly?: boolean;
};

/** Fails the field's validation while `message` is set, so that no unfinished upload is omitted. */
function useSubmissionBlock(name: string, message: string | null): void {
  const { registerField, unregisterField, validateForm } = useFormikContext();
  useEffect(() => {
    if (!message) return;
    registerField(name, { validate: () => message });
    return () => {
      unregisterField(name);
      void validateForm();
    };
  }, [name, message, registerField, unregisterField, validateForm]);
}

/** A Form field whose value is the uploaded Attachments. */
export function AttachmentsField({ name, maxCount, imagesOnly, ...field }: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { setFormikState } = useFormikContext();
  const { value: attachments, error, onChange } = useFormField<Attachment[]>(name);
  const [uploads, setUploads] = useState<PickedFile[]>([]);
  const [hasSkippedFiles, setHasSkippedFiles] = useState(false);
  const remainingCount = maxCount - attachments.length - uploads.length;
  useSubmissionBlock(name, uploads.length > 0 ? t('files.unfinishedUploads') : null);

  function startUploads(files: PickedFile[]) {
    setHasSkippedFiles(files.length > remainingCount);
    setUploads((current) => [...current, ...files.slice(0, remainingCount)]);
  }

  function removeUpload(file: PickedFile) {
    setUploads((current) => current.filter((upload) => upload !== file));
  }

  // Two uploads can finish before the next render, so this appends to the latest state.
  function finishUpload(file: PickedFile, attachment: Attachment) {
    setFormikState((state) => ({
      ...state,
      values: setIn(state.values, name, [...getIn(state.values, name), attachment]),
    }));
    removeUpload(file);
  }

  return (
    <FieldFrame
      hint={t('files.sizeHint', { limit: MAX_UPLOAD_MEGABYTES })}
      {...field}
      error={error}
      counter={maxCount > 1 ? `${maxCount - remainingCount} / ${maxCount}` : undefined}
    >
      <Column gap="sm">
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            action={
              <RemoveFileAction
                name={attachment.name}
                onPress={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
              />
            }
          />
        ))}
        {uploads.map((file) => (
          <UploadRow
            key={file.uri}
            file={file}
            onUploaded={(attachment) => finishUpload(file, attachment)}
            onRemove={() => removeUpload(file)}
          />
        ))}
        {remainingCount > 0 ? (
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            icon={imagesOnly ? 'image-outline' : 'attach'}
            label={t(imagesOnly ? 'files.addImage' : 'files.addFile')}
            onPress={picker.open}
          />
        ) : (
          hasSkippedFiles && (
            <Notice tone="neutral" message={t('files.skippedFiles', { limit: maxCount })} />
          )
        )}
      </Column>
      <FilePickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        onPick={startUploads}
        maxCount={remainingCount}
        imagesOnly={imagesOnly}
      />
    </FieldFrame>
  );
}
