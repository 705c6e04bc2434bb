import type { timesheets as arabic } from '@/i18n/ar/timesheets';
import type { EnglishStrings } from '@/i18n/types';

export const timesheets: EnglishStrings<typeof arabic> = {
  tabs: {
    overview: 'Overview',
    timesheet: 'Timesheet',
  },
  timer: {
    untitled: 'Current session',
    running: 'Timer running',
    start: 'Start timer',
    stop: 'Stop timer',
    stopped: 'The timer stopped and your time is saved',
    stoppedEarly: 'The timer stopped. Less than a minute is not logged.',
    note: 'What are you working on?',
    elsewhere: 'Your timer is running on “{{title}}”. Stop it to start here.',
    open: 'Timer running on {{title}}. Open the contract',
  },
  progress: {
    title: 'This week’s hours',
    logged: '{{logged}} of {{cap}}',
    remaining: '{{time}} left',
  },
  duration: {
    hours_one: '1 hour',
    hours_other: '{{count}} hours',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
    both: '{{hours}} {{minutes}}',
  },
  thisWeek: 'This week',
  entries: {
    title: 'Logged time',
    add: 'Add time manually',
    manual: 'Added manually',
    untitled: 'Time without a note',
    empty: 'No time logged this week',
    emptyNote: {
      freelancer: 'What you log by timer or by hand appears here.',
      employer: 'The freelancer’s time appears here as it is logged.',
    },
  },
  notices: {
    payout: 'Approved hours are paid on Monday {{date}}.',
    pausedByYou: 'You paused the contract. No new time can be logged until you resume it.',
    pausedByOther:
      'The other party paused the contract. No new time can be logged until they resume it.',
    ending: 'Work has ended. The contract completes once the logged hours are paid.',
    coversNothing: 'Escrow covers no time this week.',
    coversPart: 'Escrow covers only {{time}} this week.',
    topUp: 'Add {{amount}} to cover the weekly limit.',
    awaitTopUp: 'The rest opens up once the employer tops it up.',
    capReached: 'This week’s hours are used up. A new week starts on Sunday.',
  },
  topUp: 'Top up escrow',
  weeks: {
    unpaid: 'Weeks not yet paid',
    open: 'View the week’s hours',
    previous: 'Previous weeks',
    empty: 'No previous weeks yet',
    emptyNote: 'A week appears here once it ends on Saturday.',
    review: 'Review this week',
    details: 'This week’s details',
  },
  week: {
    title: 'The week’s hours',
    hours: 'Hours',
    amount: 'Amount',
    net: 'Your net earnings',
    comments: 'The query',
    openContract: 'View contract',
    statuses: {
      open: 'In progress',
      logged: 'Awaiting review',
      approved: 'Approved',
      queried: 'Queried',
      answered: 'Answered',
      disputed: 'Disputed',
      settled: 'Paid',
      ruled: 'Ruled on',
    },
    notices: {
      logged: 'Unless the employer queries it, it is approved and paid on Monday {{date}}.',
      loggedForEmployer: 'Unless you query it first, it is approved and paid on Monday {{date}}.',
      approved: 'It is paid on Monday {{date}}.',
      queried:
        'Pay is held until the week is approved. If the query is still unresolved on {{date}}, a dispute opens.',
      disputed: 'The amount stays in escrow until the dispute is ruled on.',
      settled: 'The week was settled on {{date}}.',
    },
  },
  approve: {
    action: 'Approve hours',
    title: 'Approve the week’s hours?',
    message:
      '{{amount}} is paid from escrow on Monday {{date}}. You cannot query these hours once you approve them.',
    messageNow: '{{amount}} is paid from escrow now. You cannot undo this.',
    success: 'The hours are approved',
  },
  query: {
    open: 'Query',
    screen: {
      title: 'Query the hours',
      action: 'Send query',
      success: 'Your query was sent',
    },
    label: 'Reason for the query',
    placeholder: 'Name the entry and what you need explained.',
    notice:
      'This week’s pay is held until you approve it. The freelancer can reply or reduce the time.',
  },
  reply: {
    open: 'Reply to the query',
    screen: {
      title: 'Reply to the query',
      action: 'Send reply',
      success: 'Your reply was sent',
    },
    label: 'Your reply',
    placeholder: 'Explain what you did in that time.',
    notice: 'You can also shorten or delete any entry on the week’s page.',
  },
  form: {
    add: {
      title: 'Add time manually',
      action: 'Add time',
      success: 'The time was added',
    },
    edit: {
      title: 'Edit time',
      action: 'Save changes',
      success: 'Your changes were saved',
    },
    day: 'Day',
    startTime: 'Start time',
    hours: 'Hours',
    minutes: 'Minutes',
    note: 'What you worked on',
    notePlaceholder: 'For example: Design review',
    durationRequired: 'Enter at least one minute.',
    manualNotice: 'The employer sees that this time was added manually.',
    reduceOnly: 'You can only shorten an entry. For more time, add it manually.',
  },
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'This removes {{time}} from the week. You will not be paid for that time.',
    success: 'The entry was deleted',
  },
  pause: {
    action: 'Pause contract',
    title: 'Pause the contract?',
    message:
      'The timer stops, and no new time can be logged until you resume. Logged hours are paid as usual.',
    unreserved: 'Stays in escrow',
    success: 'The contract is paused',
  },
  resume: {
    action: 'Resume contract',
    success: 'The contract has resumed',
  },
  end: {
    action: 'End contract',
    title: 'End the contract?',
    message:
      'The timer stops for good. Logged hours are reviewed and paid as usual, and the rest of escrow returns to the employer now. This cannot be undone.',
    unreserved: 'Refunded to the employer',
    success: 'The contract was ended',
  },
  reserved: 'Owed for logged hours',
  lastPayout: 'Payout date',
  errors: {
    weekly_cap_exceeded: 'That exceeds this week’s cap. You have only {{remaining_minutes}} left.',
    time_entry_overlap:
      'That overlaps time you logged on this or another contract. Change the start time.',
    time_entry_in_future:
      'That time has not passed yet. Choose an earlier start or a shorter duration.',
    time_entry_before_contract: 'That is before the contract started.',
    week_closed: 'That week is closed and accepts no new time.',
    time_entry_increased: 'An entry cannot be lengthened. For more time, add it manually.',
    timer_already_running: 'Your timer is running on another contract. Stop it first.',
    week_changed: 'The week’s hours have changed. Review them, then approve.',
  },
};
