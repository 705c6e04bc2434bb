import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedFile } from '@/adapters/files';
import { ApiError, describeError, hasErrorCode, isRetryableError } from '@/api/errors';
import { FileName, useFileRowStyles } from '@/components/files/attachment-list';
import { getFileIcon } from '@/components/files/file-details';
import { IconAction } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { uploadFile, type Attachment } from '@/repositories/file-repository';

type UploadRowProps = {
  file: PickedFile;
  onUploaded: (attachment: Attachment) => void;
  onRemove: () => void;
};

function canRetry(error: unknown): boolean {
  return (
    !(error instanceof ApiError) || isRetryableError(error) || hasErrorCode(error, 'throttled')
  );
}

/** Uploads `file` while it is mounted. */
export function UploadRow({ file, onUploaded, onRemove }: UploadRowProps) {
  const { t } = useTranslation();
  const styles = useFileRowStyles();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // A new callback must not restart the upload.
  const finishUpload = useStableCallback(onUploaded);

  useEffect(() => {
    if (failure) return;
    const controller = new AbortController();
    const { signal } = controller;
    uploadFile(file, { onProgress: setProgress, signal }).then(
      (attachment) => signal.aborted || finishUpload(attachment),
      (error: unknown) => signal.aborted || setFailure({ error }),
    );
    return () => controller.abort();
  }, [file, failure, finishUpload]);

  function retryUpload() {
    setProgress(0);
    setFailure(null);
  }

  return (
    <Row gap="none" style={styles.row}>
      <View style={styles.content}>
        <IconTile
          name={failure ? 'alert-circle-outline' : getFileIcon(file.contentType)}
          tone={failure ? 'danger' : 'neutral'}
        />
        <Column grows gap={failure ? 'none' : 'xs'}>
          <FileName name={file.name} />
          {failure ? (
            <Text role="alert" variant="caption" color="danger">
              {describeError(failure.error)}
            </Text>
          ) : (
            <ProgressBar
              role="progressbar"
              label={t('files.uploading', { percent: Math.round(progress * 100) })}
              segments={[
                { value: progress, color: 'fill' },
                { value: 1 - progress, color: 'divider' },
              ]}
            />
          )}
        </Column>
      </View>
      {failure && canRetry(failure.error) && (
        <IconAction icon="refresh" label={t('common.actions.retry')} onPress={retryUpload} />
      )}
      <RemoveFileAction name={file.name} onPress={onRemove} />
    </Row>
  );
}

export function RemoveFileAction({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('common.actions.remove', { name });
  return <IconAction icon="close" color="secondary" label={label} onPress={onPress} />;
}
