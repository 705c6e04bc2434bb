import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { JobNextStep } from '@/components/jobs/job-next-step';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/layout';
import { Footer } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { closeJob, deleteDraft, type Job } from '@/repositories/job-repository';
import { navigateBack } from '@/utils/navigation';

export function JobOwnerActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const closeSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const isDraft = job.status === 'draft';

  const buttons: Record<Schemas['JobAction'], ButtonProps> = {
    edit: {
      label: t(isDraft ? 'jobs.actions.completeDraft' : 'common.actions.edit'),
      variant: isDraft ? 'primary' : 'secondary',
      onPress: () => router.push(`/jobs/${job.id}/edit`),
    },
    repost: {
      label: t('jobs.actions.repost'),
      variant: 'secondary',
      onPress: () => router.push({ pathname: '/jobs/new', params: { repost: job.id } }),
    },
    close: { label: t('jobs.actions.close'), variant: 'danger', onPress: closeSheet.open },
    delete: { label: t('jobs.actions.delete'), variant: 'danger', onPress: deleteSheet.open },
  };

  async function confirmClose() {
    await closeJob(job.id);
    showSuccessToast(t('jobs.actions.closed'));
  }

  async function confirmDelete() {
    await deleteDraft(job.id);
    showSuccessToast(t('jobs.actions.deleted'));
    navigateBack();
  }

  // A removed job allows no action, so only its proposals can fill the footer.
  if (job.is_removed && job.proposal_count === 0) return null;
  return (
    <Footer>
      <JobNextStep job={job} />
      <Row wraps>
        {job.allowed_actions.map((action) => (
          <Button key={action} {...buttons[action]} isCompact grows />
        ))}
      </Row>
      <ConfirmSheet
        isOpen={closeSheet.isOpen}
        onClose={closeSheet.close}
        title={t('jobs.actions.closeTitle')}
        message={t('jobs.actions.closeBody')}
        confirmLabel={t('jobs.actions.close')}
        isDestructive
        onConfirm={confirmClose}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('jobs.actions.deleteTitle')}
        message={t('jobs.actions.deleteBody')}
        confirmLabel={t('jobs.actions.delete')}
        isDestructive
        onConfirm={confirmDelete}
      />
    </Footer>
  );
}
