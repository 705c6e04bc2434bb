import { Stack } from 'expo-router';

import { SaveButton } from '@/components/discovery/save-button';
import { createShareItem } from '@/components/discovery/share-item';
import { SafetyMenu } from '@/components/moderation/safety-menu';
import { Row } from '@/components/ui/layout';
import type { Job } from '@/repositories/job-repository';

/** Puts a job's actions in the screen's header. A draft or a removed job has none. */
export function JobHeaderActions({ job }: { job: Job }) {
  const items = [createShareItem(job.title, `/jobs/${job.id}`)];
  const actions = job.status !== 'draft' && !job.is_removed && (
    <Row gap="none">
      {!job.is_owner && <SaveButton kind="jobs" itemId={job.id} />}
      <SafetyMenu subject={{ kind: 'job', id: job.id }} owner={job.employer} items={items} />
    </Row>
  );
  return <Stack.Screen options={{ headerRight: () => actions }} />;
}
