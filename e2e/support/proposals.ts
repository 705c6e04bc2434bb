import type { Schemas } from '@/api/types';
import { getFutureDate } from '@/e2e/support/dev-server';
import { unwrapReply, type TestUser } from '@/e2e/support/users';

export const COVER_LETTER =
  'صمّمت هويات لأربعة مقاهٍ في الرياض وجدة، وسأقدّم لك ثلاثة مقترحات للشعار خلال أسبوع.';
export const MILESTONE_TITLES = [
  'الشعار ودليل الألوان',
  'الأكواب والقائمة',
  'لوحات المحل',
] as const;

const DAYS_PER_MILESTONE = 10;

function sendProposal(freelancer: TestUser, jobId: string, body: Schemas['ProposalTermsRequest']) {
  const params = { path: { job_id: jobId } };
  return unwrapReply(freelancer.api.POST('/jobs/{job_id}/proposals', { params, body }));
}

/** One milestone per amount, ten days apart. */
export async function createProposal(
  freelancer: TestUser,
  jobId: string,
  amounts = ['300', '300'],
) {
  const milestones = await Promise.all(
    amounts.map(async (amount, index) => ({
      title: MILESTONE_TITLES[index] ?? `المرحلة ${index + 1}`,
      amount,
      due_date: await getFutureDate((index + 1) * DAYS_PER_MILESTONE),
    })),
  );
  return sendProposal(freelancer, jobId, { cover_letter: COVER_LETTER, milestones });
}

export function createHourlyProposal(
  freelancer: TestUser,
  jobId: string,
  terms = { hourly_rate: '100', weekly_limit_hours: 10 },
) {
  return sendProposal(freelancer, jobId, { cover_letter: COVER_LETTER, ...terms });
}
