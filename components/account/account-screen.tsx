import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import {
  ACCOUNT_SECTIONS,
  type AccountLink,
  type Visibility,
} from '@/components/account/account-sections';
import { AccountSummary } from '@/components/account/account-summary';
import { GuestAccountScreen } from '@/components/account/guest-account-screen';
import { SuspensionNotice } from '@/components/account/suspension-notice';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollBody, TabScreen } from '@/components/ui/screen';
import { useAppMode, useCurrentUser } from '@/hooks/use-session';

function LinkRow({ link }: { link: AccountLink }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ListRow
      title={t(link.title)}
      subtitle={link.getSubtitle?.(user)}
      icon={link.icon}
      onPress={() => router.push(link.href)}
    />
  );
}

function AccountSections() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const mode = useAppMode();

  function isVisible({ modes, isAvailable }: Visibility): boolean {
    return (modes?.includes(mode) ?? true) && (isAvailable?.(user) ?? true);
  }

  return ACCOUNT_SECTIONS.filter(isVisible).map(({ title, entries }, sectionIndex) => {
    const rows = entries
      .filter(isVisible)
      .map((entry, index) =>
        'Row' in entry ? <entry.Row key={index} /> : <LinkRow key={index} link={entry} />,
      );
    if (!title) return <RowGroup key={sectionIndex}>{rows}</RowGroup>;
    return (
      <Section key={sectionIndex} title={t(title)}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    );
  });
}

export function AccountScreen() {
  const { t } = useTranslation();
  if (useAppMode() === 'guest') return <GuestAccountScreen />;
  return (
    <TabScreen title={t('common.tabs.account')}>
      <ScrollBody onRefresh={() => invalidateResources(['me'])}>
        <SuspensionNotice />
        <AccountSummary />
        <AccountSections />
      </ScrollBody>
    </TabScreen>
  );
}
