import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeErrorDetail } from '@/api/errors';
import { removeEntry, retryEntry, uploadProgressStore, type OutboxEntry } from '@/api/outbox';
import { Bubble, getBubbleColors } from '@/components/chat/bubble';
import { FileSummary } from '@/components/chat/message-attachment';
import { getEntryStatus } from '@/components/chat/timeline';
import { Button, IconAction } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { CHAT_SIZES } from '@/constants/chat';
import { SPACING } from '@/constants/theme';

// The same file would be refused again.
const INVALID_FILE_CODES = ['empty_file', 'file_too_large', 'image_too_large', 'invalid_image'];

export function UnsentMessage({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { clientId, text, file, failure } = entry;
  const status = getEntryStatus(entry);

  return (
    <Column gap="xs">
      <Bubble text={text} time={entry.createdAt} status={status}>
        {file && (
          <Row gap="none" style={styles.file}>
            <Column grows>
              <FileSummary
                name={file.name}
                contentType={file.contentType}
                colors={getBubbleColors(status)}
              >
                {!failure && <UploadProgress entry={entry} />}
              </FileSummary>
            </Column>
            {!failure && !entry.fileId && (
              <IconAction
                icon="close"
                color="onFill"
                label={t('common.actions.remove', { name: file.name })}
                onPress={() => removeEntry(clientId)}
              />
            )}
          </Row>
        )}
      </Bubble>
      {failure && (
        <Column>
          <Text role="alert" variant="caption" color="danger" align="end">
            {describeErrorDetail(failure)}
          </Text>
          <Row gap="none" justify="flex-end" wraps>
            <Button
              variant="plain"
              isCompact
              label={t('chat.discard')}
              onPress={() => removeEntry(clientId)}
            />
            {!INVALID_FILE_CODES.includes(failure.code) && (
              <Button
                variant="plain"
                isCompact
                icon="refresh"
                label={t('common.actions.retry')}
                onPress={() => retryEntry(clientId)}
              />
            )}
          </Row>
        </Column>
      )}
    </Column>
  );
}

function UploadProgress({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const fraction = useSyncExternalStore(uploadProgressStore.subscribe, () =>
    entry.fileId ? 1 : (uploadProgressStore.getState()[entry.clientId] ?? 0),
  );
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('files.uploading', { percent: Math.round(fraction * 100) })}
        segments={[
          { value: fraction, color: 'onFill' },
          { value: 1 - fraction, color: 'fillTrack' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  file: { width: CHAT_SIZES.attachmentWidth, maxWidth: '100%' },
  progress: { paddingVertical: SPACING.xs },
});
