import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewFooter } from '@/components/contracts/review-footer';
import { WeekDisputeAction } from '@/components/disputes/week-dispute-action';
import { EntryList } from '@/components/timesheets/entry-list';
import { WeekSkeleton } from '@/components/timesheets/timesheet-skeletons';
import { WeekTotals, WeekComments } from '@/components/timesheets/week-details';
import { WeekNotice } from '@/components/timesheets/week-notice';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SummaryRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import type { SheetControlProps } from '@/components/ui/sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/durations';
import { formatMoney } from '@/i18n/money';
import { approveWeek, getWeekQuery, type Week } from '@/repositories/timesheet-repository';

export function WeekScreen({ weekId }: { weekId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getWeekQuery(weekId));

  return (
    <Screen>
      <Stack.Screen options={{ title: t('timesheets.week.title') }} />
      <QueryView query={query} skeleton={<WeekSkeleton />}>
        {(week) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <WeekTotals week={week} />
              <WeekNotice week={week} />
              <WeekComments week={week} />
              <Section title={t('timesheets.entries.title')}>
                <EntryList week={week} entries={week.entries} />
              </Section>
              <Button
                variant="secondary"
                label={t('timesheets.week.openContract')}
                onPress={() => router.push(`/contracts/${week.contract_id}`)}
              />
              <WeekDisputeAction week={week} />
            </ScrollBody>
            <WeekFooter week={week} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function WeekFooter({ week }: { week: Week }) {
  const { t } = useTranslation();
  const approveSheet = useDisclosure();
  const actions = week.allowed_actions;
  const queryAction = {
    label: t('timesheets.query.open'),
    onPress: () => router.push(`/weeks/${week.id}/query`),
  };

  return (
    <>
      {actions.includes('approve') && (
        <ReviewFooter
          approval={{ label: t('timesheets.approve.action'), onPress: approveSheet.open }}
          objection={actions.includes('query') ? queryAction : undefined}
        />
      )}
      {actions.includes('reply') && (
        <Footer>
          <Button
            requiresNetwork
            variant={week.status === 'queried' ? 'primary' : 'secondary'}
            label={t('timesheets.reply.open')}
            onPress={() => router.push(`/weeks/${week.id}/reply`)}
          />
        </Footer>
      )}
      <ApproveSheet week={week} isOpen={approveSheet.isOpen} onClose={approveSheet.close} />
    </>
  );
}

function ApproveSheet({ week, ...sheet }: SheetControlProps & { week: Week }) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();

  async function confirmApproval() {
    await sendWithKey((key) => approveWeek(week, key));
    showSuccessToast(t('timesheets.approve.success'));
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('timesheets.approve.title')}
      message={t(`timesheets.approve.${week.is_review_period_over ? 'messageNow' : 'message'}`, {
        amount: formatMoney(week.amount, week.currency),
        date: formatDate(week.payout_date),
      })}
      confirmLabel={t('timesheets.approve.action')}
      cancelLabel={t('contracts.actions.goBack')}
      onConfirm={confirmApproval}
    >
      <SummaryRow label={t('timesheets.week.hours')}>{formatMinutes(week.minutes)}</SummaryRow>
    </ConfirmSheet>
  );
}
