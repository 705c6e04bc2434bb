import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, IconAction } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import type { notifications } from '@/i18n/ar/notifications';
import { getPushPermissionQuery, requestPushPermission } from '@/repositories/device-repository';

const DISMISSED_KEY = 'push.isPromptDismissed';

type Reason = keyof typeof notifications.push.reasons;

/** Renders until the push permission is granted, with the action that grants it. */
export function PushPermissionStatus({ reason = 'general' }: { reason?: Reason }) {
  const { t } = useTranslation();
  const permission = useQuery(getPushPermissionQuery()).data;
  if (permission === 'undetermined') return <RequestCard reason={reason} />;
  if (permission !== 'denied') return null;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="notifications-off-outline" tone="warning" />
        <CardText
          title={t('notifications.push.deniedTitle')}
          message={t('notifications.push.deniedMessage')}
        />
      </Row>
      <Button
        variant="secondary"
        isCompact
        label={t('common.actions.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    </Card>
  );
}

/** Requests the push permission until the user answers or dismisses the request. */
export function PushPermissionPrompt({ reason }: { reason: Reason }) {
  const permission = useQuery(getPushPermissionQuery()).data;
  const isDismissed = useQuery({
    queryKey: ['push-prompt'],
    queryFn: async () => (await AsyncStorage.getItem(DISMISSED_KEY)) !== null,
    networkMode: 'always',
  });

  async function dismissPrompt() {
    await AsyncStorage.setItem(DISMISSED_KEY, 'true');
    await isDismissed.refetch();
  }

  if (permission !== 'undetermined' || isDismissed.data !== false) return null;
  return <RequestCard reason={reason} onDismiss={dismissPrompt} />;
}

function RequestCard({ reason, onDismiss }: { reason: Reason; onDismiss?: () => void }) {
  const { t } = useTranslation();
  const request = useAction(async () => {
    const permission = await requestPushPermission();
    if (permission === 'granted') showSuccessToast(t('notifications.push.enabled'));
  });

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="notifications-outline" />
        <CardText
          title={t('notifications.push.requestTitle')}
          message={t(`notifications.push.reasons.${reason}`)}
        />
        {onDismiss && (
          <IconAction
            icon="close"
            color="secondary"
            label={t('notifications.push.notNow')}
            onPress={onDismiss}
          />
        )}
      </Row>
      <Button
        variant="secondary"
        isCompact
        label={t('notifications.push.enable')}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </Card>
  );
}

function CardText({ title, message }: { title: string; message: string }) {
  return (
    <Column grows>
      <Text weight="semibold">{title}</Text>
      <Text variant="detail" color="secondary">
        {message}
      </Text>
    </Column>
  );
}
