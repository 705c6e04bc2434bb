import { router } from 'expo-router';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ProposalJob } from '@/repositories/proposal-repository';

export function JobHeading({ title, caption }: { title: string; caption: string }) {
  return (
    <Column>
      <UserText role="heading" variant="heading" align="start">
        {title}
      </UserText>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </Column>
  );
}

/** A JobHeading that opens its job. */
export function JobLink({ job, caption }: { job: ProposalJob; caption: string }) {
  return (
    <Touchable onPress={() => router.push(`/jobs/${job.id}`)}>
      <Row>
        <Column grows>
          <JobHeading title={job.title} caption={caption} />
        </Column>
        <Icon name="chevron-forward" color="outline" />
      </Row>
    </Touchable>
  );
}
