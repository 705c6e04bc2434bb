import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { WaitingList } from '@/components/home/waiting-list';
import { WalletRows } from '@/components/home/wallet-summary';
import { Button } from '@/components/ui/button';
import { Card, RowGroup, Section } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { WaitingItem } from '@/repositories/dashboard-repository';

const STEPS = ['first', 'second', 'third'] as const;

const GUIDES = {
  employer: {
    href: '/jobs/new',
    icons: { first: 'create-outline', second: 'people-outline', third: 'shield-checkmark-outline' },
  },
  freelancer: {
    href: '/jobs',
    icons: { first: 'search-outline', second: 'paper-plane-outline', third: 'wallet-outline' },
  },
} as const;

type GettingStartedProps = { role: Schemas['Role']; waitingItems: WaitingItem[] };

export function GettingStarted({ role, waitingItems }: GettingStartedProps) {
  const { t } = useTranslation();
  const { href, icons } = GUIDES[role];
  return (
    <>
      <Card variant="filled" gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="title" color="onFill">
            {t(`home.start.${role}.title`)}
          </Text>
          <Text variant="detail" color="onFillSecondary">
            {t(`home.start.${role}.message`)}
          </Text>
        </Column>
        <Button
          variant="onFill"
          label={t(`home.start.${role}.action`)}
          onPress={() => router.navigate(href)}
        />
      </Card>
      <WalletRows />
      {waitingItems.length > 0 && <WaitingList items={waitingItems} />}
      <Section title={t('home.start.stepsTitle')}>
        <RowGroup>
          {STEPS.map((step) => (
            <ListRow
              key={step}
              icon={icons[step]}
              title={t(`home.start.${role}.${step}.title`)}
              subtitle={t(`home.start.${role}.${step}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
