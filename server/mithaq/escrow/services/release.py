"""Pays a milestone from escrow to the freelancer's wallet."""

from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.contracts.locks import lock_milestone
from mithaq.contracts.models import Milestone
from mithaq.contracts.rules import MilestoneAction, require_milestone_action
from mithaq.contracts.services.events import notify_about_milestone, post_milestone_event
from mithaq.contracts.services.settlement import mark_milestone_settled
from mithaq.core.business_time import get_business_date
from mithaq.escrow.notification_types import MILESTONE_AUTO_RELEASED, MILESTONE_RELEASED
from mithaq.ledger.models import WalletEntryType
from mithaq.ledger.posting import Label
from mithaq.ledger.services import record_release


@transaction.atomic
def approve_milestone(*, user: User, milestone_id: UUID) -> Milestone:
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.APPROVE)
    _release_in_full(milestone)
    return milestone


@transaction.atomic
def auto_release_milestone(milestone_id: UUID) -> None:
    """Release the milestone if, under the lock, its review period has elapsed."""
    milestone = lock_milestone(milestone_id)
    if milestone.auto_release_at is None or milestone.auto_release_at > timezone.now():
        return
    milestone.is_auto_released = True
    notify_about_milestone(milestone, MILESTONE_AUTO_RELEASED, [milestone.contract.employer_id])
    _release_in_full(milestone)


def credit_freelancer(*, milestone: Milestone, gross: Decimal) -> None:
    """Move `gross` of the locked `milestone` out of escrow, less commission."""
    contract = milestone.contract
    split = record_release(
        ref_id=milestone.id,
        entry_type=WalletEntryType.ESCROW_RELEASE,
        contract_id=contract.id,
        freelancer_id=contract.freelancer_id,
        currency=contract.currency,
        gross=gross,
        commission_rate=contract.commission_rate,
        label=Label(job_title=contract.job.title, milestone_title=milestone.title),
    )
    notify_about_milestone(
        milestone,
        MILESTONE_RELEASED,
        [contract.freelancer_id],
        net_amount=split.net,
        available_date=get_business_date(timezone.now() + settings.HOLDING_PERIOD),
    )
    post_milestone_event(milestone, ContractEventKind.RELEASED, gross)


def _release_in_full(milestone: Milestone) -> None:
    milestone.approved_at = timezone.now()
    credit_freelancer(milestone=milestone, gross=milestone.amount)
    mark_milestone_settled(milestone=milestone, released_amount=milestone.amount)
