import type { Checkout, Payment } from '@/repositories/payment-repository';

export function createCheckout(overrides: Partial<Checkout> = {}): Checkout {
  return {
    purpose: 'hire',
    milestone_title: 'الشعار ودليل الألوان',
    weekly_limit_hours: null,
    currency: 'SAR',
    amount: '300.00',
    gateway_fee: '7.50',
    total: '307.50',
    auto_release_days: 14,
    methods: ['mada', 'applepay', 'card'],
    payment_in_flight: null,
    ...overrides,
  };
}

export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    contract_id: 'contract-1',
    milestone_id: 'milestone-1',
    milestone_title: 'الشعار ودليل الألوان',
    purpose: 'hire',
    currency: 'SAR',
    amount: '300.00',
    gateway_fee: '7.50',
    total: '307.50',
    method: 'mada',
    card_last_four: '1010',
    status: 'succeeded',
    failure_reason: null,
    action_url: '',
    created_at: '2027-01-10T09:00:00Z',
    expires_at: '2027-01-10T09:30:00Z',
    refunds: [],
    ...overrides,
  };
}
