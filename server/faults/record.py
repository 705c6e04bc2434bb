"""What the clients were told, and the amounts that they computed without the server's code."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

PROGRESS_INTERVAL = 500

# A user's id and a currency.
WalletKey = tuple[UUID, str]


@dataclass(frozen=True, kw_only=True)
class ReportedPayment:
    contract_id: UUID
    employer_id: UUID
    total: Decimal
    currency: str
    has_succeeded: bool


@dataclass
class ClientRecord:
    operation_counts: Counter[str] = field(default_factory=Counter)
    payments: dict[UUID, ReportedPayment] = field(default_factory=dict)
    withdrawals: dict[UUID, WalletKey] = field(default_factory=dict)
    # By contract id.
    refunded_amounts: dict[UUID, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    net_earnings: dict[WalletKey, Decimal] = field(default_factory=lambda: defaultdict(Decimal))

    def count_operation(self, kind: str) -> None:
        self.operation_counts[kind] += 1
        if self.operation_counts.total() % PROGRESS_INTERVAL == 0:
            print(f"{self.operation_counts.total():,} operations", flush=True)
