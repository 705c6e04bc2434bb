import type { AgentCase } from '@/repositories/agent-repository';

/** A case that the signed-in agent holds. */
export function createAgentCase(overrides: Partial<AgentCase> = {}): AgentCase {
  return {
    id: 'case-1',
    queue: 'ticket',
    subject_id: 'subject-1',
    requester: { id: 'user-2', name: 'يوسف', country: 'EG', avatar_url: '', is_verified: false },
    counterparty: null,
    agent_name: 'ماجد',
    created_at: '2027-01-10T09:00:00Z',
    closed_at: null,
    outcome: '',
    reply_due_at: null,
    allowed_actions: ['decide', 'unclaim'],
    ...overrides,
  };
}
