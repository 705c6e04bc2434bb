import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import { getInput, selectOption } from '@/e2e/support/controls';
import { guestApi, unwrapReply, type TestUser } from '@/e2e/support/users';
import { i18n } from '@/i18n';

export const JOB_TITLE = 'تصميم هوية بصرية لمقهى مختص';
export const JOB_DESCRIPTION =
  'نفتتح فرعنا الأول في الرياض ونحتاج شعارًا ودليل ألوان وتصاميم للأكواب والقائمة.';

/** Publishes a fixed-price design job of 500 to 800 SAR. */
export async function postJob(employer: TestUser, overrides: Schemas['JobInputRequest'] = {}) {
  const categories = await unwrapReply(guestApi.GET('/categories'));
  const body: Schemas['JobInputRequest'] = {
    title: JOB_TITLE,
    category_id: categories.find(({ slug }) => slug === 'design')?.id,
    skills: ['تصميم شعارات', 'Illustrator'],
    description: JOB_DESCRIPTION,
    budget_type: 'fixed',
    budget_min: '500',
    budget_max: '800',
    currency: 'SAR',
    status: 'open',
    ...overrides,
  };
  return unwrapReply(employer.api.POST('/jobs', { body }));
}

export async function fillJobForm(page: Page, title: string) {
  await getInput(page, i18n.t('jobs.fields.title')).fill(title);
  await selectOption(page, i18n.t('jobs.fields.category'), 'التصميم الجرافيكي');
  await getInput(page, i18n.t('jobs.fields.skills')).fill('تصميم شعارات، Illustrator');
  await getInput(page, i18n.t('jobs.fields.description')).fill(JOB_DESCRIPTION);
  await getInput(page, i18n.t('jobs.fields.budgetMin')).fill('٥٠٠');
  await getInput(page, i18n.t('jobs.fields.budgetMax')).fill('800');
}
