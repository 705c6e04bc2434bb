import type { ComponentType } from 'react';

import { ReportReview } from '@/components/moderation/report-review';
import { TicketReview } from '@/components/tickets/ticket-review';
import { DisputeReview } from '@/components/disputes/dispute-review';
import type { IconName } from '@/components/ui/icon';
import { VerificationReview } from '@/components/verification/verification-review';
import { PayoutMethodReview } from '@/components/wallet/payout-method-review';
import type { AgentCase, CaseQueue } from '@/repositories/agent-repository';

type Queue = {
  icon: IconName;
  /** The private data and the decision form. It renders only for the agent who holds the case. */
  Review: ComponentType<{ agentCase: AgentCase }>;
};

export const QUEUES: Record<CaseQueue, Queue> = {
  verification: { icon: 'id-card-outline', Review: VerificationReview },
  payout_method: { icon: 'business-outline', Review: PayoutMethodReview },
  dispute: { icon: 'shield-half-outline', Review: DisputeReview },
  ticket: { icon: 'headset-outline', Review: TicketReview },
  report: { icon: 'flag-outline', Review: ReportReview },
};
