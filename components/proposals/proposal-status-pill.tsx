import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import type { Tone } from '@/constants/theme';
import type { Proposal } from '@/repositories/proposal-repository';

const TONES = {
  submitted: 'warning',
  shortlisted: 'primary',
  hired: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
  jobClosed: 'neutral',
} satisfies Record<string, Tone>;

function getDisplayStatus(proposal: Proposal): keyof typeof TONES {
  if (proposal.decline_reason === 'job_closed') return 'jobClosed';
  if (proposal.status !== 'submitted') return proposal.status;
  // The server declines the proposals of a closed job within a minute.
  if (proposal.job.status === 'closed') return 'jobClosed';
  return proposal.is_shortlisted ? 'shortlisted' : 'submitted';
}

export function ProposalStatusPill({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(proposal);
  return <StatusPill label={t(`proposals.status.${status}`)} tone={TONES[status]} />;
}
