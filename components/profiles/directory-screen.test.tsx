import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DirectoryScreen } from '@/components/profiles/directory-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { serveCategories } from '@/dev/testing/jobs';
import { createFreelancerProfile } from '@/dev/testing/profiles';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const freelancer = { ...createFreelancerProfile(), cover_urls: [] };

/** Only the unfiltered list holds `freelancers`. Returns a mock of each request's parameters. */
function serveDirectory(freelancers = [freelancer]) {
  const recordParameters = jest.fn();
  apiServer.use(
    http.get('/freelancers', ({ request, response }) => {
      const { search, searchParams } = new URL(request.url);
      recordParameters(Object.fromEntries(searchParams));
      return response.untyped(createPageResponse(search ? [] : freelancers));
    }),
  );
  return recordParameters;
}

beforeEach(serveCategories);

it('opens a profile from its card, also for a guest', async () => {
  serveDirectory();
  renderScreen(<DirectoryScreen />, { user: null });

  fireEvent.press(await screen.findByText(freelancer.headline));

  expect(getCurrentHref()).toBe(`/freelancers/${freelancer.id}`);
});

it("sends the sheet's filters, with the rate in the user's currency", async () => {
  const recordParameters = serveDirectory();
  renderScreen(<DirectoryScreen />, { user: createUser({ default_currency: 'EGP' }) });

  fireEvent.press(screen.getByRole('button', { name: i18n.t('profiles.filters.title') }));
  fireEvent(screen.getByLabelText(i18n.t('profiles.filters.verified')), 'valueChange', true);
  fireEvent.press(screen.getByLabelText(i18n.t('profiles.filters.ratingFrom', { rating: '4.5' })));
  fireEvent.changeText(screen.getByLabelText(i18n.t('jobs.fields.budgetMax')), '٥٠٠');
  fireEvent.press(screen.getByRole('button', { name: i18n.t('profiles.filters.apply') }));

  const expected = { is_verified: 'true', rating_min: '4.5', currency: 'EGP', rate_max: '500.00' };
  await waitFor(() => expect(recordParameters).toHaveBeenCalledWith(expected));
});

it('offers to clear a skill that matches nobody', async () => {
  serveDirectory();
  renderScreen(<DirectoryScreen />);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'ترجمة' }));

  fireEvent.press(await screen.findByText(i18n.t('jobs.feed.clearFilters')));

  expect(await screen.findByText(freelancer.headline)).toBeOnTheScreen();
});

it('explains an empty directory', async () => {
  serveDirectory([]);

  renderScreen(<DirectoryScreen />);

  expect(await screen.findByText(i18n.t('profiles.directory.emptyTitle'))).toBeOnTheScreen();
});
