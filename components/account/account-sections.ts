import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { User } from '@/api/session';
import { EmailRow } from '@/components/account/email-row';
import { LanguageRow } from '@/components/account/language-row';
import { SignOutEverywhereRow, SignOutRow } from '@/components/account/sign-out-rows';
import { OwnProfileRow } from '@/components/profiles/own-profile-row';
import type { IconName } from '@/components/ui/icon';
import type { AppMode } from '@/hooks/use-session';
import { i18n } from '@/i18n';
import { isolateLeftToRight } from '@/utils/bidi';

export type AccountLink = {
  title: ParseKeys;
  icon: IconName;
  href: Href;
  getSubtitle?: (user: User) => string;
};

export type Visibility = {
  /** By default every signed-in mode. */
  modes?: AppMode[];
  isAvailable?: (user: User) => boolean;
};

/** A link to a screen, or a `Row` component for an entry with its own state. */
type AccountEntry = Visibility & (AccountLink | { Row: ComponentType });

type AccountSection = Visibility & { title?: ParseKeys; entries: AccountEntry[] };

const MARKETPLACE_MODES: AppMode[] = ['freelancer', 'employer'];

/** The most used come first. */
export const ACCOUNT_SECTIONS: AccountSection[] = [
  {
    title: 'account.sections.work',
    modes: MARKETPLACE_MODES,
    entries: [
      { Row: OwnProfileRow },
      {
        title: 'proposals.sent.title',
        icon: 'paper-plane-outline',
        href: '/proposals',
        modes: ['freelancer'],
      },
      {
        title: 'proposals.invitations.title',
        icon: 'mail-open-outline',
        href: '/invitations',
        modes: ['freelancer'],
      },
      { title: 'discovery.title', icon: 'bookmarks-outline', href: '/saved' },
    ],
  },
  {
    title: 'account.sections.money',
    modes: MARKETPLACE_MODES,
    entries: [
      { title: 'wallet.title', icon: 'wallet-outline', href: '/wallet' },
      // An employer withdraws a refund that their card refused.
      { title: 'payoutMethods.title', icon: 'card-outline', href: '/wallet/payout-methods' },
      { title: 'documents.title', icon: 'receipt-outline', href: '/documents' },
      {
        title: 'documents.billing.title',
        icon: 'business-outline',
        href: '/settings/billing',
        modes: ['employer'],
      },
    ],
  },
  {
    title: 'account.sections.preferences',
    entries: [
      {
        title: 'notifications.settings.title',
        icon: 'notifications-outline',
        href: '/settings/notifications',
      },
      { Row: LanguageRow },
    ],
  },
  {
    title: 'account.sections.security',
    entries: [
      { title: 'account.details.title', icon: 'person-outline', href: '/settings/details' },
      {
        title: 'verification.title',
        icon: 'id-card-outline',
        href: '/settings/verification',
        modes: MARKETPLACE_MODES,
        getSubtitle: (user) => i18n.t(`verification.statuses.${user.verify_status}`),
      },
      { Row: EmailRow },
      {
        title: 'account.phone.title',
        icon: 'call-outline',
        href: '/settings/phone',
        getSubtitle: ({ phone }) => (phone ? isolateLeftToRight(phone) : i18n.t('account.notSet')),
      },
      {
        title: 'account.password.title',
        icon: 'key-outline',
        href: '/settings/password',
        isAvailable: (user) => user.email !== null,
      },
      { Row: SignOutEverywhereRow },
    ],
  },
  {
    title: 'privacy.title',
    entries: [
      {
        title: 'moderation.blocked.title',
        icon: 'ban-outline',
        href: '/settings/blocked',
        modes: MARKETPLACE_MODES,
      },
      { title: 'privacy.export.title', icon: 'download-outline', href: '/settings/my-data' },
      { title: 'privacy.deletion.title', icon: 'trash-outline', href: '/settings/delete-account' },
    ],
  },
  {
    title: 'account.sections.support',
    entries: [
      {
        title: 'tickets.title',
        icon: 'headset-outline',
        href: '/tickets',
        modes: MARKETPLACE_MODES,
      },
      {
        title: 'moderation.sanctions.title',
        icon: 'shield-outline',
        href: '/decisions',
        modes: MARKETPLACE_MODES,
      },
      { title: 'legal.title', icon: 'document-text-outline', href: '/legal' },
    ],
  },
  { entries: [{ Row: SignOutRow }] },
];
