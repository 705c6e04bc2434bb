import { fireEvent, screen } from '@testing-library/react-native';

import { ContractPayments } from '@/components/payments/contract-payments';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { createPayment } from '@/dev/testing/payments';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Payment } from '@/repositories/payment-repository';

const { t } = i18n;

function renderPayments(firstPage: Payment[], secondPage?: Payment[]) {
  apiServer.use(
    http.get('/contracts/{id}/payments', ({ query }) =>
      query.has('cursor')
        ? createPageResponse(secondPage ?? [])
        : createPageResponse(firstPage, secondPage && 'http://api.test/?cursor=2'),
    ),
  );
  renderScreen(<ContractPayments contractId="contract-1" />);
}

it('shows a payment with its status and last four digits', async () => {
  renderPayments([createPayment({ status: 'failed' })]);

  expect(await screen.findByText(t('payments.history.statuses.failed'))).toBeOnTheScreen();
  expect(screen.getByText(/1010/)).toBeOnTheScreen();
});

it.each(['pending', 'sent_to_card', 'sent_to_wallet'] as const)(
  'shows a refund in status %s',
  async (status) => {
    const refund = { id: 'refund-1', total: '150.00', status, created_at: '2027-01-12T09:00:00Z' };

    renderPayments([createPayment({ refunds: [refund] })]);

    expect(
      await screen.findByText(t(`payments.history.refundStatuses.${status}`)),
    ).toBeOnTheScreen();
  },
);

it('loads older payments on request', async () => {
  renderPayments(
    [createPayment()],
    [createPayment({ id: 'payment-2', milestone_title: 'اللوحات' })],
  );

  fireEvent.press(await screen.findByRole('button', { name: t('common.actions.showMore') }));

  expect(await screen.findByText('اللوحات')).toBeOnTheScreen();
});
