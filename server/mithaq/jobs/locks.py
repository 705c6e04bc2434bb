from uuid import UUID

from mithaq.jobs.models import Job


def lock_job(job_id: UUID) -> Job:
    """The job is first in the lock order: job, contract, wallet. It also guards its proposals."""
    return Job.objects.select_for_update(no_key=True).get(id=job_id)
