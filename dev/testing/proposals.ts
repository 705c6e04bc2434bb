import type { Schemas } from '@/api/types';
import type { Proposal, ProposalJob } from '@/repositories/proposal-repository';

const PERSON = {
  country: 'SA',
  avatar_url: '',
  is_verified: true,
  rating_avg: 4.9,
  rating_count: 41,
};

export function createProposalJob(overrides: Partial<ProposalJob> = {}): ProposalJob {
  return {
    id: 'job-1',
    title: 'تصميم هوية بصرية لمقهى مختص',
    status: 'open',
    budget_type: 'fixed',
    budget_min: '500.00',
    budget_max: '800.00',
    currency: 'SAR',
    employer: { ...PERSON, id: 'employer-1', name: 'مقهى نجد' },
    ...overrides,
  };
}

/** 600 SAR as two milestones, as its author sees it. */
export function createProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    id: 'proposal-1',
    job: createProposalJob(),
    freelancer: { ...PERSON, id: 'user-1', name: 'سلمى عادل', headline: 'مصممة هويات بصرية' },
    status: 'submitted',
    decline_reason: null,
    version: 1,
    cover_letter: 'سأقدّم لك ثلاثة مقترحات للشعار.',
    currency: 'SAR',
    price: '600.00',
    amount: '600.00',
    hourly_rate: null,
    weekly_limit_hours: null,
    milestones: [
      { title: 'الشعار', amount: '300.00', due_date: '2099-01-20' },
      { title: 'الأكواب', amount: '300.00', due_date: '2099-01-30' },
    ],
    earnings: { gross: '600.00', commission: '60.00', net: '540.00', commission_rate: '0.1000' },
    is_shortlisted: false,
    is_invited: false,
    is_author: true,
    contract_id: null,
    allowed_actions: ['edit', 'withdraw'],
    created_at: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

export function createReceivedProposal(overrides: Partial<Proposal> = {}): Proposal {
  return createProposal({
    is_author: false,
    allowed_actions: ['hire', 'shortlist', 'decline'],
    ...overrides,
  });
}

export function createEligibility(
  overrides: Partial<Schemas['ProposalEligibility']> = {},
): Schemas['ProposalEligibility'] {
  return {
    job: createProposalJob(),
    refusal_code: null,
    refusal_params: {},
    proposal_id: null,
    ...overrides,
  };
}
