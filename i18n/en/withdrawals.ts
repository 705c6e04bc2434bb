import type { withdrawals as arabic } from '@/i18n/ar/withdrawals';
import type { EnglishStrings } from '@/i18n/types';

export const withdrawals: EnglishStrings<typeof arabic> = {
  amount: 'Amount',
  limits: 'Minimum {{minimum}} · Withdrawals left today: {{remaining}}',
  withdrawAll: 'Withdraw all',
  destination: 'Transfer to',
  manageMethods: 'Manage',
  confirmTitle: 'Confirm withdrawal',
  confirmBody:
    'The amount leaves your balance now and you cannot cancel. If the transfer fails, you get all of it back.',
  confirm: 'Confirm and withdraw',
  devicePrompt: 'Confirm the withdrawal of {{amount}}',
  requested: 'We received your withdrawal request',
  blockersTitle: 'Before you withdraw',
  blockers: {
    identity_unverified: {
      title: 'Verify your identity',
      body: 'A one-time step that makes sure your earnings reach you.',
    },
    identity_under_review: {
      title: 'Your ID is under review',
      body: 'We will notify you as soon as it is decided.',
    },
    no_payout_method: {
      title: 'Add a payout method',
      body: 'A bank account or e-wallet in your name that accepts this currency.',
    },
    payout_method_under_review: {
      title: 'Your payout method is under review',
      body: 'We will notify you once the holder’s name is checked.',
    },
    daily_limit: {
      title: 'You have reached the daily limit',
      body: 'You can withdraw again after midnight, Riyadh time.',
    },
    low_balance: {
      title: 'Not enough available yet',
      body: 'The smallest withdrawal is {{minimum}}.',
    },
  },
  progressTitle: 'Withdrawal',
  statuses: {
    requested: 'Requested',
    processing: 'In transit',
    paid: 'Transferred',
    failed: 'Failed',
  },
  steps: {
    title: 'Progress',
    requested: 'Request received',
    processing: 'Transfer started',
    paid: 'Transfer completed',
  },
  processingNotice: 'We will notify you as soon as the transfer completes.',
  returned: 'The full amount is back in your available balance',
  failureReasons: {
    account_unavailable: 'The account is closed or does not accept transfers.',
    name_mismatch: "The holder's name does not match the bank's records.",
    limit_exceeded: 'The amount is more than the account accepts.',
    transfer_refused: 'The receiving bank refused the transfer.',
  },
  reference: 'Reference',
  backToWallet: 'Back to wallet',
};
