import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DisputeSummary } from '@/components/disputes/dispute-summary';
import { DisputeTimeline } from '@/components/disputes/dispute-timeline';
import { SettlementSummary } from '@/components/disputes/settlement-summary';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text, UserText } from '@/components/ui/text';
import { formatDateTime } from '@/i18n/dates';
import { getDisputeQuery, type Dispute } from '@/repositories/dispute-repository';

export function DisputeScreen({ disputeId }: { disputeId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getDisputeQuery(disputeId));
  return (
    <Screen>
      <Stack.Screen options={{ title: t('disputes.title') }} />
      <QueryView query={query} skeleton={<CardsSkeleton count={2} />}>
        {(dispute) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <DisputeSummary dispute={dispute} />
              <RulingOrNotice dispute={dispute} />
              <Section title={t('disputes.timeline.title')}>
                <DisputeTimeline dispute={dispute} />
              </Section>
              <Button
                variant="plain"
                label={t('disputes.viewContract')}
                onPress={() => router.dismissTo(`/contracts/${dispute.contract_id}`)}
              />
            </ScrollBody>
            <StatementFooter dispute={dispute} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** The ruling, or what has to happen before it. */
function RulingOrNotice({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  const { settlement, status } = dispute;

  if (settlement) {
    return (
      <Section title={t('disputes.ruling')}>
        <Card>
          <Text variant="heading">{t(`disputes.outcomes.${settlement.outcome}`)}</Text>
          <UserText variant="detail" selectable>
            {dispute.ruling}
          </UserText>
          <SettlementSummary settlement={settlement} currency={dispute.currency} />
          <Text variant="caption" color="secondary">
            {t(`disputes.settlement.notes.${settlement.outcome}`)}
          </Text>
        </Card>
      </Section>
    );
  }
  if (!dispute.allowed_actions.includes('reply')) {
    return <Notice message={t(`disputes.notices.${status === 'open' ? 'waiting' : 'inReview'}`)} />;
  }
  const time = formatDateTime(dispute.reply_due_at);
  return (
    <Notice
      tone="warning"
      message={t(`disputes.notices.${status === 'open' ? 'replyDue' : 'replyLate'}`, { time })}
    />
  );
}

function StatementFooter({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  if (dispute.allowed_actions.length === 0) return null;
  const isReply = dispute.allowed_actions.includes('reply');
  return (
    <Footer>
      <Button
        requiresNetwork
        variant={isReply ? 'primary' : 'secondary'}
        label={t(isReply ? 'disputes.statement.reply' : 'disputes.statement.add')}
        onPress={() =>
          router.push({ pathname: '/disputes/[id]/statement', params: { id: dispute.id } })
        }
      />
    </Footer>
  );
}
