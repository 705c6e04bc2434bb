"""Moves an hourly contract's money out of escrow. The caller holds the contract's lock."""

from decimal import Decimal
from uuid import UUID, uuid4

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from mithaq.chat.models import ContractEventKind
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.contracts.services.hourly import add_refunded_amount
from mithaq.contracts.services.settlement import close_contract
from mithaq.core.business_time import get_business_date
from mithaq.escrow.services.refunds import request_refund
from mithaq.ledger.models import WalletEntryType
from mithaq.ledger.posting import Label
from mithaq.ledger.services import record_release
from mithaq.timesheets import notification_types
from mithaq.timesheets.capacity import get_capacity
from mithaq.timesheets.models import Week, WeekStatus
from mithaq.timesheets.services.events import notify_about_week, post_chat_event


def pay_week(week: Week) -> None:
    if week.amount:
        notify_about_week(week, notification_types.WEEK_CHARGED, week.contract.employer_id)
    settle_week(week, released_amount=week.amount)


def settle_week(week: Week, *, released_amount: Decimal) -> None:
    """Release `released_amount` of the week's gross and refund the rest."""
    week.status = WeekStatus.SETTLED
    week.settled_at = timezone.now()
    week.released_amount = released_amount
    week.refunded_amount = week.amount - released_amount
    week.save()
    if released_amount:
        _credit_freelancer(week)
    _refund_employer(week.contract, week.refunded_amount, ref_id=week.id)


def refund_unreserved_escrow(contract: Contract) -> None:
    # A repeated call finds nothing unreserved, so each refund can take a new ref_id.
    _refund_employer(contract, get_capacity(contract).unreserved_amount, ref_id=uuid4())


def complete_ended_contract(contract: Contract) -> None:
    """Close `contract` if a party has ended it and no week is left to pay."""
    is_ending = contract.ended_at is not None and contract.status in ONGOING_CONTRACT_STATUSES
    if not is_ending or contract.weeks.filter(settled_at=None, minutes__gt=0).exists():
        return
    refund_unreserved_escrow(contract)
    decided_weeks = contract.weeks.filter(Q(released_amount__gt=0) | Q(dispute_id__isnull=False))
    close_contract(contract=contract, is_completed=decided_weeks.exists())


def _credit_freelancer(week: Week) -> None:
    contract = week.contract
    split = record_release(
        ref_id=week.id,
        entry_type=WalletEntryType.HOURLY_PAYOUT,
        contract_id=contract.id,
        freelancer_id=contract.freelancer_id,
        currency=contract.currency,
        gross=week.released_amount,
        commission_rate=contract.commission_rate,
        label=Label(job_title=contract.job.title, week_start=week.start_date),
    )
    notify_about_week(
        week,
        notification_types.WEEK_PAID,
        contract.freelancer_id,
        net_amount=split.net,
        available_date=get_business_date(timezone.now() + settings.HOLDING_PERIOD),
    )
    post_chat_event(contract, ContractEventKind.RELEASED, week.released_amount)


def _refund_employer(contract: Contract, amount: Decimal, *, ref_id: UUID) -> None:
    if amount:
        request_refund(contract=contract, amount=amount, ref_id=ref_id)
        add_refunded_amount(contract=contract, amount=amount)
        post_chat_event(contract, ContractEventKind.REFUNDED, amount)
