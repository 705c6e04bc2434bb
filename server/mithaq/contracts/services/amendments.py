"""Changes of terms that take effect only when the other party accepts."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts import notification_types
from mithaq.contracts.errors import (
    AmendmentDateInPastError,
    AmendmentDateUnchangedError,
    ContractMilestoneLimitError,
)
from mithaq.contracts.locks import lock_amendment, lock_contract, lock_milestone
from mithaq.contracts.models import Amendment, AmendmentKind, AmendmentStatus
from mithaq.contracts.rules import (
    AmendmentAction,
    ContractAction,
    MilestoneAction,
    require_amendment_action,
    require_contract_action,
    require_milestone_action,
)
from mithaq.contracts.services.events import notify_about_milestone, publish_contract_change
from mithaq.core.business_time import get_business_date
from mithaq.notifications.registry import NotificationType


@transaction.atomic
def propose_milestone(
    *, user: User, contract_id: UUID, title: str, amount: Decimal, due_date: date
) -> Amendment:
    contract = lock_contract(contract_id)
    require_contract_action(contract, user.id, ContractAction.ADD_MILESTONE)
    _reject_past_date(due_date)
    if contract.milestones.count() >= settings.MAX_MILESTONES_PER_CONTRACT:
        raise ContractMilestoneLimitError(limit=settings.MAX_MILESTONES_PER_CONTRACT)
    amendment = contract.amendments.create(
        proposer=user,
        kind=AmendmentKind.ADD_MILESTONE,
        title=title,
        amount=amount,
        due_date=due_date,
    )
    _notify_other_party(amendment, user, notification_types.MILESTONE_PROPOSED)
    return amendment


@transaction.atomic
def propose_due_date(
    *, user: User, milestone_id: UUID, due_date: date, reason: str = ""
) -> Amendment:
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.MOVE_DUE_DATE)
    _reject_past_date(due_date)
    if due_date == milestone.due_date:
        raise AmendmentDateUnchangedError
    amendment = milestone.contract.amendments.create(
        proposer=user,
        kind=AmendmentKind.MOVE_DUE_DATE,
        milestone=milestone,
        title=milestone.title,
        amount=milestone.amount,
        due_date=due_date,
        reason=reason,
    )
    _notify_other_party(amendment, user, notification_types.DUE_DATE_PROPOSED)
    return amendment


@transaction.atomic
def request_cancellation(*, user: User, milestone_id: UUID, reason: str) -> Amendment:
    """Ask the freelancer to refund a funded milestone. A running review period continues."""
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.REQUEST_CANCELLATION)
    amendment = milestone.contract.amendments.create(
        proposer=user,
        kind=AmendmentKind.CANCEL_MILESTONE,
        milestone=milestone,
        title=milestone.title,
        amount=milestone.amount,
        due_date=milestone.due_date,
        reason=reason,
    )
    _notify_other_party(amendment, user, notification_types.CANCELLATION_REQUESTED)
    return amendment


@transaction.atomic
def accept_amendment(*, user: User, amendment_id: UUID) -> None:
    amendment = lock_amendment(amendment_id)
    require_amendment_action(amendment, user.id, AmendmentAction.ACCEPT)
    _reject_past_date(amendment.due_date)
    milestones = amendment.contract.milestones
    if amendment.milestone_id:
        milestones.filter(id=amendment.milestone_id).update(
            due_date=amendment.due_date, is_overdue_notified=False
        )
    else:
        milestones.create(
            seq=milestones.count() + 1,
            title=amendment.title,
            amount=amendment.amount,
            due_date=amendment.due_date,
        )
    close_amendments(Amendment.objects.filter(id=amendment_id), AmendmentStatus.ACCEPTED)
    _notify_other_party(amendment, user, notification_types.AMENDMENT_ACCEPTED)


@transaction.atomic
def decline_amendment(*, user: User, amendment_id: UUID) -> None:
    amendment = lock_amendment(amendment_id)
    require_amendment_action(amendment, user.id, AmendmentAction.DECLINE)
    close_amendments(Amendment.objects.filter(id=amendment_id), AmendmentStatus.DECLINED)
    _notify_other_party(amendment, user, notification_types.AMENDMENT_DECLINED)


@transaction.atomic
def retract_amendment(*, user: User, amendment_id: UUID) -> None:
    amendment = lock_amendment(amendment_id)
    require_amendment_action(amendment, user.id, AmendmentAction.RETRACT)
    close_amendments(Amendment.objects.filter(id=amendment_id), AmendmentStatus.RETRACTED)
    _notify_other_party(amendment, user, notification_types.AMENDMENT_RETRACTED)


def close_amendments(amendments: QuerySet[Amendment], status: AmendmentStatus) -> None:
    """Give the open ones among `amendments` their final `status`, under the contract's lock."""
    amendments.filter(status=AmendmentStatus.OPEN).update(status=status, closed_at=timezone.now())


def _reject_past_date(due_date: date) -> None:
    if due_date < get_business_date():
        raise AmendmentDateInPastError


def _notify_other_party(
    amendment: Amendment, actor: User, notification_type: NotificationType
) -> None:
    contract = amendment.contract
    notify_about_milestone(amendment, notification_type, [contract.get_other_party_id(actor.id)])
    publish_contract_change(contract)
