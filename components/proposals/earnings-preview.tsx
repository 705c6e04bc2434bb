import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EarningsSummary } from '@/components/proposals/earnings-summary';
import { parseHourlyTerms, type ProposalValues } from '@/components/proposals/proposal-values';
import { Button } from '@/components/ui/button';
import { OPACITY } from '@/constants/theme';
import { useDebounce } from '@/hooks/use-debounce';
import { getEarningsPreviewQuery, type ProposalJob } from '@/repositories/proposal-repository';

type EarningsPreviewProps = { job: ProposalJob; proposalId: string | undefined };

/** The server's net amount for the enclosing proposal form. */
export function EarningsPreview({ job, proposalId }: EarningsPreviewProps) {
  const { t } = useTranslation();
  const { values } = useFormikContext<ProposalValues>();
  const hourlyRate = useDebounce(values.hourly_rate);
  const weeklyLimit = useDebounce(values.weekly_limit_hours);
  const preview = useQuery(
    getEarningsPreviewQuery({
      ...parseHourlyTerms(hourlyRate, weeklyLimit),
      milestone_amounts: values.milestones.map((milestone) => milestone.amount),
      proposal_id: proposalId,
    }),
  );
  // Offline, the previous terms' amounts would stay on screen indefinitely.
  const isOutdated = preview.isPlaceholderData && preview.isPaused;

  return (
    <View style={preview.isPlaceholderData && styles.updating}>
      <EarningsSummary earnings={isOutdated ? undefined : preview.data} job={job} />
      {preview.isError && (
        <Button
          label={t('proposals.earnings.previewFailed')}
          variant="plain"
          isCompact
          onPress={preview.refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ updating: { opacity: OPACITY.pressed } });
