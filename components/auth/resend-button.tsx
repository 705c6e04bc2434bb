import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { SIZES } from '@/constants/theme';
import type { SentCode } from '@/repositories/auth-repository';

/** Counts toward a fixed time, since timers pause while the user reads the SMS in another app. */
function useCountdown(initialSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function restartCountdown(seconds: number) {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * 1000);
  }

  return { remainingSeconds, restartCountdown };
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export type ResendProps = { sentCode: SentCode; onResend: () => Promise<SentCode> };

/** Goes in a Form with a CodeField, which a resend empties. */
export function ResendButton({ sentCode, onResend }: ResendProps) {
  const { t } = useTranslation();
  const { resetForm, values } = useFormikContext<{ code: string }>();
  const { remainingSeconds, restartCountdown } = useCountdown(sentCode.resend_after_seconds);
  const resend = useAction(async () => {
    restartCountdown((await onResend()).resend_after_seconds);
    resetForm({ values: { ...values, code: '' } });
    showSuccessToast(t('auth.code.resent'));
  });

  if (remainingSeconds > 0) {
    return (
      <Column justify="center" style={styles.countdown}>
        <Text variant="detail" color="secondary" align="center">
          {t('auth.code.resendIn', { time: formatCountdown(remainingSeconds) })}
        </Text>
      </Column>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="plain"
      isCompact
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: SIZES.touchTarget } });
