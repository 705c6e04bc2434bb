import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/chat/composer';
import { ClosedChatNotice } from '@/components/moderation/closed-chat-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Footer } from '@/components/ui/screen';
import type { Disclosure } from '@/hooks/use-disclosure';
import type { Chat } from '@/repositories/chat-repository';

type ChatFooterProps = { chat: Chat; reportSelection: Disclosure; onSend: () => void };

export function ChatFooter({ chat, reportSelection, onSend }: ChatFooterProps) {
  const { t } = useTranslation();
  return (
    <Footer followsKeyboard={false}>
      {reportSelection.isOpen ? (
        <>
          <Notice icon="flag-outline" message={t('moderation.report.selectMessage')} />
          <Button
            variant="plain"
            isCompact
            label={t('common.actions.cancel')}
            onPress={reportSelection.close}
          />
        </>
      ) : chat.can_send ? (
        <Composer chatId={chat.id} onSend={onSend} />
      ) : (
        <ClosedChatNotice peer={chat.peer} />
      )}
    </Footer>
  );
}
