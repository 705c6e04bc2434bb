import type { Schemas } from '@/api/types';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import type { Amendment, Contract, Milestone } from '@/repositories/contract-repository';

function createParty(id: string, name: string): Schemas['UserSummary'] {
  return { id, name, country: 'SA', avatar_url: '', is_verified: false };
}

export function createMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: 'milestone-1',
    seq: 1,
    title: 'الشعار ودليل الألوان',
    amount: '300.00',
    earnings: { net: '270.00', commission: '30.00' },
    due_date: '2027-01-20',
    status: 'funded',
    is_overdue: false,
    is_frozen: false,
    funded_at: '2027-01-10T09:00:00Z',
    submitted_at: null,
    approved_at: null,
    auto_release_at: null,
    settled_at: null,
    is_auto_released: false,
    released_amount: '0.00',
    refunded_amount: '0.00',
    dispute_id: null,
    split_percent_to_freelancer: null,
    submissions: [],
    allowed_actions: [],
    ...overrides,
  };
}

export function createAmendment(overrides: Partial<Amendment> = {}): Amendment {
  return {
    id: 'amendment-1',
    kind: 'move_due_date',
    milestone_id: 'milestone-1',
    title: 'الشعار ودليل الألوان',
    amount: '300.00',
    due_date: '2027-01-27',
    reason: '',
    created_at: '2027-01-12T09:00:00Z',
    allowed_actions: ['accept', 'decline'],
    ...overrides,
  };
}

export function createContract(overrides: Partial<Contract> = {}): Contract {
  return {
    id: 'contract-1',
    job_id: 'job-1',
    proposal_id: 'proposal-1',
    title: 'تصميم هوية بصرية لمقهى مختص',
    type: 'fixed',
    status: 'active',
    role: 'freelancer',
    employer: createParty('user-2', 'مقهى نجد'),
    freelancer: createParty('user-1', 'سلمى عادل'),
    currency: 'SAR',
    commission_rate: '0.1000',
    hourly_rate: null,
    weekly_limit_hours: null,
    totals: { paid: '0.00', in_escrow: '300.00', remaining: '0.00', refunded: '0.00' },
    next_step: null,
    started_at: '2027-01-10T09:00:00Z',
    ended_at: null,
    milestones: [createMilestone()],
    amendments: [],
    auto_release_days: 14,
    allowed_actions: [],
    ...overrides,
  };
}

/** Serves what the contract screen reads. */
export function serveContract(overrides: Partial<Contract> = {}): Contract {
  const contract = createContract(overrides);
  apiServer.use(
    http.get('/contracts/{contract_id}', ({ response }) => response(200).json(contract)),
    http.get('/contracts/{id}/payments', () => createPageResponse([])),
  );
  return contract;
}
