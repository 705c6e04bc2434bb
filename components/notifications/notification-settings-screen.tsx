import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PushPermissionStatus } from '@/components/notifications/push-permission';
import { RowGroup, Section } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/hooks/use-session';
import {
  getNotificationSettingsQuery,
  setChannelEnabled,
  type NotificationChannel,
} from '@/repositories/notification-repository';

const CHANNELS: { channel: NotificationChannel; icon: IconName }[] = [
  { channel: 'push', icon: 'phone-portrait-outline' },
  { channel: 'email', icon: 'mail-outline' },
  { channel: 'in_app', icon: 'notifications-outline' },
];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getNotificationSettingsQuery());

  return (
    <Screen>
      <QueryView query={query} skeleton={<RowsSkeleton count={CHANNELS.length} />}>
        {(settings) => (
          <ScrollBody>
            {settings.push && <PushPermissionStatus />}
            <Section title={t('notifications.settings.channels')}>
              <RowGroup>
                {CHANNELS.map((row) => (
                  <ChannelRow key={row.channel} {...row} isEnabled={settings[row.channel]} />
                ))}
              </RowGroup>
              <Text variant="caption" color="secondary">
                {t('notifications.settings.securityNote')}
              </Text>
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

type ChannelRowProps = { channel: NotificationChannel; icon: IconName; isEnabled: boolean };

function ChannelRow({ channel, icon, isEnabled }: ChannelRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { email } = useCurrentUser();
  const saving = useAction((value: boolean) => setChannelEnabled(channel, value));

  function getSubtitle(): string {
    if (!isOnline) return t('common.states.offlineAction');
    if (channel === 'email') return email ?? t('notifications.settings.noEmail');
    return t(`notifications.settings.descriptions.${channel}`);
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.settings.names.${channel}`)}
      subtitle={getSubtitle()}
      value={saving.isPending ? saving.variables : isEnabled}
      isDisabled={!isOnline || saving.isPending}
      onChange={(value) => saving.mutate(value)}
    />
  );
}
