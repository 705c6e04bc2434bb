import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble, getBubbleColors } from '@/components/chat/bubble';
import { ContractEventPill } from '@/components/chat/contract-event';
import { FileAttachment, ImageAttachment } from '@/components/chat/message-attachment';
import type { DeliveryStatus } from '@/components/chat/timeline';
import type { Message } from '@/repositories/message-repository';

type SentMessageProps = { message: Message; status: DeliveryStatus | null };

export const SentMessage = memo(function SentMessage({ message, status }: SentMessageProps) {
  const { t } = useTranslation();
  const { event, text, attachment, created_at: time } = message;
  if (event) return <ContractEventPill event={event} />;
  if (!attachment) {
    return <Bubble text={text || t('chat.thread.removedContent')} time={time} status={status} />;
  }

  const hasImage = attachment.thumbnail_url !== null;
  return (
    <Bubble text={text} time={time} status={status} hasImage={hasImage}>
      {hasImage ? (
        <ImageAttachment attachment={attachment} />
      ) : (
        <FileAttachment attachment={attachment} colors={getBubbleColors(status)} />
      )}
    </Bubble>
  );
});
