import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/api/session';
import { DetailsScreen } from '@/components/account/details-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

async function saveName(verify_status: User['verify_status'], name: string) {
  const user = createUser({ verify_status });
  const onSave = jest.fn();
  apiServer.use(
    http.patch('/me', ({ response }) => {
      onSave();
      return response(200).json(user);
    }),
  );
  renderScreen(<DetailsScreen />, { user });
  fireEvent.changeText(screen.getByDisplayValue(user.name), name);
  await pressButton(i18n.t('common.actions.save'));
  return onSave;
}

it.each(['verified', 'pending'] as const)('warns before renaming a %s account', async (status) => {
  const onSave = await saveName(status, 'سلمى محمود');

  expect(await screen.findByText(i18n.t('moderation.rename.message'))).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it.each([
  ['none', 'سلمى محمود'],
  ['verified', createUser().name],
] as const)('saves at once in status %s with name %s', async (status, name) => {
  const onSave = await saveName(status, name);

  await waitFor(() => expect(onSave).toHaveBeenCalled());
});
