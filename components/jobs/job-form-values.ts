import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { createBudgetRules, formatBudgetInput } from '@/components/jobs/budget-fields';
import type { Currency } from '@/i18n/money';
import { createRequiredRule, createSkillsRule, createTextRule } from '@/i18n/validation';
import type { Job, JobInput } from '@/repositories/job-repository';
import { parseAmount } from '@/utils/typed-input';

export const TITLE_LENGTH = { min: 10, max: 100 };
export const DESCRIPTION_LENGTH = { min: 50, max: 5000 };
export const MAX_SKILL_COUNT = 10;
export const MAX_ATTACHMENT_COUNT = 5;

export type JobFormValues = {
  title: string;
  category_id: string;
  skills: string[];
  description: string;
  budget_type: Schemas['BudgetType'];
  budget_min: string;
  budget_max: string;
  currency: Currency;
  deadline: string;
  attachments: Schemas['Attachment'][];
  /** Set by the button that submits the form. */
  status: Schemas['JobInputStatus'];
};

function createJobSchema(isDraft: boolean) {
  const ruleOptions = { isOptional: isDraft };
  const createLengthRule = ({ min, max }: typeof TITLE_LENGTH) =>
    createTextRule({ ...ruleOptions, min: isDraft ? 0 : min, max });
  return object({
    title: createLengthRule(TITLE_LENGTH),
    description: createLengthRule(DESCRIPTION_LENGTH),
    category_id: createRequiredRule(ruleOptions),
    skills: createSkillsRule(MAX_SKILL_COUNT),
    ...createBudgetRules(ruleOptions),
  });
}

const SCHEMAS = { draft: createJobSchema(true), open: createJobSchema(false) };

export const JOB_SCHEMA = object().when('.status', ([status]) =>
  status === 'draft' ? SCHEMAS.draft : SCHEMAS.open,
);

export function createEmptyJobValues(currency: Currency): JobFormValues {
  return {
    title: '',
    category_id: '',
    skills: [],
    description: '',
    budget_type: 'fixed',
    budget_min: '',
    budget_max: '',
    currency,
    deadline: '',
    attachments: [],
    status: 'open',
  };
}

export function createJobValues(job: Job): JobFormValues {
  return {
    title: job.title,
    category_id: job.category_id ?? '',
    skills: job.skills,
    description: job.description,
    budget_type: job.budget_type,
    budget_min: formatBudgetInput(job.budget_min),
    budget_max: formatBudgetInput(job.budget_max),
    currency: job.currency,
    deadline: job.deadline ?? '',
    attachments: job.attachments,
    status: 'open',
  };
}

export function createJobInput({ attachments, ...values }: JobFormValues): JobInput {
  return {
    ...values,
    category_id: values.category_id || null,
    budget_min: parseAmount(values.budget_min),
    budget_max: parseAmount(values.budget_max),
    deadline: values.deadline || null,
    attachment_ids: attachments.map((attachment) => attachment.id),
  };
}
