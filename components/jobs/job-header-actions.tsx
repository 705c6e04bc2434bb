import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SaveButton } from '@/components/discovery/save-button';
import { shareItem } from '@/components/discovery/share-item';
import { SafetyMenu } from '@/components/moderation/safety-menu';
import { IconAction } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { Job } from '@/repositories/job-repository';

/** Puts a job's actions in the screen's header. A draft or a removed job has none. */
export function JobHeaderActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const actions = job.status !== 'draft' && !job.is_removed && (
    <Row gap="none">
      <IconAction
        icon="share-social-outline"
        label={t('discovery.share')}
        onPress={() => shareItem(job.title, `/jobs/${job.id}`)}
      />
      {!job.is_owner && <SaveButton kind="jobs" itemId={job.id} />}
      <SafetyMenu subject={{ kind: 'job', id: job.id }} owner={job.employer} />
    </Row>
  );
  return <Stack.Screen options={{ headerRight: () => actions }} />;
}
