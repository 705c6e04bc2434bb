import { screen, waitFor } from '@testing-library/react-native';

import { SanctionScreen } from '@/components/moderation/sanction-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createSanction } from '@/dev/testing/moderation';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Sanction } from '@/repositories/moderation-repository';

async function renderSanction(overrides: Partial<Sanction> = {}) {
  const sanction = createSanction(overrides);
  apiServer.use(
    http.get('/sanctions/{sanction_id}', ({ response }) => response(200).json(sanction)),
  );
  renderScreen(<SanctionScreen sanctionId={sanction.id} />);
  await screen.findByText(sanction.reason);
}

it('opens a ticket with a subject to appeal', async () => {
  await renderSanction();

  await pressButton(i18n.t('moderation.sanctions.appeal'));

  await waitFor(() => expect(getCurrentHref()).toMatch(/^\/tickets\/new\?.*subject=./));
});

it('passes the appealed item to the ticket form', async () => {
  await renderSanction({ item_id: 'item-7' });

  await pressButton(i18n.t('moderation.sanctions.appeal'));

  await waitFor(() => expect(getCurrentHref()).toContain('appealedItemId=item-7'));
});

it('opens the existing appeal instead of a second ticket', async () => {
  await renderSanction({ appeal_ticket_id: 'ticket-7' });

  await pressButton(i18n.t('moderation.sanctions.viewAppeal'));

  await waitFor(() => expect(getCurrentHref()).toBe('/tickets/ticket-7'));
});

it('tells a suspended user that their money is safe', async () => {
  await renderSanction({
    includes_suspension: true,
    reversals: ['lift_suspension', 'restore_content'],
  });

  expect(screen.getByText(i18n.t('moderation.sanctions.moneyIsSafe'))).toBeOnTheScreen();
});

it('offers no appeal of a reversed decision', async () => {
  await renderSanction({ content_restored_at: '2027-01-11T09:00:00Z', reversals: [] });

  expect(screen.queryByText(i18n.t('moderation.sanctions.appeal'))).toBeNull();
});
