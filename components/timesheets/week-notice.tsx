import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { formatDate } from '@/i18n/dates';
import type { WeekSummary } from '@/repositories/timesheet-repository';

/** States the next step of the week's payment. */
export function WeekNotice({ week }: { week: WeekSummary }) {
  const { t } = useTranslation();
  const date = formatDate(week.settled_at ?? week.escalates_at ?? week.payout_date);

  switch (week.status) {
    case 'logged': {
      const key = week.role === 'employer' ? 'loggedForEmployer' : 'logged';
      return <Notice message={t(`timesheets.week.notices.${key}`, { date })} />;
    }
    case 'approved':
    case 'settled':
      return (
        <Notice tone="success" message={t(`timesheets.week.notices.${week.status}`, { date })} />
      );
    case 'queried':
    case 'answered':
      return <Notice tone="warning" message={t('timesheets.week.notices.queried', { date })} />;
    case 'disputed':
      return <Notice tone="danger" message={t('timesheets.week.notices.disputed')} />;
  }
}
