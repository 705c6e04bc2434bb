import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { unwrapReply, type TestUser } from '@/e2e/support/users';

export async function createCompletedContract() {
  const contract = await createActiveContract(['600']);
  await submitMilestone(contract.freelancer, contract.milestoneId);
  await approveMilestone(contract.employer, contract.milestoneId);
  return contract;
}

export function submitReview(author: TestUser, contractId: string, comment: string) {
  const options = { params: { path: { contract_id: contractId } }, body: { stars: 5, comment } };
  return unwrapReply(author.api.POST('/contracts/{contract_id}/reviews', options));
}
