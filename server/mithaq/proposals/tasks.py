"""The jobs app is a lower layer that cannot call this one, so queries find its status changes."""

from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.jobs.models import JobStatus
from mithaq.proposals.models import Invitation, InvitationStatus, Proposal, ProposalStatus
from mithaq.proposals.services.decisions import decline_proposals_of_closed_job
from mithaq.proposals.services.invitations import send_queued_invitations


@schedule_task(interval=timedelta(minutes=1))
def decline_proposals_of_closed_jobs() -> None:
    undecided = Proposal.objects.filter(
        status=ProposalStatus.SUBMITTED, job__status=JobStatus.CLOSED
    )
    job_ids = undecided.values_list("job_id", flat=True).distinct()
    process_each(job_ids, decline_proposals_of_closed_job)


@schedule_task(interval=timedelta(minutes=1))
def send_invitations_of_published_jobs() -> None:
    queued = Invitation.objects.filter(status=InvitationStatus.QUEUED, job__status=JobStatus.OPEN)
    process_each(queued.values_list("job_id", flat=True).distinct(), send_queued_invitations)
