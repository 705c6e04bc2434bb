import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ElapsedTime } from '@/components/timesheets/elapsed-time';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';
import { useAppMode } from '@/hooks/use-session';
import { createStylesHook } from '@/hooks/use-theme';
import { getTimerQuery } from '@/repositories/timesheet-repository';

const CONTRACT_ROUTE_NAME = 'contracts/[id]/index';

/** Renders above the content of every screen, except the one that shows the timer's own card. */
export function RunningTimerBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useAppMode();
  const route = useRoute();
  const { id, tab } = useLocalSearchParams<{ id?: string; tab?: string }>();
  const isEnabled = mode === 'freelancer' || mode === 'employer';
  const { data } = useQuery({ ...getTimerQuery(), enabled: isEnabled });
  if (!isEnabled || !data?.timer) return null;

  const { timer, clockOffsetMs } = data;
  const isOnContract = route.name === CONTRACT_ROUTE_NAME && id === timer.contract_id;
  if (isOnContract && tab !== 'overview') return null;

  function openTimesheet() {
    if (isOnContract) router.setParams({ tab: 'timesheet' });
    else router.push(`/contracts/${timer.contract_id}`);
  }

  return (
    <Touchable
      aria-label={t('timesheets.timer.open', { title: timer.job_title })}
      onPress={openTimesheet}
      style={styles.bar}
    >
      <Icon name="timer-outline" color="success" />
      <Column grows>
        <UserText
          variant="detail"
          weight="medium"
          color="success"
          align="start"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {timer.note || timer.job_title}
        </UserText>
      </Column>
      <ElapsedTime
        timer={timer}
        clockOffsetMs={clockOffsetMs}
        weight="semibold"
        color="success"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      />
      <Icon name="chevron-forward" size="sm" color="success" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    backgroundColor: colors.successContainer,
  },
}));
