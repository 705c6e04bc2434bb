import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chat/chat-row';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentUser } from '@/hooks/use-session';
import { getChatListQuery } from '@/repositories/chat-repository';

export function ChatListScreen() {
  const { t } = useTranslation();
  const role = useCurrentUser().active_role;
  const query = useInfiniteQuery(getChatListQuery());

  return (
    <TabScreen title={t('common.tabs.messages')}>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(chat) => <ChatRow chat={chat} />}
        empty={
          <StateMessage
            icon="chatbubbles-outline"
            title={t('chat.list.emptyTitle')}
            message={t(`chat.list.emptyBody.${role}`)}
            action={{
              label: t(`chat.list.emptyAction.${role}`),
              onPress: () => router.navigate(role === 'employer' ? '/my-jobs' : '/jobs'),
            }}
          />
        }
      />
    </TabScreen>
  );
}
