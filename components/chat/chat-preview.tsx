import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { outboxStore } from '@/api/outbox';
import { describeContractEvent } from '@/components/chat/contract-event';
import { StatusMark } from '@/components/chat/status-mark';
import { getEntryStatus, getSentStatus, type DeliveryStatus } from '@/components/chat/timeline';
import { useDraft } from '@/components/chat/use-draft';
import { useIsPeerTyping } from '@/components/chat/use-is-peer-typing';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Direction } from '@/constants/locales';
import { useDirection } from '@/hooks/use-locale';
import { useStore } from '@/hooks/use-store';
import type { Chat } from '@/repositories/chat-repository';
import type { Message } from '@/repositories/message-repository';
import { detectTextDirection } from '@/utils/bidi';

type Preview = {
  text: string;
  status?: DeliveryStatus | null;
  direction?: Direction;
  isDraft?: boolean;
};

/** The line under a chat's title in the list. `getPreview` tests its sources in priority order. */
export function ChatPreview({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const isPeerTyping = useIsPeerTyping(chat.id);
  const draft = useDraft(chat.id).trim();
  const entries = useStore(outboxStore).filter((entry) => entry.chatId === chat.id);
  const entry = entries.find(({ failure }) => failure) ?? entries.at(-1);
  const isUnread = chat.unread_count > 0;

  function describeMessage({ text, attachment }: Message): string {
    if (attachment) return attachment.thumbnail_url ? t('chat.thread.image') : attachment.name;
    return text || t('chat.thread.removedContent');
  }

  function getPreview(): Preview {
    const message = chat.last_message;
    if (isPeerTyping) return { text: t('chat.typing') };
    if (entry) return { text: entry.file?.name ?? entry.text, status: getEntryStatus(entry) };
    if (draft && !isUnread) return { text: draft, isDraft: true };
    if (!message) return { text: '' };
    // An event is the app's own sentence, whatever the language of its milestone's title.
    if (message.event) return { text: describeContractEvent(message.event, direction), direction };
    return { text: describeMessage(message), status: getSentStatus(message, chat) };
  }

  const preview = getPreview();
  const { text, status } = preview;
  const idleColor = isUnread ? 'text' : 'secondary';
  return (
    <Row grows gap="xs">
      {status && <StatusMark status={status} color={status === 'read' ? 'primary' : 'secondary'} />}
      {preview.isDraft && (
        <Text variant="detail" weight="medium" color="warning" style={styles.draftLabel}>
          {t('chat.list.draft')}
        </Text>
      )}
      <Text
        direction={preview.direction ?? detectTextDirection(text, direction)}
        variant="detail"
        weight={isUnread ? 'medium' : 'regular'}
        color={isPeerTyping ? 'primary' : idleColor}
        numberOfLines={1}
      >
        {text.replace(/\s+/g, ' ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  draftLabel: { flexShrink: 0 },
});
