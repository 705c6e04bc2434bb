import { screen, waitFor } from '@testing-library/react-native';

import { BlockedUsersScreen } from '@/components/moderation/blocked-users-screen';
import { ClosedChatNotice } from '@/components/moderation/closed-chat-notice';
import { SafetyMenu } from '@/components/moderation/safety-menu';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { serveBlockState } from '@/dev/testing/moderation';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const OWNER = { id: 'user-2', name: 'عمر الشامي' };
const MENU = <SafetyMenu subject={{ kind: 'job', id: 'job-1' }} owner={OWNER} />;

async function selectMenuItem(title: string) {
  await pressButton(i18n.t('common.actions.more'));
  await pressButton(title);
}

it("says that a running contract's chat stays open", async () => {
  serveBlockState({ has_running_contract: true });
  renderScreen(MENU);

  await selectMenuItem(i18n.t('moderation.block.action'));

  expect(await screen.findByText(i18n.t('moderation.block.runningContract'))).toBeOnTheScreen();
});

it('offers to unblock a blocked user', async () => {
  serveBlockState({ is_blocked: true });
  renderScreen(MENU);

  await selectMenuItem(i18n.t('moderation.unblock.action'));

  expect(await screen.findByText(i18n.t('moderation.unblock.message'))).toBeOnTheScreen();
});

it('asks a guest to sign in before blocking', async () => {
  renderScreen(MENU, { user: null });

  await selectMenuItem(i18n.t('moderation.block.action'));

  await waitFor(() => expect(getCurrentHref()).toContain('/sign-in'));
});

it("has no menu on the user's own content", () => {
  renderScreen(MENU, { user: createUser({ id: OWNER.id }) });

  expect(screen.queryByRole('button', { name: i18n.t('common.actions.more') })).toBeNull();
});

it.each([
  [true, 'moderation.closedChat.blocked'],
  [false, 'chat.thread.closed'],
] as const)('explains a closed chat when is_blocked is %s', async (is_blocked, expectedKey) => {
  serveBlockState({ is_blocked });

  renderScreen(<ClosedChatNotice peer={OWNER} />);

  expect(await screen.findByText(i18n.t(expectedKey))).toBeOnTheScreen();
});

it('shows the empty state without blocked users', async () => {
  apiServer.use(http.get('/blocks', ({ response }) => response.untyped(createPageResponse([]))));

  renderScreen(<BlockedUsersScreen />);

  expect(await screen.findByText(i18n.t('moderation.blocked.emptyTitle'))).toBeOnTheScreen();
});
