import { useTranslation } from 'react-i18next';

import { formatWeekRange, WeekStatusPill } from '@/components/timesheets/week-row';
import { Card, Section } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { formatDateTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/durations';
import type { Week } from '@/repositories/timesheet-repository';
import { isZeroAmount } from '@/utils/amounts';

export function WeekTotals({ week }: { week: Week }) {
  const { t } = useTranslation();
  const { currency } = week;

  return (
    <Card gap="sm">
      <Row wraps justify="space-between">
        <Text variant="heading">{formatWeekRange(week)}</Text>
        <WeekStatusPill week={week} />
      </Row>
      <UserText variant="detail" color="secondary" align="start">
        {week.job_title}
      </UserText>
      <Divider />
      <SummaryRow label={t('timesheets.week.hours')}>
        <Text weight="semibold">{formatMinutes(week.minutes)}</Text>
      </SummaryRow>
      <SummaryRow label={t('contracts.totals.hourlyRate')}>
        <Money amount={week.hourly_rate} currency={currency} />
      </SummaryRow>
      <SummaryRow label={t('timesheets.week.amount')} isTotal={week.role === 'employer'}>
        <Money amount={week.amount} currency={currency} />
      </SummaryRow>
      {!isZeroAmount(week.refunded_amount) && (
        <SummaryRow label={t('contracts.totals.refunded')}>
          <Money amount={week.refunded_amount} currency={currency} />
        </SummaryRow>
      )}
      {week.role === 'freelancer' && (
        <SummaryRow label={t('timesheets.week.net')} isTotal>
          <Money amount={week.net_amount} currency={currency} color="success" />
        </SummaryRow>
      )}
    </Card>
  );
}

export function WeekComments({ week }: { week: Week }) {
  const { t } = useTranslation();
  if (week.comments.length === 0) return null;

  return (
    <Section title={t('timesheets.week.comments')}>
      <Card gap="lg">
        {week.comments.map((comment) => (
          <Column key={comment.id} gap="xs">
            <Row>
              <Avatar person={comment.author} size="sm" />
              <Column grows>
                <PersonName person={comment.author} weight="medium" />
                <Text variant="caption" color="secondary">
                  {formatDateTime(comment.created_at)}
                </Text>
              </Column>
            </Row>
            <UserText>{comment.text}</UserText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
