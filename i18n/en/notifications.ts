import type { notifications as arabic } from '@/i18n/ar/notifications';
import type { EnglishStrings } from '@/i18n/types';

export const notifications: EnglishStrings<typeof arabic> = {
  title: 'Notifications',
  bell: 'Notifications, unread: {{total}}',
  unread: 'Unread',
  unreadCount_one: '1 unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'News about your proposals, contracts and wallet will show here.',
  inAppOff: 'You turned off in-app notifications, so new ones will not show here.',
  offlineNote: 'Wallet, dispute and account notifications may be missing offline.',
  push: {
    channelName: 'Contracts, payments and messages',
    requestTitle: 'Do not miss an update',
    reasons: {
      general: 'We tell you the moment a proposal, a delivery or a payment arrives.',
      proposalSent: 'We tell you as soon as the employer writes to you or hires you.',
      savedSearch: 'Turn on notifications to hear about each job that matches your search.',
      jobPosted: 'We tell you as soon as your job gets a proposal.',
    },
    enable: 'Turn on notifications',
    enabled: 'Notifications are on for this phone',
    notNow: 'Not now',
    deniedTitle: 'Your phone is blocking notifications',
    deniedMessage:
      'Allow them in your phone’s settings to hear about proposals and payments in time. The app works fully without them.',
  },
  settings: {
    title: 'Notification settings',
    channels: 'Where should we notify you?',
    names: { push: 'Push notifications', email: 'Email', in_app: 'In the app' },
    descriptions: { push: 'Even when the app is closed', in_app: 'Under the bell on Home' },
    noEmail: 'Add your email in Account to receive these',
    securityNote:
      'Security alerts, such as a new payout method, always reach you to protect your money.',
  },
};
