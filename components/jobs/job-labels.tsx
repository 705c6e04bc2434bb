import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusPill } from '@/components/ui/badges';
import { Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { SPACING, type TextVariant, type Tone } from '@/constants/theme';
import type { JobStatus, JobSummary } from '@/repositories/job-repository';

const STATUS_TONES: Record<JobStatus, Tone> = {
  open: 'success',
  draft: 'warning',
  filled: 'primary',
  closed: 'neutral',
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`jobs.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function JobBudget({ job, variant }: { job: JobSummary; variant?: TextVariant }) {
  const { t } = useTranslation();
  // A draft can have one end of the range, or neither.
  const amount = job.budget_min ?? job.budget_max;
  if (amount === null) {
    return (
      <Text variant="detail" color="secondary">
        {t('jobs.noBudget')}
      </Text>
    );
  }
  return (
    <Row align="baseline" wraps style={styles.budget}>
      <Money
        amount={amount}
        maxAmount={job.budget_max ?? amount}
        currency={job.currency}
        variant={variant}
        color="primary"
      />
      <Text variant="caption" color="secondary">
        {t(`jobs.budgetTypes.${job.budget_type}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  budget: { flexShrink: 1, rowGap: SPACING.none },
});
