from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract, Milestone
from mithaq.escrow.models import Payment
from mithaq.proposals.models import Proposal

# With the rows that `check_hireable` reads.
HIRE_PROPOSALS = Proposal.objects.select_related("job__employer", "freelancer")


def get_employer_proposal(*, user: User, proposal_id: UUID) -> Proposal:
    return get_object_or_404(HIRE_PROPOSALS, id=proposal_id, job__employer=user)


def get_employer_contract(*, user: User, contract_id: UUID) -> Contract:
    return get_object_or_404(Contract, id=contract_id, employer=user)


def get_employer_payment(*, user: User, payment_id: UUID) -> Payment:
    return get_object_or_404(Payment, id=payment_id, contract__employer=user)


def get_optional_milestone(*, contract: Contract, milestone_id: UUID | None) -> Milestone | None:
    return get_object_or_404(contract.milestones, id=milestone_id) if milestone_id else None


def list_payments(contract: Contract) -> QuerySet[Payment]:
    return (
        contract.payments.select_related("milestone")
        .prefetch_related("refunds")
        .order_by("-created_at", "-id")
    )
