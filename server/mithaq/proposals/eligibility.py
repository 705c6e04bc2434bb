"""Whether a user may send a proposal. The job's screen shows it, and submission enforces it."""

from typing import Any

from django.conf import settings

from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import require_no_block
from mithaq.accounts.services.standing import require_good_standing
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.errors import DomainError
from mithaq.jobs.models import Job, JobStatus
from mithaq.proposals.errors import (
    DuplicateProposalError,
    JobNotAcceptingProposalsError,
    OwnJobProposalError,
    ProposalLimitError,
)


def get_eligibility(*, job: Job, freelancer: User) -> dict[str, Any]:
    refusal_code: str | None = None
    refusal_params: dict[str, Any] = {}
    try:
        check_can_propose(job=job, freelancer=freelancer)
    except DomainError as error:
        refusal_code, refusal_params = error.code, error.params
    return {
        "job": job,
        "refusal_code": refusal_code,
        "refusal_params": refusal_params,
        "proposal_id": refusal_params.get("proposal_id"),
    }


def check_can_propose(*, job: Job, freelancer: User) -> None:
    if job.employer_id == freelancer.id:
        raise OwnJobProposalError
    existing_proposal = job.proposals.filter(freelancer=freelancer).first()
    if existing_proposal is not None:
        raise DuplicateProposalError(proposal_id=existing_proposal.id)
    if job.status != JobStatus.OPEN:
        raise JobNotAcceptingProposalsError(status=job.status)
    require_good_standing(freelancer)
    require_no_block(freelancer.id, job.employer_id)
    sent_today = freelancer.proposals.filter(created_at__gte=get_day_start(get_business_date()))
    if sent_today.count() >= settings.MAX_PROPOSALS_PER_DAY:
        raise ProposalLimitError(limit=settings.MAX_PROPOSALS_PER_DAY)
