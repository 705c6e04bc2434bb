import type { PayoutMethod } from '@/repositories/payout-method-repository';
import type { WalletBalance, WalletEntry } from '@/repositories/wallet-repository';
import type { Withdrawal } from '@/repositories/withdrawal-repository';

export function createBalance(overrides: Partial<WalletBalance> = {}): WalletBalance {
  return {
    currency: 'SAR',
    available: '270.00',
    pending: '0.00',
    withdrawn: '0.00',
    next_clearing_at: null,
    ...overrides,
  };
}

export function createWalletEntry(overrides: Partial<WalletEntry> = {}): WalletEntry {
  return {
    id: 'entry-1',
    type: 'escrow_release',
    amount: '300.00',
    currency: 'SAR',
    balance_after: '300.00',
    created_at: '2027-01-10T09:00:00Z',
    available_at: '2027-01-13T09:00:00Z',
    is_pending: true,
    ref_id: 'milestone-1',
    contract_id: 'contract-1',
    subject: { job_title: 'هوية مقهى', milestone_title: 'الشعار', week_start: null },
    withdrawal: null,
    ...overrides,
  };
}

export function createPayoutMethod(overrides: Partial<PayoutMethod> = {}): PayoutMethod {
  return {
    id: 'method-1',
    kind: 'iban',
    provider: null,
    last_digits: '7519',
    holder_name: 'سلمى عادل',
    status: 'verified',
    rejection_reason: '',
    ...overrides,
  };
}

export function createWithdrawal(overrides: Partial<Withdrawal> = {}): Withdrawal {
  return {
    id: 'withdrawal-1',
    amount: '100.00',
    currency: 'SAR',
    status: 'requested',
    payout_method: createPayoutMethod(),
    failure_reason: null,
    reference: '',
    created_at: '2027-01-14T09:00:00Z',
    processing_at: null,
    settled_at: null,
    ...overrides,
  };
}
