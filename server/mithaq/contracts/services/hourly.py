"""What the timesheets app records on an hourly contract. The caller holds the contract's lock."""

from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract, ContractStatus


def set_paused_by(*, contract: Contract, user_id: UUID | None) -> None:
    contract.paused_by_id = user_id
    contract.save(update_fields=["paused_by"])


def mark_contract_ended(*, contract: Contract) -> None:
    contract.ended_at = timezone.now()
    contract.paused_by_id = None
    contract.save(update_fields=["ended_at", "paused_by"])


def add_refunded_amount(*, contract: Contract, amount: Decimal) -> None:
    contract.hourly_refunded_amount += amount
    contract.save(update_fields=["hourly_refunded_amount"])


def record_week_summary(
    *,
    contract: Contract,
    ended_weeks_amount: Decimal,
    has_week_to_review: bool,
    has_queried_week: bool,
    has_disputed_week: bool,
) -> None:
    """Store the state of the unpaid weeks, and the status that follows from it."""
    if contract.status not in ONGOING_CONTRACT_STATUSES:
        return
    contract.ended_weeks_amount = ended_weeks_amount
    contract.has_week_to_review = has_week_to_review
    contract.has_queried_week = has_queried_week
    if has_disputed_week:
        contract.status = ContractStatus.DISPUTED
    else:
        contract.status = ContractStatus.PAUSED if contract.paused_by_id else ContractStatus.ACTIVE
    contract.save(
        update_fields=["ended_weeks_amount", "has_week_to_review", "has_queried_week", "status"]
    )
