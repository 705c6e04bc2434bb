import type { privacy as arabic } from '@/i18n/ar/privacy';
import type { EnglishStrings } from '@/i18n/types';

export const privacy: EnglishStrings<typeof arabic> = {
  title: 'Privacy',
  erased: { name: 'Deleted account', text: 'Deleted content' },
  export: {
    title: 'My data',
    heading: 'A copy of your data',
    intro: 'One JSON file, to keep or to take to another service.',
    contentsTitle: 'What the file holds',
    contents: {
      account: { title: 'Account', body: 'Your details, profile, settings and support tickets' },
      work: { title: 'Work', body: 'Jobs, proposals, contracts, hours and reviews' },
      messages: { title: 'Messages', body: 'What you sent, and the names of your attachments' },
      money: { title: 'Money', body: 'Payments, wallet history, withdrawals and invoices' },
    },
    warning: 'The file holds private data. Share it only with people you trust.',
    submit: 'Export my data',
  },
  deletion: {
    title: 'Delete account',
    heading: 'Deletion is permanent',
    intro_one:
      'We delete your account 1 day after you ask. You can cancel until then, but not afterwards.',
    intro_other:
      'We delete your account {{count}} days after you ask. You can cancel until then, but not afterwards.',
    consequencesTitle: 'What happens',
    consequences: {
      paused: { title: 'New work stops', body: 'No posting, proposing or hiring once you ask' },
      erased: {
        title: 'We erase your data',
        body: 'Your name, profile, jobs, proposals, messages and files',
      },
      kept: { title: 'We keep financial records', body: 'Payments, withdrawals and invoices' },
    },
    exportHint: 'Save a copy before the deletion',
    submit: 'Delete my account',
    requested: 'We have your deletion request',
    scheduledTitle: 'Your account will be deleted on {{date}}',
    scheduledBody: 'Cancel before then, and your account is as it was.',
    waitingTitle: 'Your deletion is waiting',
    waitingBody: 'We delete your account once these are settled, and not before {{date}}.',
    cancel: 'Cancel the deletion',
    cancelled: 'The deletion is cancelled',
    blockersTitle: 'To settle before the deletion',
    blockers: {
      contract: 'A running contract',
      dispute: 'An open dispute',
      payment: 'A payment being confirmed',
      refund: 'A refund on its way',
      withdrawal: 'A withdrawal in progress',
      hold: 'Pending earnings',
      balance: 'A balance to withdraw',
    },
    clearsAt: 'Starts to clear on {{date}}',
    noMinimum: 'No minimum once you ask for deletion',
    notice: {
      title: 'You asked to delete your account',
      body: 'You cannot start new work while the request stands.',
      action: 'Follow or cancel the request',
    },
  },
};
