import type { Schemas } from '@/api/types';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { inviteFreelancer } from '@/repositories/invitation-repository';

/** The job already exists, so a refused invitation is reported without failing its form. */
export async function inviteToNewJob(
  job: Pick<Schemas['Job'], 'id' | 'status'>,
  freelancerId: string,
): Promise<void> {
  try {
    await inviteFreelancer({ job_id: job.id, freelancer_id: freelancerId });
    showSuccessToast(
      i18n.t(job.status === 'draft' ? 'proposals.invite.queued' : 'proposals.invite.sentWithJob'),
    );
  } catch (error) {
    showErrorToast(error);
  }
}
