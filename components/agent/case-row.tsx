import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { ListRow } from '@/components/ui/list-row';
import { Avatar } from '@/components/ui/person';
import { formatTimeAgo } from '@/i18n/dates';
import type { AgentCase } from '@/repositories/agent-repository';

const STATE_TONES = {
  open: 'warning',
  mine: 'primary',
  taken: 'neutral',
  closed: 'neutral',
} as const;

export function getCaseState(agentCase: AgentCase): keyof typeof STATE_TONES {
  if (agentCase.closed_at) return 'closed';
  if (agentCase.allowed_actions.includes('decide')) return 'mine';
  return agentCase.allowed_actions.includes('claim') ? 'open' : 'taken';
}

export function CaseRow({ agentCase, onPress }: { agentCase: AgentCase; onPress?: () => void }) {
  const { t } = useTranslation();
  const state = getCaseState(agentCase);
  // The longer a case waits, the more its age matters, so it never turns into a date.
  const age = formatTimeAgo(agentCase.created_at, Infinity);
  const respondent = agentCase.queue === 'dispute' ? agentCase.counterparty : null;
  return (
    <ListRow
      leading={<Avatar person={agentCase.requester} size="sm" />}
      title={agentCase.requester.name}
      subtitle={respondent ? `${t('agent.respondent', { name: respondent.name })} · ${age}` : age}
      trailing={<StatusPill label={t(`agent.states.${state}`)} tone={STATE_TONES[state]} />}
      onPress={onPress}
    />
  );
}
