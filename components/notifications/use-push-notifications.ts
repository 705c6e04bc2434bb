import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import { getSessionUser, subscribeToUserChange } from '@/api/session';
import { openNotification } from '@/components/notifications/open-notification';
import { useOptionalUser } from '@/hooks/use-session';
import { getDeviceRegistrationQuery } from '@/repositories/device-repository';

/** Keeps this phone's push registration in step with the session, and opens tapped pushes. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { push, crashReporter } = getAdapters();
  const userId = useOptionalUser()?.id ?? null;
  const channelName = t('notifications.push.channelName');

  // A token needs no permission, so pushes show as soon as the user allows them in the settings.
  useQuery(getDeviceRegistrationQuery(userId));

  useEffect(() => {
    push.configureDisplay(channelName).catch(crashReporter.reportError);
  }, [push, crashReporter, channelName]);

  useEffect(
    () =>
      push.subscribeToTaps(({ link, notification_id, user_id }) => {
        // A push can outlive the account that it was sent to.
        const user = getSessionUser();
        if (user && user.id === user_id) openNotification({ link, unreadId: notification_id });
      }),
    [push],
  );

  useEffect(
    () => subscribeToUserChange(() => void push.dismissAll().catch(crashReporter.reportError)),
    [push, crashReporter],
  );
}
