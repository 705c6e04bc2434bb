import { createContract } from '@/dev/testing/contracts';
import type { Dispute, Settlement } from '@/repositories/dispute-repository';

/** The settlement of 300.00 at a commission of 10%. */
export function createSettlement(percent: number): Settlement {
  return {
    outcome: percent === 0 ? 'refund' : percent === 100 ? 'release' : 'split',
    percent_to_freelancer: percent,
    released_amount: (3 * percent).toFixed(2),
    commission: (0.3 * percent).toFixed(2),
    net_amount: (2.7 * percent).toFixed(2),
    refunded_amount: (300 - 3 * percent).toFixed(2),
  };
}

export function createDispute(overrides: Partial<Dispute> = {}): Dispute {
  const { id, title, employer, freelancer } = createContract();
  return {
    id: 'dispute-1',
    contract_id: id,
    job_title: title,
    employer,
    freelancer,
    respondent_id: freelancer.id,
    milestone_id: 'milestone-1',
    milestone_title: 'الشعار ودليل الألوان',
    week_start: null,
    amount: '300.00',
    currency: 'SAR',
    reason: 'quality',
    is_escalated: false,
    status: 'open',
    created_at: '2027-01-10T09:00:00Z',
    reply_due_at: '2027-01-15T09:00:00Z',
    replied_at: null,
    resolved_at: null,
    ruling: '',
    settlement: null,
    messages: [
      {
        id: 'message-1',
        author_role: 'employer',
        text: 'دليل الألوان ناقص.',
        files: [],
        created_at: '2027-01-10T09:00:00Z',
      },
    ],
    allowed_actions: ['reply'],
    ...overrides,
  };
}
