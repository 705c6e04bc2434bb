from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from django.db.models import Func, IntegerField, Sum, Value

from mithaq.accounts.models import User
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.money import ZERO
from mithaq.ledger.models import IS_EARNING, LedgerEntry

MONTH_COUNT = 6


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
    month_starts = [get_day_start(month) for month in months]
    # Counts from 1. It takes half the time of converting each entry's time to BUSINESS_TIME_ZONE.
    month_number = Func(
        "created_at", Value(month_starts), function="WIDTH_BUCKET", output_field=IntegerField()
    )
    rows = (
        LedgerEntry.objects.filter(IS_EARNING, wallet__user=user, created_at__gte=month_starts[0])
        .values_list("wallet__currency", month_number)
        .annotate(total=Sum("amount"))
    )
    totals = {(currency, months[number - 1]): total for currency, number, total in rows}
    return [
        Earnings(
            currency=currency,
            months=[MonthlyEarning(month, totals.get((currency, month), ZERO)) for month in months],
        )
        for currency in sorted({currency for currency, _ in totals})
    ]
