import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PushPermission } from '@/adapters/push';
import { getAdapters } from '@/adapters/registry';
import {
  PushPermissionPrompt,
  PushPermissionStatus,
} from '@/components/notifications/push-permission';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

function setPermission(permission: PushPermission) {
  jest.mocked(getAdapters().push.getPermission).mockResolvedValue(permission);
}

it('confirms when the user allows pushes', async () => {
  setPermission('undetermined');
  renderScreen(<PushPermissionPrompt reason="jobPosted" />);

  await pressButton(i18n.t('notifications.push.enable'));

  expect(await screen.findByText(i18n.t('notifications.push.enabled'))).toBeOnTheScreen();
});

it('hides a dismissed prompt without asking the system', async () => {
  setPermission('undetermined');
  renderScreen(<PushPermissionPrompt reason="jobPosted" />);

  await pressButton(i18n.t('notifications.push.notNow'));

  await waitFor(() => expect(screen.queryByText(i18n.t('notifications.push.enable'))).toBeNull());
  expect(getAdapters().push.requestPermission).not.toHaveBeenCalled();
});

it('links a denied permission to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setPermission('denied');
  renderScreen(<PushPermissionStatus />);

  await pressButton(i18n.t('common.actions.openSettings'));

  expect(openSettings).toHaveBeenCalled();
});

it('drops the denied state on return from the system settings', async () => {
  const title = i18n.t('notifications.push.deniedTitle');
  setPermission('denied');
  renderScreen(<PushPermissionStatus />);
  await screen.findByText(title);

  act(() => focusManager.setFocused(false));
  setPermission('granted');
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});
