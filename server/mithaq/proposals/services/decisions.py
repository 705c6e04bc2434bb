"""The employer's writes, and what follows from a job being filled or closed."""

from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.core.errors import ActionNotAllowedError
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import Job, JobStatus
from mithaq.proposals import notification_types
from mithaq.proposals.actions import ProposalAction, lock_proposal_for_action
from mithaq.proposals.models import Proposal, ProposalDeclineReason, ProposalStatus
from mithaq.proposals.services.events import (
    notify_about_proposal,
    notify_authors,
    publish_proposal_change,
)

NOTIFICATION_TYPE_BY_DECLINE_REASON = {
    ProposalDeclineReason.EMPLOYER_DECISION: notification_types.PROPOSAL_DECLINED,
    ProposalDeclineReason.JOB_FILLED: notification_types.PROPOSAL_JOB_FILLED,
    ProposalDeclineReason.JOB_CLOSED: notification_types.PROPOSAL_JOB_CLOSED,
}


@transaction.atomic
def set_proposal_shortlisted(*, proposal_id: UUID, user: User, is_shortlisted: bool) -> Proposal:
    action = ProposalAction.SHORTLIST if is_shortlisted else ProposalAction.UNSHORTLIST
    proposal = lock_proposal_for_action(proposal_id=proposal_id, user=user, action=action)
    proposal.is_shortlisted = is_shortlisted
    proposal.save(update_fields=["is_shortlisted"])
    if is_shortlisted:
        notify_about_proposal(
            user_id=proposal.freelancer_id,
            proposal=proposal,
            notification_type=notification_types.PROPOSAL_SHORTLISTED,
            deduplication_key=str(proposal.id),
        )
    publish_proposal_change(proposal)
    return proposal


@transaction.atomic
def decline_proposal(*, proposal_id: UUID, user: User) -> None:
    proposal = lock_proposal_for_action(
        proposal_id=proposal_id, user=user, action=ProposalAction.DECLINE
    )
    mark_proposals_declined([proposal], ProposalDeclineReason.EMPLOYER_DECISION)


def mark_proposal_hired(*, proposal: Proposal) -> None:
    """Hire `proposal` and decline the job's others. The caller holds the job's lock."""
    proposal.refresh_from_db(fields=["status"])
    if proposal.status != ProposalStatus.SUBMITTED:
        raise ActionNotAllowedError(action=ProposalAction.HIRE, status=proposal.status)
    proposal.status = ProposalStatus.HIRED
    proposal.save(update_fields=["status"])
    publish_proposal_change(proposal)
    decline_remaining_proposals(proposal.job, ProposalDeclineReason.JOB_FILLED)


@transaction.atomic
def decline_proposals_of_closed_job(job_id: UUID) -> None:
    job = lock_job(job_id)
    if job.status == JobStatus.CLOSED:
        decline_remaining_proposals(job, ProposalDeclineReason.JOB_CLOSED)


def decline_remaining_proposals(job: Job, reason: ProposalDeclineReason) -> None:
    remaining = job.proposals.filter(status=ProposalStatus.SUBMITTED).select_related("freelancer")
    if proposals := list(remaining):
        mark_proposals_declined(proposals, reason)


def mark_proposals_declined(proposals: list[Proposal], reason: ProposalDeclineReason) -> None:
    """`proposals` belong to one job, whose lock the caller holds."""
    Proposal.objects.filter(id__in=[proposal.id for proposal in proposals]).update(
        status=ProposalStatus.DECLINED, decline_reason=reason
    )
    notify_authors(proposals, NOTIFICATION_TYPE_BY_DECLINE_REASON[reason])
    publish_proposal_change(*proposals)
