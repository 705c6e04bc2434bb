from uuid import UUID

from mithaq.contracts.locks import LOCKED_CONTRACTS
from mithaq.contracts.models import Contract
from mithaq.timesheets.models import Week


def lock_week_contract(week_id: UUID) -> Contract:
    return LOCKED_CONTRACTS.get(weeks=week_id)


def lock_week(week_id: UUID) -> Week:
    """Lock the week's contract, then reread the week. `week.contract` is the locked row."""
    return lock_week_contract(week_id).weeks.get(id=week_id)
