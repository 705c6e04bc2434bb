from uuid import UUID

from mithaq.contracts.models import Amendment, Contract, Milestone

# Every change of a milestone or an amendment sends a notification that names the job.
LOCKED_CONTRACTS = Contract.objects.select_for_update(of=["self"], no_key=True).select_related(
    "job"
)


def lock_contract(contract_id: UUID) -> Contract:
    """The contract is second in the lock order: job, contract, wallet.

    Its lock also guards its milestones, payments and weeks: reread them after taking it.
    """
    return Contract.objects.select_for_update(no_key=True).get(id=contract_id)


def lock_milestone(milestone_id: UUID) -> Milestone:
    """Lock the milestone's contract, then reread it. `milestone.contract` is the locked row."""
    return LOCKED_CONTRACTS.get(milestones=milestone_id).milestones.get(id=milestone_id)


def lock_amendment(amendment_id: UUID) -> Amendment:
    """Lock the amendment's contract, then reread it. `amendment.contract` is the locked row."""
    return LOCKED_CONTRACTS.get(amendments=amendment_id).amendments.get(id=amendment_id)
