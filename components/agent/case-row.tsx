import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { ListRow } from '@/components/ui/list-row';
import { Avatar } from '@/components/ui/person';
import { i18n } from '@/i18n';
import { formatDate, formatTimeAgo } from '@/i18n/dates';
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

/** A report's requester is the reported user, and not the one who reported. */
function describeParties({ queue, counterparty }: AgentCase): string | null {
  if (queue === 'report') return i18n.t('agent.reportedUser');
  return counterparty && i18n.t('agent.respondent', { name: counterparty.name });
}

export function CaseRow({ agentCase, onPress }: { agentCase: AgentCase; onPress?: () => void }) {
  const { t } = useTranslation();
  const state = getCaseState(agentCase);
  // The longer a case waits, the more its age matters, so it never turns into a date.
  const age = formatTimeAgo(agentCase.created_at, Infinity);
  const replyDueAt = agentCase.reply_due_at;
  const replyDeadline = replyDueAt && t('agent.replyDue', { date: formatDate(replyDueAt) });
  const summary = [describeParties(agentCase), age].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={<Avatar person={agentCase.requester} size="sm" />}
      title={agentCase.requester.name}
      subtitle={[summary, replyDeadline].filter(Boolean).join('\n')}
      trailing={
        state === 'open' && replyDueAt ? (
          <StatusPill label={t('agent.replyPending')} tone="neutral" />
        ) : (
          <StatusPill label={t(`agent.states.${state}`)} tone={STATE_TONES[state]} />
        )
      }
      onPress={onPress}
    />
  );
}
