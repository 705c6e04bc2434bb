"""How milestones stop being open, and the contract status that follows. No money moves here."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import post_contract_event
from mithaq.contracts import notification_types
from mithaq.contracts.locks import lock_contract, lock_milestone
from mithaq.contracts.models import (
    AmendmentStatus,
    Contract,
    ContractStatus,
    Milestone,
    MilestoneStatus,
)
from mithaq.contracts.rules import (
    ContractAction,
    MilestoneAction,
    require_contract_action,
    require_milestone_action,
)
from mithaq.contracts.services.amendments import close_amendments
from mithaq.contracts.services.events import (
    notify_about_milestone,
    notify_parties,
    post_milestone_event,
    publish_contract_change,
)


@transaction.atomic
def drop_milestone(*, user: User, milestone_id: UUID) -> None:
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.DROP)
    milestone.status = MilestoneStatus.DROPPED
    milestone.save(update_fields=["status"])
    close_amendments(milestone.amendments.all(), AmendmentStatus.OBSOLETE)

    contract = milestone.contract
    notify_about_milestone(
        milestone, notification_types.MILESTONE_DROPPED, [contract.get_other_party_id(user.id)]
    )
    _update_contract_status(contract)


@transaction.atomic
def end_contract(*, user: User, contract_id: UUID) -> None:
    """Drop every unfunded milestone of a contract that holds nothing in escrow."""
    contract = lock_contract(contract_id)
    require_contract_action(contract, user.id, ContractAction.END)
    contract.milestones.filter(status=MilestoneStatus.PENDING).update(
        status=MilestoneStatus.DROPPED
    )
    _update_contract_status(contract)


@transaction.atomic
def freeze_milestone(*, user: User, milestone_id: UUID, dispute_id: UUID) -> Milestone:
    """Block auto-release and every action on the milestone until `dispute_id` is ruled on."""
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.DISPUTE)
    milestone.dispute_id = dispute_id
    milestone.save(update_fields=["dispute_id"])
    close_amendments(milestone.amendments.all(), AmendmentStatus.OBSOLETE)
    post_milestone_event(milestone, ContractEventKind.DISPUTED)
    _update_contract_status(milestone.contract)
    return milestone


def mark_milestone_settled(*, milestone: Milestone, released_amount: Decimal) -> None:
    """Save `milestone`, from `lock_milestone`, with the rest of its amount as refunded."""
    milestone.status = MilestoneStatus.RELEASED if released_amount else MilestoneStatus.REFUNDED
    milestone.released_amount = released_amount
    milestone.refunded_amount = milestone.amount - released_amount
    milestone.settled_at = timezone.now()
    milestone.save()
    close_amendments(milestone.amendments.all(), AmendmentStatus.OBSOLETE)
    _update_contract_status(milestone.contract)


def close_contract(*, contract: Contract, is_completed: bool) -> None:
    """Give the locked `contract`, fixed or hourly, its final status and notify both parties."""
    contract.status = ContractStatus.COMPLETED if is_completed else ContractStatus.CANCELLED
    contract.ended_at = timezone.now()
    contract.save(update_fields=["status", "ended_at"])
    close_amendments(contract.amendments.all(), AmendmentStatus.OBSOLETE)
    notification_type = (
        notification_types.CONTRACT_COMPLETED
        if is_completed
        else notification_types.CONTRACT_CANCELLED
    )
    notify_parties(contract, notification_type, contract.party_ids)
    post_contract_event(
        proposal_id=contract.proposal_id,
        contract_id=contract.id,
        kind=ContractEventKind.COMPLETED if is_completed else ContractEventKind.CANCELLED,
    )
    publish_contract_change(contract)


def _update_contract_status(contract: Contract) -> None:
    milestones = list(contract.milestones.all())
    if any(item.is_in_escrow or item.status == MilestoneStatus.PENDING for item in milestones):
        is_disputed = any(item.is_frozen for item in milestones)
        status = ContractStatus.DISPUTED if is_disputed else ContractStatus.ACTIVE
        if contract.status != status:
            contract.status = status
            contract.save(update_fields=["status"])
        publish_contract_change(contract)
    else:
        is_completed = any(item.released_amount or item.dispute_id for item in milestones)
        close_contract(contract=contract, is_completed=is_completed)
