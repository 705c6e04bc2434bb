import { Row, TrailingRow } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { formatTimeAgo } from '@/i18n/dates';
import type { ProposalJob } from '@/repositories/proposal-repository';

export function EmployerLine({ job, time }: { job: ProposalJob; time: string }) {
  return (
    <TrailingRow
      trailing={
        <Text variant="caption" color="secondary">
          {formatTimeAgo(time)}
        </Text>
      }
    >
      <Row>
        <Avatar person={job.employer} size="xs" />
        <PersonName person={job.employer} variant="caption" weight="regular" color="secondary" />
      </Row>
    </TrailingRow>
  );
}
