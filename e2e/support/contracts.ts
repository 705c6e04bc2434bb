import { createFundedContract } from '@/e2e/support/payments';
import {
  createIdempotencyHeader,
  registerUser,
  unwrapReply,
  type TestUser,
} from '@/e2e/support/users';

/** A contract between two new users. `milestoneId` is its first milestone, which is funded. */
export async function createActiveContract(amounts?: string[]) {
  const [employer, freelancer] = await Promise.all([
    registerUser('employer'),
    registerUser('freelancer'),
  ]);
  const {
    id: contractId,
    milestones: [milestone],
  } = await createFundedContract(employer, freelancer, amounts);
  if (!milestone) throw new Error(`Contract ${contractId} has no milestone.`);
  return {
    employer,
    freelancer,
    contractId,
    milestoneId: milestone.id,
    path: `/contracts/${contractId}`,
  };
}

export function submitMilestone(freelancer: TestUser, milestoneId: string) {
  const params = { path: { milestone_id: milestoneId } };
  const body = { note: 'أنهيت الشعار ودليل الألوان.' };
  return unwrapReply(freelancer.api.POST('/milestones/{milestone_id}/submit', { params, body }));
}

export function approveMilestone(employer: TestUser, milestoneId: string) {
  const params = { path: { milestone_id: milestoneId }, header: createIdempotencyHeader() };
  return unwrapReply(employer.api.POST('/milestones/{milestone_id}/approve', { params }));
}
