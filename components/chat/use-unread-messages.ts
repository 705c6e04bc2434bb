import { useQuery } from '@tanstack/react-query';

import { useAppMode } from '@/hooks/use-session';
import { getUnreadMessagesQuery } from '@/repositories/chat-repository';

export function useUnreadMessageCount(): number {
  const mode = useAppMode();
  const hasMessagesTab = mode === 'employer' || mode === 'freelancer';
  return useQuery({ ...getUnreadMessagesQuery(), enabled: hasMessagesTab }).data ?? 0;
}
