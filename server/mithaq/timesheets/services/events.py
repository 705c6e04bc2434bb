"""The socket events, chat events and notifications of a timesheet's changes."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import post_contract_event
from mithaq.contracts.models import Contract
from mithaq.contracts.services.events import notify_parties
from mithaq.escrow.checkout import get_top_up_amount
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.timesheets.models import Week
from mithaq.timesheets.notification_types import TOP_UP_NEEDED


def publish_timesheet_change(contract: Contract) -> None:
    publish_change(
        user_ids=contract.party_ids,
        resources=["contracts", "weeks", "timer", "dashboard", "wallet"],
    )


def post_chat_event(
    contract: Contract, kind: ContractEventKind, amount: Decimal | None = None
) -> None:
    post_contract_event(
        proposal_id=contract.proposal_id, contract_id=contract.id, kind=kind, amount=amount
    )


def notify_about_week(
    week: Week, notification_type: NotificationType, user_id: UUID, **details: Any
) -> None:
    notify_parties(
        week.contract,
        notification_type,
        [user_id],
        week_id=week.id,
        start_date=week.start_date,
        payout_date=week.payout_date,
        amount=week.amount,
        **details,
    )


def prompt_top_up(contract: Contract) -> None:
    amount = get_top_up_amount(contract)
    if amount and contract.paused_by_id is None:
        notify_parties(contract, TOP_UP_NEEDED, [contract.employer_id], amount=amount)
