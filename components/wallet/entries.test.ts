import { moveCommissionsAfterEarnings } from '@/components/wallet/entries';
import { createWalletEntry } from '@/dev/testing/wallet';

const earning = createWalletEntry({ id: 'earning' });
const commission = createWalletEntry({ id: 'commission', type: 'commission' });
const refund = createWalletEntry({ id: 'refund', type: 'refund', ref_id: 'refund-1' });

it('lists an earning before its commission', () => {
  const entries = moveCommissionsAfterEarnings([refund, commission, earning]);

  expect(entries).toEqual([refund, earning, commission]);
});

it('keeps a commission whose earning is on the next page', () => {
  expect(moveCommissionsAfterEarnings([refund, commission])).toEqual([refund, commission]);
});
