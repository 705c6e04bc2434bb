"""Contract state changes that follow a payment. The caller holds the contract's lock."""

from django.utils import timezone

from mithaq.contracts.models import Contract, ContractStatus, Milestone, MilestoneStatus
from mithaq.contracts.rules import get_fundable_milestone
from mithaq.contracts.services.events import publish_contract_change
from mithaq.core.errors import ActionNotAllowedError
from mithaq.proposals.models import Proposal


def prepare_contract(*, proposal: Proposal) -> Contract:
    """Create or refresh the awaiting_payment contract of `proposal`, and return it locked.

    The caller holds the job's lock.
    """
    job = proposal.job
    terms = {
        "proposal_version": proposal.version,
        "type": job.budget_type,
        "currency": job.currency,
        "commission_rate": proposal.commission_rate,
        "hourly_rate": proposal.hourly_rate,
        "weekly_limit_hours": proposal.weekly_limit_hours,
        "status": ContractStatus.AWAITING_PAYMENT,
        "ended_at": None,
    }
    contracts = Contract.objects.filter(proposal=proposal)
    contract = contracts.select_for_update(no_key=True).first()
    if contract is None:
        contract = Contract.objects.create(
            proposal=proposal,
            job=job,
            employer_id=job.employer_id,
            freelancer_id=proposal.freelancer_id,
            **terms,
        )
    elif contract.started_at is None:
        contracts.update(**terms)
        contract.refresh_from_db()
        contract.milestones.exclude(seq__in=proposal.milestones.values("seq")).delete()
    else:
        raise ActionNotAllowedError(action="hire", status=contract.status)
    copy_milestones(proposal=proposal, contract=contract)
    return contract


def copy_milestones(*, proposal: Proposal, contract: Contract) -> None:
    """Update by `seq`, so that an earlier payment of the first milestone keeps its reference."""
    Milestone.objects.bulk_create(
        [
            Milestone(
                contract=contract,
                seq=item.seq,
                title=item.title,
                amount=item.amount,
                due_date=item.due_date,
            )
            for item in proposal.milestones.all()
        ],
        update_conflicts=True,
        unique_fields=["contract", "seq"],
        update_fields=["title", "amount", "due_date"],
    )


def activate_contract(*, contract: Contract) -> None:
    if contract.status != ContractStatus.AWAITING_PAYMENT:
        raise ActionNotAllowedError(action="activate", status=contract.status)
    contract.status = ContractStatus.ACTIVE
    contract.started_at = timezone.now()
    contract.save(update_fields=["status", "started_at"])


def mark_milestone_funded(*, contract: Contract, milestone: Milestone) -> None:
    if milestone != get_fundable_milestone(contract):
        raise ActionNotAllowedError(action="fund", status=milestone.status)
    milestone.status = MilestoneStatus.FUNDED
    milestone.funded_at = timezone.now()
    milestone.save(update_fields=["status", "funded_at"])


def discard_unpaid_contract(*, contract: Contract) -> None:
    """Cancel an awaiting_payment contract. The row stays because its payments refer to it."""
    if contract.status == ContractStatus.AWAITING_PAYMENT:
        contract.status = ContractStatus.CANCELLED
        contract.ended_at = timezone.now()
        contract.save(update_fields=["status", "ended_at"])
        publish_contract_change(contract)
