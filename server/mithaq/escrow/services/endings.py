"""The ways that a funded milestone ends without approval: by consent, or by a ruling."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.contracts.locks import lock_milestone
from mithaq.contracts.models import AmendmentKind, AmendmentStatus, Milestone
from mithaq.contracts.rules import MilestoneAction, require_milestone_action
from mithaq.contracts.services.amendments import close_amendments
from mithaq.contracts.services.events import notify_about_milestone, post_milestone_event
from mithaq.contracts.services.settlement import mark_milestone_settled
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.money import ZERO, round_amount
from mithaq.escrow.notification_types import MILESTONE_CANCELLED
from mithaq.escrow.services.refunds import request_refund
from mithaq.escrow.services.release import credit_freelancer


@dataclass(frozen=True)
class EscrowSplit:
    released_amount: Decimal
    refunded_amount: Decimal


def split_escrow(*, amount: Decimal, percent_to_freelancer: int) -> EscrowSplit:
    """Split the gross `amount`. The refund is the remainder, so the shares always sum to it."""
    if not 0 <= percent_to_freelancer <= 100:
        raise ValueError(f"percent_to_freelancer={percent_to_freelancer} is outside 0 to 100.")
    released_amount = round_amount(amount * percent_to_freelancer / 100)
    return EscrowSplit(released_amount=released_amount, refunded_amount=amount - released_amount)


@transaction.atomic
def refund_milestone(*, user: User, milestone_id: UUID) -> Milestone:
    """The freelancer's consent to cancel, with or without a request from the employer."""
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.REFUND)
    close_amendments(
        milestone.amendments.filter(kind=AmendmentKind.CANCEL_MILESTONE), AmendmentStatus.ACCEPTED
    )
    notify_about_milestone(milestone, MILESTONE_CANCELLED, [milestone.contract.employer_id])
    _refund_employer(milestone, milestone.amount)
    mark_milestone_settled(milestone=milestone, released_amount=ZERO)
    return milestone


@transaction.atomic
def settle_frozen_milestone(*, milestone_id: UUID, percent_to_freelancer: int) -> Milestone:
    """Apply a ruling: 100 releases the milestone, 0 refunds it and any other value splits it."""
    milestone = lock_milestone(milestone_id)
    if not milestone.is_frozen:
        raise ActionNotAllowedError(action="settle", status=milestone.status)
    split = split_escrow(amount=milestone.amount, percent_to_freelancer=percent_to_freelancer)
    post_milestone_event(milestone, ContractEventKind.DISPUTE_RESOLVED)
    if split.released_amount:
        credit_freelancer(milestone=milestone, gross=split.released_amount)
    if split.refunded_amount:
        _refund_employer(milestone, split.refunded_amount)
    milestone.split_percent_to_freelancer = percent_to_freelancer
    mark_milestone_settled(milestone=milestone, released_amount=split.released_amount)
    return milestone


def _refund_employer(milestone: Milestone, amount: Decimal) -> None:
    request_refund(
        contract=milestone.contract, amount=amount, ref_id=milestone.id, milestone=milestone
    )
    post_milestone_event(milestone, ContractEventKind.REFUNDED, amount)
