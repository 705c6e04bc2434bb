import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ElapsedTime } from '@/components/timesheets/elapsed-time';
import { MAX_NOTE_LENGTH } from '@/components/timesheets/entry-fields';
import { MINUTE_MS, getElapsedMs } from '@/components/timesheets/use-elapsed-time';
import { WeekProgress } from '@/components/timesheets/week-progress';
import { StatusPill } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text, UserText } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { formatMinutes } from '@/i18n/durations';
import { createTextRule } from '@/i18n/validation';
import {
  getTimerQuery,
  startTimer,
  stopTimer,
  type RunningTimer,
  type Timesheet,
} from '@/repositories/timesheet-repository';

const NOTE_SCHEMA = object({ note: createTextRule({ max: MAX_NOTE_LENGTH, isOptional: true }) });

// Eight digits at a larger scale would not fit a 320-point screen.
const TIME_TEXT_PROPS = { variant: 'timer', align: 'center', maxFontSizeMultiplier: 1.25 } as const;

export function TimerCard({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation();
  const { timer, clockOffsetMs, current_week: week, allowed_actions: actions } = timesheet;

  return (
    <Card>
      <Row wraps justify="space-between">
        <UserText weight="medium" numberOfLines={2}>
          {timer ? timer.note || t('timesheets.timer.untitled') : t('timesheets.progress.title')}
        </UserText>
        {timer && <StatusPill label={t('timesheets.timer.running')} tone="success" />}
      </Row>
      {timer ? (
        <ElapsedTime timer={timer} clockOffsetMs={clockOffsetMs} {...TIME_TEXT_PROPS} />
      ) : (
        <Text {...TIME_TEXT_PROPS}>{formatMinutes(week.minutes)}</Text>
      )}
      {timesheet.cap_minutes > 0 && <WeekProgress timesheet={timesheet} />}
      {actions.includes('start_timer') && <StartTimerForm contractId={week.contract_id} />}
      {timer && actions.includes('stop_timer') && (
        <StopTimerButton timer={timer} clockOffsetMs={clockOffsetMs} />
      )}
    </Card>
  );
}

function StartTimerForm({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const runningTimer = useQuery(getTimerQuery()).data?.timer;

  if (runningTimer && runningTimer.contract_id !== contractId) {
    const message = t('timesheets.timer.elsewhere', { title: runningTimer.job_title });
    return <Notice tone="neutral" icon="timer-outline" message={message} />;
  }
  return (
    <Form
      initialValues={{ note: '' }}
      validationSchema={NOTE_SCHEMA}
      onSubmit={(values) => startTimer(contractId, values)}
    >
      <FormTextField
        name="note"
        label={t('timesheets.timer.note')}
        placeholder={t('timesheets.form.notePlaceholder')}
        isOptional
      />
      <SubmitButton icon="play" label={t('timesheets.timer.start')} />
    </Form>
  );
}

function StopTimerButton({ timer, clockOffsetMs }: { timer: RunningTimer; clockOffsetMs: number }) {
  const { t } = useTranslation();
  const stopAction = useAction(async () => {
    const elapsedMs = getElapsedMs({ start: timer.started_at, end: timer.stops_at, clockOffsetMs });
    await stopTimer(timer.contract_id);
    showSuccessToast(t(`timesheets.timer.${elapsedMs < MINUTE_MS ? 'stoppedEarly' : 'stopped'}`));
  });

  return (
    <Button
      requiresNetwork
      variant="danger"
      icon="stop"
      label={t('timesheets.timer.stop')}
      isLoading={stopAction.isPending}
      onPress={stopAction.mutate}
    />
  );
}
