from uuid import UUID

from mithaq.contracts.models import Contract


def lock_contract(contract_id: UUID) -> Contract:
    """The contract is second in the lock order: job, contract, wallet.

    Its lock also guards its milestones, payments and weeks: reread them after taking it.
    """
    return Contract.objects.select_for_update(no_key=True).get(id=contract_id)
