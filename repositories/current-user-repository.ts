import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { updateSessionUser } from '@/api/session';
import { unwrapReply } from '@/api/transport';

/** Keeps the session's user current. Screens read the user with `useCurrentUser`. */
export function getCurrentUserQuery() {
  return queryOptions({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await unwrapReply(api.GET('/me'));
      await updateSessionUser(user);
      return user;
    },
  });
}
