"""The freelancer's writes."""

from uuid import UUID

from django.conf import settings
from django.db import transaction

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import require_no_block
from mithaq.accounts.services.standing import require_good_standing
from mithaq.core.business_time import get_business_date
from mithaq.jobs.locks import lock_job
from mithaq.jobs.services import adjust_proposal_count
from mithaq.proposals import notification_types
from mithaq.proposals.actions import ProposalAction, lock_proposal_for_action
from mithaq.proposals.eligibility import check_can_propose
from mithaq.proposals.models import InvitationStatus, Proposal, ProposalMilestone, ProposalStatus
from mithaq.proposals.services.events import notify_about_proposal, publish_proposal_change
from mithaq.proposals.terms import ProposalTerms, validate_terms


@transaction.atomic
def submit_proposal(*, job_id: UUID, freelancer: User, terms: ProposalTerms) -> Proposal:
    # The daily limit spans jobs, so the job's lock alone does not cover it.
    freelancer = lock_user(freelancer.id)
    job = lock_job(job_id)
    check_can_propose(job=job, freelancer=freelancer)
    proposal = Proposal(job=job, freelancer=freelancer, commission_rate=settings.COMMISSION_RATE)
    save_terms(proposal, terms)
    adjust_proposal_count(job=job, delta=1)
    job.invitations.filter(freelancer=freelancer).update(status=InvitationStatus.ACCEPTED)
    notify_about_proposal(
        user_id=job.employer_id,
        proposal=proposal,
        notification_type=notification_types.PROPOSAL_RECEIVED,
    )
    publish_proposal_change(proposal)
    return proposal


@transaction.atomic
def edit_proposal(*, proposal_id: UUID, user: User, terms: ProposalTerms) -> Proposal:
    """Replace the terms. The proposal keeps the commission rate that it was sent with."""
    proposal = lock_proposal_for_action(
        proposal_id=proposal_id, user=user, action=ProposalAction.EDIT
    )
    require_good_standing(user)
    require_no_block(user.id, proposal.job.employer_id)
    proposal.version += 1
    proposal.milestones.all().delete()
    save_terms(proposal, terms)
    notify_about_proposal(
        user_id=proposal.job.employer_id,
        proposal=proposal,
        notification_type=notification_types.PROPOSAL_EDITED,
        # A series of corrections reaches the employer once a day.
        deduplication_key=f"{proposal.id}:{get_business_date()}",
    )
    publish_proposal_change(proposal)
    return proposal


@transaction.atomic
def withdraw_proposal(*, proposal_id: UUID, user: User) -> Proposal:
    proposal = lock_proposal_for_action(
        proposal_id=proposal_id, user=user, action=ProposalAction.WITHDRAW
    )
    proposal.status = ProposalStatus.WITHDRAWN
    proposal.save(update_fields=["status"])
    adjust_proposal_count(job=proposal.job, delta=-1)
    notify_about_proposal(
        user_id=proposal.job.employer_id,
        proposal=proposal,
        notification_type=notification_types.PROPOSAL_WITHDRAWN,
    )
    publish_proposal_change(proposal)
    return proposal


def save_terms(proposal: Proposal, terms: ProposalTerms) -> None:
    validate_terms(terms, budget_type=proposal.job.budget_type)
    proposal.cover_letter = terms.cover_letter
    proposal.amount = terms.amount
    proposal.hourly_rate = terms.hourly_rate
    proposal.weekly_limit_hours = terms.weekly_limit_hours
    proposal.save()
    ProposalMilestone.objects.bulk_create(
        ProposalMilestone(
            proposal=proposal,
            seq=seq,
            title=milestone.title,
            amount=milestone.amount,
            due_date=milestone.due_date,
        )
        for seq, milestone in enumerate(terms.milestones, start=1)
    )
