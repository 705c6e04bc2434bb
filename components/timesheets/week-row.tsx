import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import type { Tone } from '@/constants/theme';
import { formatDate, formatDatePattern } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/durations';
import type { WeekSummary } from '@/repositories/timesheet-repository';

const STATUS_TONES = {
  open: 'primary',
  logged: 'warning',
  approved: 'success',
  queried: 'warning',
  answered: 'warning',
  disputed: 'danger',
  settled: 'success',
  ruled: 'neutral',
} satisfies Record<string, Tone>;

function getShownStatus(week: WeekSummary): keyof typeof STATUS_TONES {
  if (week.status === 'logged' && !week.has_ended) return 'open';
  return week.status === 'settled' && week.dispute_id ? 'ruled' : week.status;
}

export function formatWeekRange(week: WeekSummary): string {
  const isOneMonth = isSameMonth(parseISO(week.start_date), parseISO(week.end_date));
  return `${formatDatePattern(week.start_date, isOneMonth ? 'd' : 'd MMMM')} – ${formatDate(week.end_date)}`;
}

export function WeekStatusPill({ week }: { week: WeekSummary }) {
  const { t } = useTranslation();
  const status = getShownStatus(week);
  return <StatusPill label={t(`timesheets.week.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function WeekRow({ week, title }: { week: WeekSummary; title?: string }) {
  const { t } = useTranslation();
  const status = getShownStatus(week);

  return (
    <ListRow
      icon="calendar-outline"
      tone={STATUS_TONES[status]}
      title={title ?? formatWeekRange(week)}
      subtitle={`${t(`timesheets.week.statuses.${status}`)} · ${formatMinutes(week.minutes)}`}
      trailing={
        <Row gap="xs">
          <Money amount={week.amount} currency={week.currency} />
          <Icon name="chevron-forward" color="outline" />
        </Row>
      }
      onPress={() => router.push(`/weeks/${week.id}`)}
    />
  );
}
