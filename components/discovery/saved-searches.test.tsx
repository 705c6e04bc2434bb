import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { SaveSearchCard } from '@/components/discovery/save-search-card';
import { SavedSearchList } from '@/components/discovery/saved-search-list';
import { SavedSearchScreen } from '@/components/discovery/saved-search-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createSavedSearch, serveSavedSearches } from '@/dev/testing/discovery';
import { DESIGN_CATEGORY, serveCategories } from '@/dev/testing/jobs';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const search = createSavedSearch();

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: i18n.t('discovery.searches.save') }));
}

beforeEach(serveCategories);

it('asks for the push permission after a save', async () => {
  jest.mocked(getAdapters().push.getPermission).mockResolvedValue('undetermined');
  apiServer.use(
    http.post('/saved-searches', ({ response }) => {
      serveSavedSearches([search]);
      return response(201).json(search);
    }),
  );
  renderScreen(<SaveSearchCard filters={{ search: search.search }} />);

  pressSave();

  const reason = i18n.t('notifications.push.reasons.savedSearch');
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

it('recognizes a saved search in filters as they were typed', async () => {
  serveSavedSearches([createSavedSearch({ currency: 'SAR', budget_min: '500.00' })]);

  renderScreen(
    <SaveSearchCard
      filters={{ budget_min: '500', currency: 'SAR', search: `${search.search} ` }}
    />,
  );

  expect(await screen.findByText(i18n.t('discovery.searches.isSaved'))).toBeOnTheScreen();
});

it('leads a guest to sign in', () => {
  renderScreen(<SaveSearchCard filters={{ search: 'شعار' }} />, { user: null });

  pressSave();

  expect(getCurrentHref()).toBe('/sign-in');
});

it.each([
  [{ category_id: DESIGN_CATEGORY.id, budget_type: 'hourly' }, 'Design · Hourly'],
  [{ currency: 'SAR', budget_min: '500.00' }, 'From 500 SAR'],
  [{ currency: 'SAR', budget_max: '900.00' }, 'Up to 900 SAR'],
  [{ posted_within_days: 7, sends_alerts: false }, 'Last 7 days · Alerts off'],
] as const)('describes %j as "%s"', async (columns, expectedText) => {
  await i18n.changeLanguage('en');
  serveSavedSearches([createSavedSearch(columns)]);

  renderScreen(<SavedSearchList />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says how to save a search when there is none', async () => {
  renderScreen(<SavedSearchList />);

  expect(await screen.findByText(i18n.t('discovery.searches.emptyBody'))).toBeOnTheScreen();
});

it('shows a deleted search as not found', async () => {
  renderScreen(<SavedSearchScreen searchId="deleted" />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});

it('keeps alerts on when turning them off fails', async () => {
  serveSavedSearches([search]);
  apiServer.use(
    http.get('/jobs', ({ response }) => response(200).json({ next: null, results: [] })),
    http.put('/saved-searches/{search_id}', ({ response }) =>
      response.untyped(createErrorResponse(500, 'error')),
    ),
  );
  renderScreen(<SavedSearchScreen searchId={search.id} />);

  fireEvent(
    await screen.findByLabelText(i18n.t('discovery.searches.alerts')),
    'valueChange',
    false,
  );

  await screen.findByText(i18n.t('common.errors.error'));
  // Testing Library does not recognize Android's native switch by its role.
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});
