"""How much more time a contract accepts, under its weekly limit and its escrow."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from math import ceil

from django.conf import settings

from mithaq.contracts.models import Contract
from mithaq.core.money import MINOR_UNIT, ZERO
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.timesheets.models import Timer, TimerLimit, Week, price_minutes
from mithaq.timesheets.periods import MINUTE, WEEK, count_minutes, get_week_end, get_week_start


@dataclass(frozen=True)
class Capacity:
    contract: Contract
    escrow_balance: Decimal
    # By the start date of each unsettled week.
    unpaid_minutes: Counter[date]

    @property
    def limit_minutes(self) -> int:
        return (self.contract.weekly_limit_hours or 0) * 60

    @property
    def reserved_amount(self) -> Decimal:
        amounts = (price_minutes(self.contract, item) for item in self.unpaid_minutes.values())
        return sum(amounts, ZERO)

    @property
    def unreserved_amount(self) -> Decimal:
        return self.escrow_balance - self.reserved_amount

    def get_cap_minutes(self, week_start: date) -> int:
        """Return the lower of the weekly limit and what escrow covers after the other weeks."""
        logged_minutes = self.unpaid_minutes[week_start]
        available_amount = self.unreserved_amount + price_minutes(self.contract, logged_minutes)
        covered_minutes = count_covered_minutes(self.contract, available_amount)
        return max(min(self.limit_minutes, covered_minutes), logged_minutes)

    def get_remaining_minutes(self, week_start: date) -> int:
        return self.get_cap_minutes(week_start) - self.unpaid_minutes[week_start]

    def add_interval(self, start: datetime, end: datetime) -> "Capacity":
        added_minutes = Counter(
            {
                get_week_start(part_start): count_minutes(part_start, part_end)
                for part_start, part_end in split_at_week_end(start, end)
            }
        )
        return Capacity(self.contract, self.escrow_balance, self.unpaid_minutes + added_minutes)

    def add_timer(self, timer: Timer | None) -> "Capacity":
        return self.add_interval(timer.unlogged_since, timer.counted_until) if timer else self


def count_covered_minutes(contract: Contract, amount: Decimal) -> int:
    """Return the most minutes whose price, after rounding half up, does not exceed `amount`."""
    return ceil((amount + MINOR_UNIT / 2) * 60 / contract.hourly_rate) - 1


def split_at_week_end(start: datetime, end: datetime) -> list[tuple[datetime, datetime]]:
    week_end = get_week_end(get_week_start(start))
    return [(start, week_end), (week_end, end)] if end > week_end else [(start, end)]


def build_capacity(contract: Contract, unsettled_weeks: Iterable[Week]) -> Capacity:
    """Counts the entries only; `add_timer` adds a running timer."""
    unpaid_minutes = Counter({week.start_date: week.minutes for week in unsettled_weeks})
    return Capacity(contract, get_escrow_balance(contract.id), unpaid_minutes)


def get_capacity(contract: Contract) -> Capacity:
    return build_capacity(contract, contract.weeks.filter(settled_at=None))


def get_timer_deadline(timer: Timer, capacity: Capacity) -> tuple[datetime, TimerLimit]:
    start = timer.unlogged_since
    week_start = get_week_start(start)
    week_end = get_week_end(week_start)
    cap_time = start + capacity.get_remaining_minutes(week_start) * MINUTE
    if cap_time >= week_end:
        next_week_capacity = capacity.add_interval(start, week_end)
        cap_time = week_end + next_week_capacity.get_remaining_minutes(week_start + WEEK) * MINUTE
    return min(
        (cap_time, TimerLimit.CAP),
        (timer.started_at + settings.MAX_TIMER_DURATION, TimerLimit.MAX_DURATION),
    )
