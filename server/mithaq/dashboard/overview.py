from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from mithaq.accounts.models import User, get_other_role
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.contracts.summaries import NEXT_STEP_CONTRACTS, get_escrow_amount
from mithaq.core.models import get_column_names
from mithaq.dashboard.activity import get_activity
from mithaq.dashboard.waiting_items import WaitingItem, WaitingItemKind, list_waiting_items

APPROVAL_KINDS = (WaitingItemKind.REVIEW_SUBMISSION, WaitingItemKind.REVIEW_WEEK)


@dataclass(frozen=True)
class EscrowTotal:
    currency: str
    amount: Decimal


@dataclass(frozen=True)
class Overview:
    has_started: bool
    waiting_items: list[WaitingItem]
    active_contract_count: int
    escrow_totals: list[EscrowTotal]
    pending_approval_count: int
    open_job_count: int
    sent_proposal_count: int
    has_only_rejected_payout_methods: bool


def list_ongoing_contracts(user: User, role: str) -> list[Contract]:
    other_role = get_other_role(role)
    contracts = (
        NEXT_STEP_CONTRACTS.filter(status__in=ONGOING_CONTRACT_STATUSES, **{role: user})
        .select_related("job", other_role)
        .only(*get_column_names(Contract), "job__title", f"{other_role}__name")
    )
    return list(contracts.order_by("-started_at", "-id"))


def sum_escrow(contracts: Sequence[Contract]) -> list[EscrowTotal]:
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for contract in contracts:
        amounts[contract.currency] += get_escrow_amount(contract)
    return [EscrowTotal(currency, amount) for currency, amount in amounts.items() if amount > 0]


def get_overview(*, user: User, role: str) -> Overview:
    activity = get_activity(user=user, role=role)
    contracts = list_ongoing_contracts(user, role) if activity.has_ongoing_contract else []
    waiting_items = list_waiting_items(user=user, role=role, contracts=contracts, activity=activity)
    return Overview(
        has_started=activity.has_history,
        waiting_items=waiting_items,
        active_contract_count=len(contracts),
        escrow_totals=sum_escrow(contracts),
        pending_approval_count=sum(item.kind in APPROVAL_KINDS for item in waiting_items),
        open_job_count=activity.open_job_count,
        sent_proposal_count=activity.sent_proposal_count,
        has_only_rejected_payout_methods=activity.has_only_rejected_payout_methods,
    )
