import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { joinDetails } from '@/components/proposals/descriptions';
import { JobLink } from '@/components/proposals/job-heading';
import { Chip, ChipBar, SegmentedControl } from '@/components/ui/choices';
import { formatMoney } from '@/i18n/money';
import type { JobProposalsFilter } from '@/repositories/proposal-repository';

const SORTS = ['newest', 'price', 'rating'] as const;
const GROUPS = ['active', 'shortlisted', 'declined'] as const;

type JobProposalsHeaderProps = {
  summary: Schemas['JobProposalsSummary'];
  filter: JobProposalsFilter;
  onChange: (filter: JobProposalsFilter) => void;
};

export function JobProposalsHeader({ summary, filter, onChange }: JobProposalsHeaderProps) {
  const { t } = useTranslation();
  const { job, average_price: averagePrice } = summary;
  const averageKey = job.budget_type === 'hourly' ? 'averageRate' : 'averagePrice';
  const caption = joinDetails(
    t('jobs.proposalCount', { count: summary.active_count }),
    summary.active_count > 1 &&
      averagePrice &&
      t(`proposals.received.${averageKey}`, { price: formatMoney(averagePrice, job.currency) }),
  );
  const groups = GROUPS.filter(
    (group) => group === 'active' || group === filter.group || summary[`${group}_count`] > 0,
  );

  return (
    <>
      <JobLink job={job} caption={caption} />
      {summary[`${filter.group}_count`] > 1 && (
        <SegmentedControl
          options={SORTS.map((value) => ({ value, label: t(`proposals.received.sort.${value}`) }))}
          value={filter.sort}
          onChange={(sort) => onChange({ ...filter, sort })}
        />
      )}
      {groups.length > 1 && (
        <ChipBar>
          {groups.map((group) => (
            <Chip
              key={group}
              label={`${t(`proposals.received.group.${group}`)} (${summary[`${group}_count`]})`}
              isSelected={group === filter.group}
              onPress={() => onChange({ ...filter, group })}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
