from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from django.conf import settings
from django.db.models import DateField, Sum
from django.db.models.functions import TruncMonth

from mithaq.accounts.models import User
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.money import ZERO
from mithaq.ledger.models import LedgerEntry, WalletEntryType

MONTH_COUNT = 6
EARNING_ENTRY_TYPES = (
    WalletEntryType.ESCROW_RELEASE,
    WalletEntryType.HOURLY_PAYOUT,
    WalletEntryType.COMMISSION,
)


@dataclass(frozen=True)
class MonthlyEarning:
    month: date
    amount: Decimal


@dataclass(frozen=True)
class Earnings:
    currency: str
    months: list[MonthlyEarning]

    @property
    def total(self) -> Decimal:
        return sum((month.amount for month in self.months), ZERO)


def list_recent_months() -> list[date]:
    """Return the first day of each month, oldest first, ending with the current one."""
    months = [get_business_date().replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months


def list_earnings(user: User) -> list[Earnings]:
    """Return net earnings by month of release, for each currency that has any."""
    months = list_recent_months()
    rows = (
        LedgerEntry.objects.filter(
            wallet__user=user,
            type__in=EARNING_ENTRY_TYPES,
            # Never earlier than created_at, and indexed. Older months are dropped below.
            available_at__gte=get_day_start(months[0]),
        )
        .annotate(month=TruncMonth("created_at", DateField(), settings.BUSINESS_TIME_ZONE))
        .values_list("wallet__currency", "month")
        .annotate(total=Sum("amount"))
    )
    totals = {(currency, month): total for currency, month, total in rows if month in months}
    return [
        Earnings(
            currency=currency,
            months=[MonthlyEarning(month, totals.get((currency, month), ZERO)) for month in months],
        )
        for currency in sorted({currency for currency, _ in totals})
    ]
