from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.jobs.models import JobStatus
from mithaq.proposals.models import Proposal, ProposalStatus
from mithaq.proposals.services.decisions import decline_proposals_of_closed_job


@schedule_task(interval=timedelta(minutes=1))
def decline_proposals_of_closed_jobs() -> None:
    """The jobs app is a lower layer that cannot call this one, so a query finds closed jobs."""
    undecided = Proposal.objects.filter(
        status=ProposalStatus.SUBMITTED, job__status=JobStatus.CLOSED
    )
    job_ids = undecided.values_list("job_id", flat=True).distinct()
    process_each(job_ids, decline_proposals_of_closed_job)
