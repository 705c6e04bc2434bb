import type { moderation as arabic } from '@/i18n/ar/moderation';
import type { EnglishStrings } from '@/i18n/types';

export const moderation: EnglishStrings<typeof arabic> = {
  kinds: { job: 'Job', profile: 'Profile', review: 'Review', message: 'Message' },
  reasons: {
    fraud: 'Scam or fraud',
    off_platform: 'Payment outside Mithaq',
    abuse: 'Abuse or harassment',
    prohibited: 'Prohibited or indecent content',
    impersonation: 'Impersonation or stolen work',
    spam: 'Spam',
    other: 'Something else',
  },
  report: {
    titles: {
      job: 'Report job',
      profile: 'Report user',
      review: 'Report review',
      message: 'Report a message',
    },
    anonymity: 'We never show your name or your note to the person you report.',
    question: 'What is wrong?',
    chooseReason: 'Choose a reason.',
    note: 'More details',
    submit: 'Send report',
    sentTitle: 'We have your report',
    sentBody: 'Our support team will review it, and we will notify you of the outcome.',
    selectMessage: 'Tap the flag beside the message that you want to report.',
    reportMessage: 'Report this message',
  },
  block: {
    action: 'Block user',
    title: 'Block {{name}}?',
    message: 'We will not notify them, and you can unblock them at any time.',
    effects: {
      chat: 'Your chats with them close',
      work: 'No proposals, invitations or hiring between you',
      lists: 'Neither of you finds the other in search',
    },
    runningContract:
      'You have a running contract. Its chat stays open and its payments carry on until it ends.',
    confirm: 'Block',
    done: 'User blocked',
  },
  unblock: {
    action: 'Unblock',
    title: 'Unblock {{name}}?',
    message: 'Messages, proposals and invitations between you will work again.',
    done: 'User unblocked',
  },
  blocked: {
    title: 'Blocked users',
    since: 'Since {{date}}',
    emptyTitle: 'You have blocked nobody',
    emptyBody: 'You can block someone from the More menu on their profile, job or chat.',
  },
  closedChat: {
    blocked: 'You blocked this user, so the chat is closed.',
    suspended: 'Your account is suspended, so you can write only in your running contracts.',
  },
  sanctions: {
    title: 'Moderation decisions',
    detailTitle: 'Moderation decision',
    emptyTitle: 'No decisions on your account',
    emptyBody: 'If we remove your content or suspend your account, the reason shows here.',
    takedowns: {
      job: 'Job removed',
      profile: 'Profile content removed',
      review: 'Review removed',
      message: 'Message removed',
    },
    suspension: 'Account suspended',
    states: { active: 'In force', partlyReversed: 'Reduced', reversed: 'Reversed' },
    reason: 'Reason',
    content: 'The content',
    effectsTitle: 'What this means',
    effects: {
      job: 'The job is hidden, takes no proposals and cannot be posted again with the same text.',
      profile: 'The photo, bio, skills and portfolio are removed. The profile can be written anew.',
      review: 'The review no longer shows or counts towards the rating.',
      message: 'The message shows as removed to both sides.',
    },
    suspensionEffect: 'Posting, proposing, hiring and new chats are stopped.',
    moneyIsSafe: 'Your money is safe. You can finish running contracts, be paid and withdraw.',
    restored: 'The content was restored on {{date}}.',
    lifted: 'This suspension was lifted on {{date}}.',
    appeal: 'Appeal this decision',
    viewAppeal: 'View your appeal',
    appealSubject: 'Appeal: {{decision}} ({{date}})',
    open: 'Details and appeal',
    removedJob: 'Our support team removed this job and hid it from others.',
  },
  review: {
    content: 'The content when reported',
    editedContent: 'The content after an edit',
    reports: 'Reports ({{total}})',
    earlierSanctions: 'Earlier decisions against this user: {{total}}',
    outcomes: {
      dismissed: 'No violation',
      taken_down: 'Take down',
      suspended: 'Take down and suspend',
    },
    consequences: {
      dismissed: 'The content stays, and its owner is not told.',
      taken_down: 'The content is removed, and its owner reads the reason.',
      suspended: 'Posting and hiring stop. Running contracts and withdrawals carry on.',
    },
  },
  appeal: {
    title: 'Decisions against this user',
    actions: { lift_suspension: 'Lift suspension', restore_content: 'Restore content' },
    consequences: {
      lift_suspension:
        'The account works again, unless another decision suspends it. This is logged in your name.',
      restore_content:
        'The content shows again. A job stays closed until its owner reposts it. This is logged in your name.',
    },
  },
  rename: {
    title: 'A new name ends your verification',
    message:
      'Verification is tied to your current name. Changing it removes the badge and cancels a pending request.',
    money: 'Your balance and payout methods are safe. Verify again to resume withdrawals.',
    confirm: 'Change name',
  },
  errors: {
    self_report: 'You cannot report your own content.',
    removed_job_repost:
      'Our support team removed a job of yours with this text. Change what broke the terms first.',
  },
};
