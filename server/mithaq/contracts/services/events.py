"""Notifies the parties of a contract's changes."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import post_contract_event
from mithaq.contracts.models import Amendment, Contract, Milestone
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_users


def publish_contract_change(contract: Contract) -> None:
    publish_change(user_ids=contract.party_ids, resources=["contracts", "dashboard", "wallet"])


def post_milestone_event(
    milestone: Milestone, kind: ContractEventKind, amount: Decimal | None = None
) -> None:
    post_contract_event(
        proposal_id=milestone.contract.proposal_id,
        contract_id=milestone.contract_id,
        kind=kind,
        title=milestone.title,
        amount=amount,
    )


def notify_parties(
    contract: Contract,
    notification_type: NotificationType,
    user_ids: Iterable[UUID],
    **details: Any,
) -> None:
    payload = {
        "contract_id": contract.id,
        "job_title": contract.job.title,
        "currency": contract.currency,
        **details,
    }
    notify_users(user_ids=user_ids, notification_type=notification_type, payload=payload)


def notify_about_milestone(
    terms: Milestone | Amendment,
    notification_type: NotificationType,
    user_ids: Iterable[UUID],
    **details: Any,
) -> None:
    notify_parties(
        terms.contract,
        notification_type,
        user_ids,
        milestone_title=terms.title,
        amount=terms.amount,
        due_date=terms.due_date,
        **details,
    )
