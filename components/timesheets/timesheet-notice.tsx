import { useTranslation } from 'react-i18next';

import type { HourlyActions } from '@/components/timesheets/use-hourly-actions';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { describeMinutes } from '@/i18n/durations';
import { formatMoney } from '@/i18n/money';
import type { Contract } from '@/repositories/contract-repository';
import type { Timesheet } from '@/repositories/timesheet-repository';
import { isZeroAmount } from '@/utils/amounts';

type TimesheetNoticeProps = { contract: Contract; timesheet: Timesheet; actions: HourlyActions };

/** States why the week's cap is reached or below the weekly limit, with the action that lifts it. */
export function TimesheetNotice({ contract, timesheet, actions }: TimesheetNoticeProps) {
  const { t } = useTranslation();
  const allowedActions = contract.allowed_actions;
  const coverage =
    timesheet.cap_minutes === 0
      ? t('timesheets.notices.coversNothing')
      : t('timesheets.notices.coversPart', { time: describeMinutes(timesheet.cap_minutes) });

  if (contract.ended_at) return <Notice tone="warning" message={t('timesheets.notices.ending')} />;
  if (allowedActions.includes('resume')) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        message={t('timesheets.notices.pausedByYou')}
      >
        <Button
          isCompact
          requiresNetwork
          label={t('timesheets.resume.action')}
          isLoading={actions.isResuming}
          onPress={actions.requestResume}
        />
      </Notice>
    );
  }
  if (!allowedActions.includes('pause')) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        message={t('timesheets.notices.pausedByOther')}
      />
    );
  }
  if (allowedActions.includes('top_up')) {
    const amount = formatMoney(timesheet.top_up_amount, contract.currency);
    return (
      <Notice
        tone="warning"
        icon="shield-half"
        message={`${coverage} ${t('timesheets.notices.topUp', { amount })}`}
      >
        <Button
          isCompact
          requiresNetwork
          label={t('timesheets.topUp')}
          onPress={actions.openTopUp}
        />
      </Notice>
    );
  }
  if (!isZeroAmount(timesheet.top_up_amount)) {
    return (
      <Notice
        tone="warning"
        icon="shield-half"
        message={`${coverage} ${t('timesheets.notices.awaitTopUp')}`}
      />
    );
  }
  if (timesheet.remaining_minutes > 0) return null;
  return <Notice tone="neutral" message={t('timesheets.notices.capReached')} />;
}
