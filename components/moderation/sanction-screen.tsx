import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContentSnapshot } from '@/components/moderation/content-snapshot';
import { getSanctionTitle, SanctionHeading } from '@/components/moderation/sanction-heading';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text, UserText } from '@/components/ui/text';
import { formatDate } from '@/i18n/dates';
import { getSanctionQuery, type Sanction } from '@/repositories/moderation-repository';

export function SanctionScreen({ sanctionId }: { sanctionId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getSanctionQuery(sanctionId));
  return (
    <Screen>
      <QueryView query={query}>
        {(sanction) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <Card>
                <SanctionHeading sanction={sanction} />
                <Divider />
                <Column gap="xs">
                  <Text variant="caption" color="secondary">
                    {t('moderation.sanctions.reason')}
                  </Text>
                  <UserText selectable>{sanction.reason}</UserText>
                </Column>
              </Card>
              <SanctionEffects sanction={sanction} />
              <Section title={t('moderation.sanctions.content')}>
                <ContentSnapshot kind={sanction.kind} title={sanction.title} text={sanction.text} />
              </Section>
            </ScrollBody>
            {sanction.reversals.length > 0 && <AppealFooter sanction={sanction} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SanctionEffects({ sanction }: { sanction: Sanction }) {
  const { t } = useTranslation();
  const { content_restored_at: restoredAt, suspension_lifted_at: liftedAt } = sanction;
  const isSuspended = sanction.reversals.includes('lift_suspension');
  return (
    <Section title={t('moderation.sanctions.effectsTitle')}>
      <Card>
        {isSuspended && <Text variant="detail">{t('moderation.sanctions.suspensionEffect')}</Text>}
        {liftedAt && (
          <Notice
            tone="success"
            message={t('moderation.sanctions.lifted', { date: formatDate(liftedAt) })}
          />
        )}
        {restoredAt ? (
          <Notice
            tone="success"
            message={t('moderation.sanctions.restored', { date: formatDate(restoredAt) })}
          />
        ) : (
          <Text variant="detail">{t(`moderation.sanctions.effects.${sanction.kind}`)}</Text>
        )}
        {isSuspended && <Notice tone="success" message={t('moderation.sanctions.moneyIsSafe')} />}
      </Card>
    </Section>
  );
}

function AppealFooter({ sanction }: { sanction: Sanction }) {
  const { t } = useTranslation();
  const subject = t('moderation.sanctions.appealSubject', {
    decision: getSanctionTitle(sanction),
    date: formatDate(sanction.created_at),
  });
  const params = { subject, appealedItemId: sanction.item_id };
  return (
    <Footer>
      {sanction.appeal_ticket_id ? (
        <Button
          label={t('moderation.sanctions.viewAppeal')}
          onPress={() => router.push(`/tickets/${sanction.appeal_ticket_id}`)}
        />
      ) : (
        <Button
          label={t('moderation.sanctions.appeal')}
          onPress={() => router.push({ pathname: '/tickets/new', params })}
        />
      )}
    </Footer>
  );
}
