import { fireEvent, screen } from '@testing-library/react-native';

import { FreelancerScreen } from '@/components/profiles/freelancer-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createPortfolioItem, serveFreelancer } from '@/dev/testing/profiles';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const freelancerScreen = <FreelancerScreen userId="freelancer-1" />;

it('sends a guest who invites to sign in', async () => {
  serveFreelancer();
  renderScreen(freelancerScreen, { user: null });

  fireEvent.press(
    await screen.findByRole('button', { name: i18n.t('profiles.freelancer.invite') }),
  );

  expect(getCurrentHref()).toBe('/sign-in');
});

it.each([
  { role: 'freelancer', actions: ['invite'] },
  { role: 'employer', actions: [] },
] as const)('offers no invitation to a $role with actions $actions', async ({ role, actions }) => {
  const { headline } = serveFreelancer({ allowed_actions: [...actions] });

  renderScreen(freelancerScreen, { user: createUser({ active_role: role }) });

  await screen.findByText(headline);
  expect(screen.queryByText(i18n.t('profiles.freelancer.invite'))).toBeNull();
});

it('tells the owner that a profile without a headline is not listed', async () => {
  serveFreelancer({ headline: '', allowed_actions: ['edit'] });

  renderScreen(freelancerScreen);

  expect(await screen.findByText(i18n.t('profiles.freelancer.unlisted'))).toBeOnTheScreen();
});

it('shows the rest of a long portfolio on request', async () => {
  const titles = ['أ', 'ب', 'ج', 'د', 'هـ'];
  serveFreelancer({ portfolio: titles.map((title) => createPortfolioItem({ id: title, title })) });
  renderScreen(freelancerScreen);

  fireEvent.press(await screen.findByText(i18n.t('profiles.portfolio.showAll', { total: 5 })));

  expect(screen.getByRole('button', { name: 'هـ' })).toBeOnTheScreen();
});

it('explains a profile that is not found', async () => {
  apiServer.use(
    http.get('/freelancers/{user_id}', ({ response }) =>
      response.untyped(createErrorResponse(404, 'not_found')),
    ),
  );

  renderScreen(freelancerScreen);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});
