from uuid import UUID

from mithaq.contracts.models import Amendment, Contract, Milestone


def lock_contract(contract_id: UUID) -> Contract:
    """The contract is second in the lock order: job, contract, wallet.

    Its lock also guards its milestones, payments and weeks: reread them after taking it.
    """
    return Contract.objects.select_for_update(no_key=True).get(id=contract_id)


def lock_milestone(milestone_id: UUID) -> Milestone:
    """Lock the milestone's contract, then reread it. `milestone.contract` is the locked row."""
    contract_id = Milestone.objects.values_list("contract_id", flat=True).get(id=milestone_id)
    return lock_contract(contract_id).milestones.get(id=milestone_id)


def lock_amendment(amendment_id: UUID) -> Amendment:
    """Lock the amendment's contract, then reread it. `amendment.contract` is the locked row."""
    contract_id = Amendment.objects.values_list("contract_id", flat=True).get(id=amendment_id)
    return lock_contract(contract_id).amendments.get(id=amendment_id)
