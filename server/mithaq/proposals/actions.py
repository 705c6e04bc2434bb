"""What each party may do with a proposal. Replies list it, and services enforce it."""

from uuid import UUID

from django.db import models

from mithaq.accounts.models import User
from mithaq.core.errors import ActionNotAllowedError
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import JobStatus
from mithaq.proposals.models import Proposal, ProposalStatus


class ProposalAction(models.TextChoices):
    EDIT = "edit"
    WITHDRAW = "withdraw"
    HIRE = "hire"
    SHORTLIST = "shortlist"
    UNSHORTLIST = "unshortlist"
    DECLINE = "decline"


def get_allowed_actions(proposal: Proposal, user_id: UUID) -> list[ProposalAction]:
    if proposal.status != ProposalStatus.SUBMITTED or proposal.job.status != JobStatus.OPEN:
        return []
    if user_id == proposal.freelancer_id:
        return [ProposalAction.EDIT, ProposalAction.WITHDRAW]
    if user_id == proposal.job.employer_id:
        toggle = ProposalAction.UNSHORTLIST if proposal.is_shortlisted else ProposalAction.SHORTLIST
        return [ProposalAction.HIRE, toggle, ProposalAction.DECLINE]
    return []


def lock_proposal_for_action(*, proposal_id: UUID, user: User, action: ProposalAction) -> Proposal:
    """Lock the proposal's job, reread the proposal and check that `user` may take `action`."""
    job = lock_job(Proposal.objects.values_list("job_id", flat=True).get(id=proposal_id))
    proposal = job.proposals.select_related("freelancer").get(id=proposal_id)
    if action not in get_allowed_actions(proposal, user.id):
        raise ActionNotAllowedError(action=action, status=proposal.status)
    return proposal
