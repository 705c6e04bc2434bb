from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from mithaq.accounts.models import User
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.contracts.selectors import list_contracts
from mithaq.contracts.summaries import get_contract_totals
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


def sum_escrow(contracts: Sequence[Contract]) -> list[EscrowTotal]:
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for contract in contracts:
        amounts[contract.currency] += get_contract_totals(contract).in_escrow
    return [EscrowTotal(currency, amount) for currency, amount in amounts.items() if amount > 0]


def get_overview(*, user: User, role: str) -> Overview:
    activity = get_activity(user=user, role=role)
    contracts = []
    if activity.has_ongoing_contract:
        contracts = list(list_contracts(user=user, role=role, statuses=ONGOING_CONTRACT_STATUSES))
    waiting_items = list_waiting_items(user=user, role=role, contracts=contracts, activity=activity)
    return Overview(
        has_started=activity.has_history,
        waiting_items=waiting_items,
        active_contract_count=len(contracts),
        escrow_totals=sum_escrow(contracts),
        pending_approval_count=sum(item.kind in APPROVAL_KINDS for item in waiting_items),
        open_job_count=activity.open_job_count,
        sent_proposal_count=activity.sent_proposal_count,
    )
