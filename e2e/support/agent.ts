import type { Schemas } from '@/api/types';
import { signInUser, unwrapReply, type TestUser } from '@/e2e/support/users';

export function signInAgent() {
  return signInUser('agent@mithaq.test');
}

export function signInSecondAgent() {
  return signInUser('agent2@mithaq.test');
}

export async function findCase(agent: TestUser, queue: Schemas['Case']['queue'], user: TestUser) {
  const params = { query: { queue, page_size: 100 } };
  const { results } = await unwrapReply(agent.api.GET('/agent/cases', { params }));
  const agentCase = results.find(({ requester }) => requester.id === user.id);
  if (!agentCase) throw new Error(`Queue ${queue} has no case of user ${user.id}.`);
  return agentCase;
}

/** Claims the user's open case, and returns the request options that address it. */
export async function claimCase(agent: TestUser, queue: Schemas['Case']['queue'], user: TestUser) {
  const options = { params: { path: { case_id: (await findCase(agent, queue, user)).id } } };
  await unwrapReply(agent.api.POST('/agent/cases/{case_id}/claim', options));
  return options;
}
