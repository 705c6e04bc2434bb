import type { contracts as arabic } from '@/i18n/ar/contracts';
import type { EnglishStrings } from '@/i18n/types';

export const contracts: EnglishStrings<typeof arabic> = {
  title: 'Contract',
  statuses: {
    awaiting_payment: 'Awaiting payment',
    active: 'Active',
    paused: 'Paused',
    disputed: 'In dispute',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  list: {
    filters: {
      ongoing: 'Ongoing',
      completed: 'Completed',
      cancelled: 'Cancelled',
    },
    empty: {
      ongoing: 'No ongoing contracts',
      completed: 'No completed contracts yet',
      cancelled: 'No cancelled contracts',
    },
    start: {
      employer: {
        message:
          'A contract starts when you hire a freelancer and make the first payment into escrow.',
        action: 'View my jobs',
      },
      freelancer: {
        message: 'A contract starts when an employer accepts your proposal and funds the escrow.',
        action: 'Browse jobs',
      },
    },
    startedOn: 'Started {{date}}',
    endedOn: 'Ended {{date}}',
  },
  totals: {
    chart: 'How the contract amount is divided',
    paid: 'Paid',
    in_escrow: 'In escrow',
    remaining: 'Remaining',
    refunded: 'Refunded',
    hourlyRate: 'Hourly rate',
    hourlyTerms: '{{rate}} an hour · up to {{hours}} a week',
    weeklyLimit: 'Weekly limit',
    hours_one: '1 hour',
    hours_other: '{{count}} hours',
  },
  nextSteps: {
    answer_amendment: 'Answer the request about “{{title}}”',
    review_submission: 'Review “{{title}}”',
    revise_work: 'Make the changes to “{{title}}”',
    submit_work: 'Submit “{{title}}”',
    await_ruling: 'Awaiting the ruling on “{{title}}”',
    await_review: 'Awaiting the review of “{{title}}”',
    await_delivery: 'Awaiting delivery of “{{title}}”',
    fund_milestone: 'Fund “{{title}}” so work can start',
    review_week: 'Review the week’s hours',
    answer_query: 'Answer the query about your hours',
    top_up_escrow: 'Top up escrow to cover this week',
    await_week_ruling: 'Awaiting the ruling on the hours',
    await_query_answer: 'Awaiting the answer to your query',
    await_week_review: 'Awaiting the review of your hours',
    await_last_payout: 'Completes once the last hours are paid',
    await_top_up: 'Awaiting an escrow top-up',
    await_funding: 'Awaiting funding of “{{title}}”',
  },
  notices: {
    completed: 'The contract was completed on {{date}}.',
    cancelled: 'The contract was cancelled on {{date}}.',
    awaitPayment:
      'The contract starts once its first payment succeeds. Finish hiring from the proposal.',
    awaitFunding:
      'Wait until “{{title}}” is funded before you start. Escrow protects funded milestones only.',
  },
  actions: {
    approve: 'Approve and pay',
    request_changes: 'Request changes',
    submit: 'Submit work',
    fund: 'Fund milestone',
    fundNext: 'Fund next milestone',
    move_due_date: 'Propose a new date',
    request_cancellation: 'Ask to cancel milestone',
    dispute: 'Open a dispute',
    refund: 'Cancel and refund milestone',
    drop: 'Remove milestone',
    add_milestone: 'Propose a new milestone',
    end: 'End contract',
    rehire: 'Invite to another job',
    viewProposal: 'Open proposal',
    viewJob: 'View job',
    goBack: 'Go back',
  },
  timeline: {
    title: 'Milestones',
    options: 'Options for {{title}}',
    due: 'Due {{date}}',
    unfunded: 'Not funded yet',
    funded: 'Funded in escrow',
    overdue: 'Overdue',
    changesRequested: 'Changes requested',
    inReview: {
      employer: 'Awaiting your review',
      freelancer: 'In review',
    },
    autoRelease: {
      employer: 'Paid automatically {{when}} unless you reply',
      freelancer: 'Paid to you automatically {{when}} if there is no reply',
    },
    today: 'today',
    inDays_one: 'in 1 day',
    inDays_other: 'in {{count}} days',
    paid: 'Paid on {{date}}',
    autoPaid: 'Paid automatically on {{date}}',
    net: 'You earned {{amount}}',
    refunded: 'Cancelled and refunded on {{date}}',
    dropped: 'Removed before funding',
    disputed: 'In dispute',
    frozen: 'The amount stays in escrow until the ruling',
    ruling:
      'Ruled on {{date}}: {{released}} to the freelancer ({{percent}}) and {{refunded}} to the employer',
  },
  submissions: {
    history: 'Submissions',
    heading: 'Submission {{number}} · {{time}}',
    requestedChanges: 'Requested changes',
  },
  confirm: {
    approve: {
      title: 'Approve and pay',
      message:
        '{{amount}} moves from escrow to {{freelancer}}. You cannot undo this or ask for changes to this milestone afterwards.',
      action: 'Pay {{amount}}',
      success: 'Work approved and paid',
    },
    refund: {
      title: 'Cancel and refund',
      message:
        '{{amount}} returns from escrow to the employer, and you earn nothing for this milestone. This cannot be undone.',
      action: 'Refund {{amount}}',
      success: 'Milestone cancelled; the refund has started',
    },
    drop: {
      title: 'Remove this milestone',
      message:
        'It is not funded, so no money moves. The contract ends if no other milestone is open.',
      action: 'Remove it',
      success: 'Milestone removed',
    },
  },
  end: {
    title: 'End the contract now?',
    message:
      'Unfunded milestones are removed and the contract closes for good. The freelancer keeps what was paid.',
    droppedAmount: 'To be removed',
    success: 'The contract has ended',
  },
  amendments: {
    kinds: {
      add_milestone: 'New milestone',
      move_due_date: 'New due date',
      cancel_milestone: 'Cancellation request',
    },
    descriptions: {
      add_milestone: 'It is added to the contract, due on {{date}}.',
      move_due_date: 'The due date moves from {{currentDate}} to {{date}}.',
      cancel_milestone: 'The milestone is cancelled and its amount returns to the employer.',
    },
    awaitingYou: 'Awaiting your answer',
    awaitingOther: 'Awaiting an answer',
    accept: 'Accept',
    confirmAccept: 'Accept the change',
    decline: 'Decline',
    retract: 'Retract request',
    success: {
      accept: 'Contract updated',
      decline: 'Request declined',
      retract: 'Request retracted',
    },
  },
  submit: {
    screen: {
      title: 'Submit work',
      action: 'Send for review',
      success: 'Your work was sent for review',
    },
    note: 'Submission note',
    notePlaceholder: 'What did you finish, and how can the employer review it?',
    links: 'Links',
    linksHint: 'Put each link on its own line.',
    tooManyLinks: 'Add at most {{limit}} links.',
    files: 'Files',
    notice:
      'You receive {{amount}} after commission on approval, or automatically {{when}} if there is no reply.',
  },
  requestChanges: {
    screen: {
      title: 'Request changes',
      action: 'Send change request',
      success: 'Change request sent',
    },
    reason: 'What needs to change?',
    placeholder: 'List the changes one by one so they are done right the first time.',
    notice:
      'The amount stays in escrow, and automatic payment stops until the work is submitted again.',
  },
  requestCancellation: {
    screen: {
      title: 'Ask to cancel',
      action: 'Send cancellation request',
      success: 'Cancellation request sent',
    },
    reason: 'Reason for cancelling',
    placeholder: 'Tell the freelancer why.',
    notice:
      'If the freelancer agrees, you get the milestone amount back, without the payment fee. This request does not stop the automatic payment of submitted work.',
  },
  proposeDueDate: {
    screen: {
      title: 'Propose a new date',
      action: 'Send request',
      success: 'Your request was sent',
    },
    date: 'New due date',
    currentDate: 'Currently due on {{date}}.',
    reason: 'Reason',
    notice: 'The current date holds until the other side accepts.',
  },
  proposeMilestone: {
    screen: {
      title: 'Propose a milestone',
      action: 'Send request',
      success: 'Your request was sent',
    },
    title: 'Milestone title',
    titlePlaceholder: 'For example: Business card design',
    amount: 'Amount',
    commission: 'The freelancer pays a {{rate}} commission on release.',
    date: 'Due date',
    notice:
      'The milestone is added when the other side accepts, and work starts once it is funded.',
  },
  errors: {
    empty_submission: 'Add a note, a link or a file before you send.',
    amendment_date_in_past: 'That date has passed. A date from today onward is needed.',
    amendment_date_unchanged: 'That is the current due date. Choose another.',
    contract_milestone_limit: 'The contract has reached its limit of {{limit}} milestones.',
  },
};
