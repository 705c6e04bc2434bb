from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db.models import Q, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract
from mithaq.contracts.rules import get_escrow_shortfall
from mithaq.contracts.selectors import get_party_contracts
from mithaq.core.business_time import get_day_start
from mithaq.core.money import ZERO
from mithaq.escrow.checkout import accepts_top_up
from mithaq.jobs.models import BudgetType
from mithaq.timesheets.capacity import Capacity, build_capacity
from mithaq.timesheets.models import UNDER_QUERY_STATUSES, TimeEntry, Timer, Week
from mithaq.timesheets.periods import get_week_start
from mithaq.timesheets.rules import TimesheetAction, get_timesheet_actions

TITLED_TIMERS = Timer.objects.select_related("contract__job").only(
    "note", "started_at", "unlogged_since", "stops_at", "contract__job__title"
)
TITLED_WEEKS = Week.objects.select_related("contract__job").defer(
    "contract__job__description", "contract__job__skills", "contract__job__search_document"
)


@dataclass(frozen=True)
class Timesheet:
    current_week: Week
    entries: list[TimeEntry]
    unpaid_weeks: list[Week]
    timer: Timer | None
    cap_minutes: int
    remaining_minutes: int
    reserved_amount: Decimal
    unreserved_amount: Decimal
    top_up_amount: Decimal
    last_payout_date: date | None
    earliest_entry_start: datetime
    server_time: datetime
    allowed_actions: list[TimesheetAction]


def get_hourly_contract(*, user: User, contract_id: UUID) -> Contract:
    contracts = get_party_contracts(user=user).filter(started_at__isnull=False)
    return get_object_or_404(contracts, id=contract_id, type=BudgetType.HOURLY)


def get_party_week(*, user: User, week_id: UUID) -> Week:
    """Only a started contract has weeks, so both of its parties can see it."""
    is_party = Q(contract__employer=user) | Q(contract__freelancer=user)
    return get_object_or_404(TITLED_WEEKS, is_party, id=week_id)


def set_viewer(weeks: Iterable[Week], viewer: User) -> None:
    for week in weeks:
        week.viewer_id = viewer.id


def get_week_detail(*, user: User, week_id: UUID) -> Week:
    week = get_party_week(user=user, week_id=week_id)
    set_viewer([week], user)
    prefetch_related_objects([week], "comments__author")
    return week


def get_party_entry(*, user: User, entry_id: UUID) -> TimeEntry:
    is_party = Q(week__contract__employer=user) | Q(freelancer=user)
    return get_object_or_404(TimeEntry, is_party, id=entry_id)


def get_running_timer(*, user: User) -> Timer | None:
    return TITLED_TIMERS.filter(freelancer=user).first()


def get_timer_contract_id(freelancer: User) -> UUID | None:
    return Timer.objects.filter(freelancer=freelancer).values_list("contract_id", flat=True).first()


def get_contract_timer(contract: Contract) -> Timer | None:
    return Timer.objects.filter(contract=contract).first()


def list_previous_weeks(contract: Contract) -> QuerySet[Week]:
    weeks = contract.weeks.filter(start_date__lt=get_week_start(), minutes__gt=0)
    return weeks.order_by("-start_date")


def list_overdue_queried_weeks() -> QuerySet[Week]:
    """Those whose query has stayed unresolved for WEEK_QUERY_PERIOD."""
    return Week.objects.filter(
        settled_at=None,
        status__in=UNDER_QUERY_STATUSES,
        queried_at__lte=timezone.now() - settings.WEEK_QUERY_PERIOD,
    )


def get_timesheet(*, user: User, contract: Contract) -> Timesheet:
    """The current week is an unsaved row until its first entry."""
    week_start = get_week_start()
    weeks = contract.weeks.filter(Q(settled_at=None) | Q(start_date=week_start))
    weeks = weeks.order_by("-start_date")
    unpaid_weeks = [item for item in weeks if item.settled_at is None and item.minutes]
    stored_week = next((item for item in weeks if item.start_date == week_start), None)
    week = stored_week or Week(contract=contract, start_date=week_start)
    set_viewer([week, *unpaid_weeks], user)
    timer = TITLED_TIMERS.filter(contract=contract).first()
    capacity = build_capacity(contract, unpaid_weeks).add_timer(timer)
    remaining_minutes = 0 if week.is_locked else capacity.get_remaining_minutes(week_start)
    shortfall = get_escrow_shortfall(contract, capacity.escrow_balance)
    return Timesheet(
        current_week=week,
        entries=list(stored_week.entries.all()) if stored_week else [],
        unpaid_weeks=[item for item in unpaid_weeks if item.start_date < week_start],
        timer=timer,
        cap_minutes=week.minutes if week.is_locked else capacity.get_cap_minutes(week_start),
        remaining_minutes=remaining_minutes,
        reserved_amount=capacity.reserved_amount,
        unreserved_amount=capacity.unreserved_amount,
        top_up_amount=shortfall if accepts_top_up(contract) else ZERO,
        last_payout_date=get_last_payout_date(capacity),
        earliest_entry_start=max(get_day_start(week_start), get_first_entry_start(contract)),
        server_time=timezone.now(),
        allowed_actions=get_timesheet_actions(
            current_week=week,
            user_id=user.id,
            remaining_minutes=remaining_minutes,
            is_timer_running=timer is not None,
        ),
    )


def get_last_payout_date(capacity: Capacity) -> date | None:
    """None if nothing is owed, or if a query or dispute has held the last week past its Monday."""
    if not capacity.unpaid_minutes:
        return None
    week = Week(start_date=max(capacity.unpaid_minutes))
    return None if week.is_review_period_over else week.payout_date


def get_first_entry_start(contract: Contract) -> datetime:
    """Manual entries start on a whole minute, so the minute of the hire counts in full."""
    return (contract.started_at or contract.created_at).replace(second=0, microsecond=0)
