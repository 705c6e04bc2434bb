import { createErrorDetail, describeErrorDetail } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatMoneyRange } from '@/i18n/money';
import type { Proposal, ProposalJob } from '@/repositories/proposal-repository';

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function describeBudget(job: ProposalJob): string {
  const range = formatMoneyRange(job.budget_min, job.budget_max, job.currency);
  const key = job.budget_type === 'hourly' ? 'proposals.hourlyBudget' : 'proposals.budget';
  return i18n.t(key, { range });
}

export function getFinalDueDate(proposal: Proposal): string | undefined {
  return proposal.milestones.at(-1)?.due_date;
}

export function describeWeeklyLimit(proposal: Proposal): string {
  return i18n.t('proposals.terms.weeklyHours', { count: proposal.weekly_limit_hours ?? 0 });
}

export function describeSchedule(proposal: Proposal): string {
  const dueDate = getFinalDueDate(proposal);
  if (!dueDate) return describeWeeklyLimit(proposal);
  return joinDetails(
    i18n.t('proposals.terms.milestoneCount', { count: proposal.milestones.length }),
    i18n.t('proposals.terms.until', { date: formatDate(dueDate) }),
  );
}

/** Why the user cannot send a proposal, or null when they can. */
export function describeRefusal(eligibility: Schemas['ProposalEligibility']): string | null {
  const { refusal_code: code, refusal_params: params } = eligibility;
  return code && describeErrorDetail({ ...createErrorDetail(code), params });
}
