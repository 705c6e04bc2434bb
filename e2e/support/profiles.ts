import { registerUser, unwrapReply } from '@/e2e/support/users';

export const HEADLINE = 'خطاطة ومصممة دعوات';

/** A freelancer whom the directory lists. */
export async function createListedFreelancer(name: string) {
  const freelancer = await registerUser('freelancer', name);
  await unwrapReply(freelancer.api.PUT('/me/profile', { body: { headline: HEADLINE } }));
  return freelancer;
}
