import type { agent as arabic } from '@/i18n/ar/agent';
import type { EnglishStrings } from '@/i18n/types';

export const agent: EnglishStrings<typeof arabic> = {
  queues: {
    verification: 'Verification',
    payout_method: 'Payout methods',
    dispute: 'Disputes',
    ticket: 'Tickets',
    report: 'Reports',
  },
  emptyTitle: 'Nothing is waiting',
  emptyBody: 'New cases show here, oldest first.',
  states: { open: 'Waiting', mine: 'Yours', taken: 'Taken', closed: 'Closed' },
  claim: 'Take this case',
  unclaim: 'Return to the queue',
  claimNotice: 'Take the case to see its details. Every view and decision is logged in your name.',
  takenNotice: '{{name}} is handling this case.',
  closedNotice: 'This case is closed, and its details are no longer available.',
  decision: 'Decision',
  outcomes: { approved: 'Approve', rejected: 'Reject' },
  chooseOutcome: 'Choose a decision.',
  reason: 'Reason',
  reasonHint: 'The user reads this, so be clear.',
  submitDecision: 'Record decision',
  confirmTitle: 'Confirm decision',
  finalNotice: 'The decision is final and is logged in your name.',
  decided: 'Decision recorded',
  history: 'Case log',
  auditActions: {
    claimed: 'Took the case',
    unclaimed: 'Returned it to the queue',
    viewed: 'Viewed the details',
    decided: 'Decided',
    restored: 'Restored content',
    unsuspended: 'Lifted a suspension',
  },
  errors: {
    case_already_claimed: 'A colleague has already taken this case.',
    case_closed: 'This case is closed.',
    case_not_claimed: 'Take the case first.',
  },
};
