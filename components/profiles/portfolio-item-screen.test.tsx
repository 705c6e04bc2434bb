import { screen } from '@testing-library/react-native';

import { PortfolioItemScreen } from '@/components/profiles/portfolio-item-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createPortfolioItem, serveFreelancer } from '@/dev/testing/profiles';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

function renderOwnItem(itemId: string) {
  const portfolio = ['first', 'second'].map((id) => createPortfolioItem({ id }));
  serveFreelancer({ portfolio, allowed_actions: ['edit'] });
  renderScreen(<PortfolioItemScreen userId="freelancer-1" itemId={itemId} />);
}

it('moves an item to the front', async () => {
  const onMove = jest.fn();
  apiServer.use(
    http.post('/portfolio-items/{item_id}/move-to-front', ({ params, response }) => {
      onMove(params.item_id);
      return response(204).empty();
    }),
  );
  renderOwnItem('second');

  await pressButton(i18n.t('profiles.portfolio.moveToFront'));

  await screen.findByText(i18n.t('profiles.portfolio.movedToFront'));
  expect(onMove).toHaveBeenCalledWith('second');
});

it('offers no move for the first item', async () => {
  renderOwnItem('first');

  await screen.findByText(i18n.t('common.actions.edit'));
  expect(screen.queryByText(i18n.t('profiles.portfolio.moveToFront'))).toBeNull();
});

it('explains a link to a deleted portfolio item', async () => {
  serveFreelancer();

  renderScreen(<PortfolioItemScreen userId="freelancer-1" itemId="deleted-item" />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});
