import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble, getBubbleColors } from '@/components/chat/bubble';
import { ContractEventPill } from '@/components/chat/contract-event';
import { FileAttachment, ImageAttachment } from '@/components/chat/message-attachment';
import type { DeliveryStatus } from '@/components/chat/timeline';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Message } from '@/repositories/message-repository';

type SentMessageProps = { message: Message; status: DeliveryStatus | null };

export const SentMessage = memo(function SentMessage({ message, status }: SentMessageProps) {
  const { t } = useTranslation();
  const { event, text, attachment, created_at: time } = message;
  if (event) return <ContractEventPill event={event} />;
  if (!attachment) {
    const color = getBubbleColors(status).secondary;
    return (
      <Bubble text={text} time={time} status={status}>
        {text === '' && (
          <Row gap="xs">
            <Icon name="ban-outline" size="sm" color={color} />
            <Text variant="detail" color={color}>
              {t('chat.thread.removedContent')}
            </Text>
          </Row>
        )}
      </Bubble>
    );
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
