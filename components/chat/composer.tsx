import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PickedFile } from '@/adapters/files';
import { setDraft } from '@/api/drafts';
import { enqueueMessage } from '@/api/outbox';
import { useDraft } from '@/components/chat/use-draft';
import { FilePickerSheet } from '@/components/files/file-picker-sheet';
import { IconAction } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CHAT_SIZES, MAX_FILES_PER_PICK, MAX_MESSAGE_LENGTH } from '@/constants/chat';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';
import { reportTyping, reportTypingStop } from '@/repositories/typing-repository';

type ComposerProps = { chatId: string; onSend: () => void };

export function Composer({ chatId, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const picker = useDisclosure();

  function sendFiles(files: PickedFile[]) {
    files.forEach((file) => enqueueMessage(chatId, { file }));
    onSend();
  }

  return (
    <Row gap="xs" align="flex-end" style={styles.composer}>
      <IconAction icon="add-circle-outline" label={t('files.addFile')} onPress={picker.open} />
      <TextComposer chatId={chatId} onSend={onSend} />
      <FilePickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        maxCount={MAX_FILES_PER_PICK}
        onPick={sendFiles}
      />
    </Row>
  );
}

/** The thread's only subscriber to the draft, so that a keystroke re-renders nothing else. */
function TextComposer({ chatId, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(chatId);
  const text = draft.trim();
  // The server counts code points, so an emoji is one character.
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;

  useEffect(() => () => reportTypingStop(chatId), [chatId]);

  function changeDraft(value: string) {
    setDraft(chatId, value);
    if (value) reportTyping(chatId);
    else reportTypingStop(chatId);
  }

  function sendText() {
    enqueueMessage(chatId, { text });
    changeDraft('');
    onSend();
  }

  return (
    <Column grows gap="xs">
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('common.validation.maxLength', { limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <View style={styles.field}>
          <Input
            multiline
            aria-label={t('chat.composer.placeholder')}
            placeholder={t('chat.composer.placeholder')}
            value={draft}
            onChangeText={changeDraft}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!text || isTooLong}
          onPress={sendText}
          style={styles.send}
        >
          <Icon name="arrow-up" size="lg" color="onFill" />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    // The icon's touch target extends into the gutter.
    composer: { marginStart: -SPACING.sm },
    field: {
      flex: 1,
      flexDirection: 'row',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.lg,
      borderRadius: SIZES.touchTarget / 2,
      borderWidth: SIZES.border,
      borderColor: colors.outline,
    },
    input: { maxHeight: CHAT_SIZES.maxComposerHeight },
    send: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.fill,
    },
  }),
);
