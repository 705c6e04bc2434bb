import type { home as arabic } from '@/i18n/ar/home';
import type { EnglishStrings } from '@/i18n/types';

export const home: EnglishStrings<typeof arabic> = {
  greeting: { morning: 'Good morning', evening: 'Hello' },
  walletBalance: 'Wallet balance',
  postJob: 'Post a job',
  escrow: {
    title: 'Held for you in escrow',
    note: 'It reaches the freelancer only when you approve the work or the review period ends.',
    emptyNote: 'When you hire, the money waits here until you receive your work.',
  },
  figures: {
    activeContracts: 'Active contracts',
    sentProposals: 'Open proposals',
    openJobs: 'Open jobs',
    pendingApprovals: 'To approve',
  },
  rejectedPayoutMethod: 'Replace your rejected payout method',
  waiting: {
    title: 'Waiting for you',
    showAll: 'Show all ({{total}})',
    empty: 'Nothing is waiting for you',
    emptyNote: 'We will tell you when something needs your answer.',
    proposalCount_one: '1 proposal',
    proposalCount_other: '{{count}} proposals',
    kinds: {
      answer_dispute: 'A dispute awaits your reply',
      review_submission: 'Review the delivered work',
      review_week: 'Review the week’s hours',
      answer_query: 'A question about your hours',
      top_up_escrow: 'Top up escrow for this week',
      answer_amendment: 'A contract change to answer',
      revise_work: 'Changes requested',
      submit_work: 'A funded milestone to deliver',
      fund_milestone: 'Fund the next milestone',
      read_ticket_answer: 'Support answered your ticket',
      answer_invitation: 'An invitation to propose',
      compare_proposals: 'Choose a proposal',
      rate_contract: 'Rate your experience',
      complete_profile: 'Complete your profile so employers find you',
      verify_identity: 'Verify your identity to withdraw',
    },
  },
  earnings: {
    title: '6-month earnings',
    monthTitle: 'Earned in {{month}}',
    bar: '{{month}}: {{amount}}',
  },
  start: {
    employer: {
      title: 'Start your first job',
      message: 'Posting is free. You pay only when you choose who does it.',
      action: 'Post a job',
      first: { title: 'Describe what you need', detail: 'Set a budget and skills in two minutes.' },
      second: { title: 'Compare proposals', detail: 'See prices and ratings, and ask questions.' },
      third: { title: 'Pay safely', detail: 'The money stays in escrow until you approve.' },
    },
    freelancer: {
      title: 'Win your first job',
      message: 'Proposals are free, and your pay is secured before you start.',
      action: 'Browse jobs',
      first: { title: 'Find a job that fits', detail: 'Search by your skills or browse by field.' },
      second: { title: 'Send a proposal', detail: 'Set your price and see your net in advance.' },
      third: { title: 'Deliver and get paid', detail: 'Withdraw to your bank or e-wallet.' },
    },
    stepsTitle: 'How Mithaq works',
  },
};
