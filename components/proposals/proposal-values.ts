import { array, object } from 'yup';

import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import {
  createAmountRule,
  createIntegerRule,
  createRequiredRule,
  createTextRule,
} from '@/i18n/validation';
import type { Proposal, ProposalTerms } from '@/repositories/proposal-repository';
import { formatAmount } from '@/utils/amounts';
import { parseAmount, parseInteger } from '@/utils/typed-input';

export const MAX_MILESTONE_COUNT = 30;
export const MAX_COVER_LETTER_LENGTH = 3000;
const MAX_MILESTONE_TITLE_LENGTH = 100;
const MAX_WEEKLY_LIMIT_HOURS = 60;

export type MilestoneValues = Schemas['ProposalMilestone'];

export type ProposalValues = {
  milestones: MilestoneValues[];
  hourly_rate: string;
  weekly_limit_hours: string;
  cover_letter: string;
};

const coverLetterRule = createTextRule({ max: MAX_COVER_LETTER_LENGTH });
const hourlyRateRule = createAmountRule();
const weeklyLimitRule = createIntegerRule({ min: 1, max: MAX_WEEKLY_LIMIT_HOURS });

export const MILESTONE_SCHEMA = object({
  title: createTextRule({ max: MAX_MILESTONE_TITLE_LENGTH }),
  amount: createAmountRule(),
  due_date: createRequiredRule(),
});

export const PROPOSAL_SCHEMAS = {
  fixed: object({
    milestones: array().min(1, () => i18n.t('proposals.errors.proposal_milestones_required')),
    cover_letter: coverLetterRule,
  }),
  hourly: object({
    hourly_rate: hourlyRateRule,
    weekly_limit_hours: weeklyLimitRule,
    cover_letter: coverLetterRule,
  }),
};

export function createProposalValues(
  proposal: Proposal | undefined,
  defaultHourlyRate?: string | null,
): ProposalValues {
  const hourlyRate = proposal?.hourly_rate ?? defaultHourlyRate;
  return {
    milestones: proposal?.milestones ?? [],
    hourly_rate: hourlyRate ? formatAmount(hourlyRate) : '',
    weekly_limit_hours: String(proposal?.weekly_limit_hours ?? ''),
    cover_letter: proposal?.cover_letter ?? '',
  };
}

/** An empty or invalid field gives null, so that a half-typed form can still be previewed. */
export function parseHourlyTerms(hourlyRate: string, weeklyLimit: string) {
  return {
    hourly_rate: hourlyRateRule.isValidSync(hourlyRate) ? parseAmount(hourlyRate) : null,
    weekly_limit_hours: weeklyLimitRule.isValidSync(weeklyLimit) ? parseInteger(weeklyLimit) : null,
  };
}

export function createProposalTerms(values: ProposalValues): ProposalTerms {
  return { ...values, ...parseHourlyTerms(values.hourly_rate, values.weekly_limit_hours) };
}

/** Replaces the milestone at `index`, or appends past the end, and keeps due-date order. */
export function upsertMilestone(
  milestones: readonly MilestoneValues[],
  index: number,
  values: MilestoneValues,
): MilestoneValues[] {
  const nextMilestones = [...milestones];
  nextMilestones[index] = {
    title: values.title.trim(),
    amount: parseAmount(values.amount) ?? values.amount,
    due_date: values.due_date,
  };
  return nextMilestones.sort((first, second) => first.due_date.localeCompare(second.due_date));
}
