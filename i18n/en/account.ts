import type { account as arabic } from '@/i18n/ar/account';
import type { EnglishStrings } from '@/i18n/types';

export const account: EnglishStrings<typeof arabic> = {
  sections: {
    work: 'My work',
    money: 'Money',
    security: 'Account and security',
    preferences: 'Preferences',
    support: 'Help',
  },
  roles: { freelancer: 'Freelancer', employer: 'Employer', agent: 'Support team' },
  switched: { freelancer: 'You are in freelancer mode.', employer: 'You are in employer mode.' },
  memberSince: 'Member since {{month}}',
  notSet: 'Not added yet',
  guest: {
    title: 'Get started on Mithaq',
    body: 'Sign in to post a job or send a proposal, with escrow on your side.',
  },
  suspension: {
    title: 'Your account is suspended',
    reason: 'Reason: {{reason}}',
    consequence:
      'You can finish running contracts, withdraw your balance and contact support. Posting, proposing, hiring and new chats are paused.',
  },
  details: {
    title: 'Name and country',
    heading: 'How others know you',
    purpose: 'Your name and country show on your profile, proposals and jobs.',
    countryHint: 'It sets the suggested currency of your new jobs.',
    saved: 'Your details are saved.',
  },
  email: {
    title: 'Email',
    add: 'Add your email',
    purpose: 'It receives news of your contracts and payments, and recovers your account.',
    useAnother: 'Use another email',
    label: 'New email',
    hint: 'We will send it a verification code.',
    saved: 'Your email is saved.',
  },
  emailVerification: {
    title: 'Confirm your email',
    prompt: 'So you lose nothing if you forget your password.',
    reasons: {
      account: 'It lets you recover your whole account if you forget your password.',
      phone: 'This protects your account. Then you can add your mobile number.',
      identity: 'This protects your account. Then you can verify your identity.',
      payoutMethod: 'This protects your money. Then you can add a payout method.',
    },
    unverified: 'Unconfirmed',
    wrongAddress: 'Wrong address?',
    done: 'Your email is confirmed.',
  },
  phone: {
    title: 'Mobile number',
    add: 'Add your mobile number',
    purpose: 'It signs you in with a texted code. Other users never see it.',
    useAnother: 'Use another number',
    saved: 'Your number is saved.',
  },
  password: {
    title: 'Password',
    add: 'Create a password',
    change: 'Change your password',
    consequence: 'Saving signs you out of your other devices.',
  },
  language: { title: 'Language', restartNote: 'The app restarts to change its direction.' },
  signOut: {
    title: 'Sign out',
    message: 'Your account data leaves this device. Your contracts and balance stay as they are.',
    everywhereTitle: 'Sign out everywhere',
    everywhereMessage: 'You will be signed out on every device, including this one.',
  },
};
