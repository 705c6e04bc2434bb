"""Who may do what, and when. Replies list these actions and the services enforce them."""

from decimal import Decimal
from uuid import UUID

from django.db import models

from mithaq.contracts.models import (
    ONGOING_CONTRACT_STATUSES,
    Amendment,
    AmendmentKind,
    AmendmentStatus,
    Contract,
    ContractStatus,
    Milestone,
    MilestoneStatus,
)
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.money import ZERO
from mithaq.jobs.models import BudgetType
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.proposals.models import Proposal

FUNDABLE_CONTRACT_STATUSES = (
    ContractStatus.AWAITING_PAYMENT,
    ContractStatus.ACTIVE,
    ContractStatus.DISPUTED,
)


class ContractAction(models.TextChoices):
    FUND = "fund"
    ADD_MILESTONE = "add_milestone"
    END = "end"
    TOP_UP = "top_up"
    PAUSE = "pause"
    RESUME = "resume"
    END_HOURLY = "end_hourly"


class MilestoneAction(models.TextChoices):
    FUND = "fund"
    SUBMIT = "submit"
    APPROVE = "approve"
    REQUEST_CHANGES = "request_changes"
    MOVE_DUE_DATE = "move_due_date"
    DROP = "drop"
    REQUEST_CANCELLATION = "request_cancellation"
    REFUND = "refund"
    DISPUTE = "dispute"


class AmendmentAction(models.TextChoices):
    ACCEPT = "accept"
    # Replaces accept on a cancellation: the freelancer consents by refunding the milestone.
    REFUND = "refund"
    DECLINE = "decline"
    RETRACT = "retract"


def get_fundable_milestone(contract: Contract) -> Milestone | None:
    """Milestones are funded in `seq` order, whether or not earlier ones are released."""
    if contract.status not in FUNDABLE_CONTRACT_STATUSES:
        return None
    milestones = contract.milestones.all()
    return next((item for item in milestones if item.status == MilestoneStatus.PENDING), None)


def get_open_amendments(contract: Contract) -> list[Amendment]:
    return [item for item in contract.amendments.all() if item.status == AmendmentStatus.OPEN]


def is_party_of_ongoing_contract(contract: Contract, user_id: UUID) -> bool:
    """An unpaid contract has no actions: its first payment goes through the proposal."""
    return user_id in contract.party_ids and contract.status in ONGOING_CONTRACT_STATUSES


def get_weekly_amount(terms: Proposal | Contract) -> Decimal:
    if terms.hourly_rate is None or terms.weekly_limit_hours is None:
        raise ValueError(f"{terms!r} has no hourly_rate or weekly_limit_hours.")
    return Decimal(terms.hourly_rate * terms.weekly_limit_hours)


def get_escrow_shortfall(contract: Contract, escrow_balance: Decimal) -> Decimal:
    """Return what an hourly contract's escrow lacks to cover the current week in full."""
    required_amount: Decimal = get_weekly_amount(contract) + contract.ended_weeks_amount
    return max(required_amount - escrow_balance, ZERO)


def get_hourly_actions(contract: Contract, user_id: UUID) -> list[ContractAction]:
    if contract.ended_at is not None:
        return []
    conditions = {
        ContractAction.TOP_UP: (
            user_id == contract.employer_id
            and get_escrow_shortfall(contract, get_escrow_balance(contract.id)) > 0
        ),
        ContractAction.PAUSE: contract.paused_by_id is None,
        ContractAction.RESUME: contract.paused_by_id == user_id,
        ContractAction.END_HOURLY: True,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_contract_actions(contract: Contract, user_id: UUID) -> list[ContractAction]:
    if not is_party_of_ongoing_contract(contract, user_id):
        return []
    if contract.type == BudgetType.HOURLY:
        return get_hourly_actions(contract, user_id)
    is_employer = user_id == contract.employer_id
    is_active = contract.status == ContractStatus.ACTIVE
    open_kinds = {amendment.kind for amendment in get_open_amendments(contract)}
    has_escrow = any(milestone.is_in_escrow for milestone in contract.milestones.all())
    conditions = {
        ContractAction.FUND: is_employer and get_fundable_milestone(contract) is not None,
        ContractAction.ADD_MILESTONE: is_active and AmendmentKind.ADD_MILESTONE not in open_kinds,
        ContractAction.END: is_active and not has_escrow,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_milestone_actions(milestone: Milestone, user_id: UUID) -> list[MilestoneAction]:
    contract = milestone.contract
    if not is_party_of_ongoing_contract(contract, user_id) or milestone.is_frozen:
        return []
    is_employer = user_id == contract.employer_id
    is_pending = milestone.status == MilestoneStatus.PENDING
    is_submitted = milestone.status == MilestoneStatus.SUBMITTED
    is_in_progress = milestone.status in (MilestoneStatus.FUNDED, MilestoneStatus.CHANGES_REQUESTED)
    open_kinds = {
        amendment.kind
        for amendment in get_open_amendments(contract)
        if amendment.milestone_id == milestone.id
    }
    conditions = {
        MilestoneAction.FUND: (
            is_employer and is_pending and milestone == get_fundable_milestone(contract)
        ),
        MilestoneAction.SUBMIT: not is_employer and is_in_progress,
        MilestoneAction.APPROVE: is_employer and is_submitted,
        MilestoneAction.REQUEST_CHANGES: is_employer and is_submitted,
        MilestoneAction.MOVE_DUE_DATE: (
            (is_pending or is_in_progress) and AmendmentKind.MOVE_DUE_DATE not in open_kinds
        ),
        MilestoneAction.DROP: is_pending,
        MilestoneAction.REQUEST_CANCELLATION: (
            is_employer
            and milestone.is_in_escrow
            and AmendmentKind.CANCEL_MILESTONE not in open_kinds
        ),
        MilestoneAction.REFUND: not is_employer and milestone.is_in_escrow,
        MilestoneAction.DISPUTE: milestone.is_in_escrow,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_amendment_actions(amendment: Amendment, user_id: UUID) -> list[AmendmentAction]:
    if user_id not in amendment.contract.party_ids or amendment.status != AmendmentStatus.OPEN:
        return []
    if user_id == amendment.proposer_id:
        return [AmendmentAction.RETRACT]
    if amendment.kind == AmendmentKind.CANCEL_MILESTONE:
        return [AmendmentAction.REFUND, AmendmentAction.DECLINE]
    return [AmendmentAction.ACCEPT, AmendmentAction.DECLINE]


def require_contract_action(contract: Contract, user_id: UUID, action: ContractAction) -> None:
    if action not in get_contract_actions(contract, user_id):
        raise ActionNotAllowedError(action=action, status=contract.status)


def require_milestone_action(milestone: Milestone, user_id: UUID, action: MilestoneAction) -> None:
    if action not in get_milestone_actions(milestone, user_id):
        raise ActionNotAllowedError(action=action, status=milestone.status)


def require_amendment_action(amendment: Amendment, user_id: UUID, action: AmendmentAction) -> None:
    if action not in get_amendment_actions(amendment, user_id):
        raise ActionNotAllowedError(action=action, status=amendment.status)
