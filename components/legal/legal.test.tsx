import { screen } from '@testing-library/react-native';

import { LegalOverviewScreen } from '@/components/legal/legal-overview-screen';
import { LegalPageScreen } from '@/components/legal/legal-page-screen';
import { TermsUpdateSheet } from '@/components/legal/terms-update-sheet';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

function serveOutdatedAcceptance() {
  const acceptances = [{ version: '2026-06', accepted_at: '2026-06-20T09:00:00Z' }];
  const status = { current_version: '2027-01', is_accepted: false, acceptances };
  apiServer.use(
    http.get('/legal/acceptance', ({ response }) => response(200).json(status)),
    http.post('/legal/acceptance', async ({ request, response }) => {
      const { version } = await request.json();
      acceptances.unshift({ version, accepted_at: '2027-01-10T09:00:00Z' });
      status.is_accepted = true;
      return response(200).json(status);
    }),
  );
}

it("shows a guest a page in the app's language", async () => {
  apiServer.use(
    http.get('/legal/pages/{slug}', ({ params, query, response }) => {
      const sections = [
        { heading: 'من نحن', paragraphs: [`${params.slug} ${query.get('locale')}`] },
      ];
      return response(200).json({ title: 'الشروط', summary: '', version: '2027-01', sections });
    }),
  );

  renderScreen(<LegalPageScreen slug="terms" />, { user: null });

  expect(await screen.findByText(/terms ar/)).toBeOnTheScreen();
});

it('offers a retry when a page fails to load', async () => {
  apiServer.use(http.get('/legal/pages/{slug}', () => createErrorResponse(500, 'error')));

  renderScreen(<LegalPageScreen slug="terms" />, { user: null });

  expect(await screen.findByText(i18n.t('common.actions.retry'))).toBeOnTheScreen();
});

it('opens the new terms from the update sheet', async () => {
  serveOutdatedAcceptance();
  renderScreen(<TermsUpdateSheet />);

  await pressButton(i18n.t('legal.update.read'));

  expect(getCurrentHref()).toBe('/legal');
});

it('confirms an acceptance from the update sheet', async () => {
  serveOutdatedAcceptance();
  renderScreen(<TermsUpdateSheet />);

  await pressButton(i18n.t('legal.update.accept'));

  expect(await screen.findByText(i18n.t('legal.update.accepted'))).toBeOnTheScreen();
});

it('stays open with the reason when the accepted version was replaced', async () => {
  serveOutdatedAcceptance();
  apiServer.use(
    http.post('/legal/acceptance', () => createErrorResponse(409, 'terms_version_outdated')),
  );
  renderScreen(<TermsUpdateSheet />);

  await pressButton(i18n.t('legal.update.accept'));

  expect(await screen.findByText(i18n.t('legal.errors.terms_version_outdated'))).toBeOnTheScreen();
});

it('lists a postponed version once the user accepts it', async () => {
  serveOutdatedAcceptance();
  renderScreen(<LegalOverviewScreen />);

  await pressButton(i18n.t('legal.update.accept'));

  expect(await screen.findByText(/2027-01/)).toBeOnTheScreen();
});
