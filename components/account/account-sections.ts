import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { User } from '@/api/session';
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

/** A link to a screen, or a `Row` component for an entry with its own state. */
export type AccountEntry = (AccountLink | { Row: ComponentType }) & {
  /** By default every signed-in mode shows the entry. */
  modes?: AppMode[];
  isAvailable?: (user: User) => boolean;
};

type AccountSection = { title?: ParseKeys; entries: AccountEntry[] };

function describeAddress(address: string | null): string {
  return address ? isolateLeftToRight(address) : i18n.t('account.notSet');
}

/** A section without entries for the user's mode is hidden. */
export const ACCOUNT_SECTIONS: AccountSection[] = [
  {
    title: 'account.sections.work',
    entries: [
      { Row: OwnProfileRow, modes: ['freelancer', 'employer'] },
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
      {
        title: 'discovery.title',
        icon: 'bookmarks-outline',
        href: '/saved',
        modes: ['freelancer', 'employer'],
      },
    ],
  },
  {
    title: 'account.sections.money',
    entries: [
      {
        title: 'wallet.title',
        icon: 'wallet-outline',
        href: '/wallet',
        modes: ['freelancer', 'employer'],
      },
      {
        title: 'payoutMethods.title',
        icon: 'business-outline',
        href: '/wallet/payout-methods',
        modes: ['freelancer'],
      },
      {
        title: 'documents.title',
        icon: 'receipt-outline',
        href: '/documents',
        modes: ['freelancer', 'employer'],
      },
      {
        title: 'documents.billing.title',
        icon: 'business-outline',
        href: '/settings/billing',
        modes: ['employer'],
      },
      {
        title: 'verification.title',
        icon: 'id-card-outline',
        href: '/settings/verification',
        modes: ['freelancer', 'employer'],
        getSubtitle: (user) => i18n.t(`verification.statuses.${user.verify_status}`),
      },
    ],
  },
  {
    title: 'account.sections.security',
    entries: [
      { title: 'account.details.title', icon: 'person-outline', href: '/settings/details' },
      {
        title: 'account.email.title',
        icon: 'mail-outline',
        href: '/settings/email',
        getSubtitle: (user) => describeAddress(user.email),
      },
      {
        title: 'account.phone.title',
        icon: 'call-outline',
        href: '/settings/phone',
        getSubtitle: (user) => describeAddress(user.phone),
      },
      {
        title: 'account.password.title',
        icon: 'key-outline',
        href: '/settings/password',
        isAvailable: (user) => user.email !== null,
      },
      { title: 'moderation.blocked.title', icon: 'ban-outline', href: '/settings/blocked' },
    ],
  },
  {
    title: 'account.sections.preferences',
    entries: [
      { Row: LanguageRow },
      {
        title: 'notifications.settings.title',
        icon: 'notifications-outline',
        href: '/settings/notifications',
      },
    ],
  },
  {
    title: 'account.sections.support',
    entries: [
      { title: 'tickets.title', icon: 'headset-outline', href: '/tickets' },
      { title: 'moderation.sanctions.title', icon: 'shield-outline', href: '/decisions' },
      { title: 'legal.title', icon: 'document-text-outline', href: '/legal' },
    ],
  },
  {
    title: 'privacy.title',
    entries: [
      { title: 'privacy.export.title', icon: 'download-outline', href: '/settings/my-data' },
      { title: 'privacy.deletion.title', icon: 'trash-outline', href: '/settings/delete-account' },
    ],
  },
  {
    entries: [{ Row: SignOutRow }, { Row: SignOutEverywhereRow }],
  },
];
