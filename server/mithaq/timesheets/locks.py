from uuid import UUID

from mithaq.contracts.locks import lock_contract
from mithaq.timesheets.models import Week


def lock_week(week_id: UUID) -> Week:
    """Lock the week's contract, then reread it. `week.contract` is the locked row."""
    contract_id = Week.objects.values_list("contract_id", flat=True).get(id=week_id)
    return lock_contract(contract_id).weeks.get(id=week_id)
