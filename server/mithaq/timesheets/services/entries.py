from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.contracts.locks import LOCKED_CONTRACTS, lock_contract
from mithaq.timesheets.capacity import get_capacity
from mithaq.timesheets.errors import (
    TimeEntryBeforeContractError,
    TimeEntryIncreasedError,
    TimeEntryInFutureError,
    TimeEntryOverlapError,
    WeeklyCapExceededError,
)
from mithaq.timesheets.models import UNDER_QUERY_STATUSES, TimeEntry, Timer, Week, WeekStatus
from mithaq.timesheets.periods import MINUTE, get_week_start
from mithaq.timesheets.rules import (
    TimesheetAction,
    WeekAction,
    require_time_logging,
    require_week_action,
)
from mithaq.timesheets.selectors import get_contract_timer, get_first_entry_start
from mithaq.timesheets.services.payouts import complete_ended_contract
from mithaq.timesheets.services.review import mark_week_answered
from mithaq.timesheets.services.timer import advance_timer, require_open_week, schedule_timer
from mithaq.timesheets.services.weeks import record_entry, update_contract_summary


@transaction.atomic
def add_manual_entry(
    *, user: User, contract_id: UUID, start: datetime, minutes: int, note: str
) -> TimeEntry:
    contract = lock_contract(contract_id)
    require_time_logging(contract, user.id, TimesheetAction.ADD_ENTRY)
    # Overlaps are checked across contracts, which the contract's lock does not cover.
    lock_user(user.id)
    timer = advance_timer(contract)
    if start > timezone.now() - minutes * MINUTE:
        raise TimeEntryInFutureError
    if start < get_first_entry_start(contract):
        raise TimeEntryBeforeContractError
    require_open_week(contract, start)
    capacity = get_capacity(contract).add_timer(timer)
    remaining_minutes = capacity.get_remaining_minutes(get_week_start(start))
    if minutes > remaining_minutes:
        raise WeeklyCapExceededError(remaining_minutes=remaining_minutes)
    _require_no_overlap(user, start, start + minutes * MINUTE)

    entry = record_entry(contract=contract, start=start, minutes=minutes, note=note, is_manual=True)
    if timer:
        schedule_timer(timer, get_capacity(contract))
    update_contract_summary(contract)
    return entry


@transaction.atomic
def reduce_entry(*, user: User, entry_id: UUID, minutes: int, note: str) -> None:
    """Shorten the entry or change its note. More time needs a new, manual entry."""
    entry = _lock_editable_entry(user, entry_id)
    removed_minutes = entry.minutes - minutes
    if removed_minutes < 0:
        raise TimeEntryIncreasedError(minutes=entry.minutes)
    entry.end = entry.start + minutes * MINUTE
    entry.note = note
    entry.save(update_fields=["end", "note"])
    _remove_minutes(entry.week, removed_minutes)


@transaction.atomic
def delete_entry(*, user: User, entry_id: UUID) -> None:
    entry = _lock_editable_entry(user, entry_id)
    entry.delete()
    _remove_minutes(entry.week, entry.minutes)


def _require_no_overlap(user: User, start: datetime, end: datetime) -> None:
    # The timer is read first: one that stops between the two queries is then found as an entry.
    timers = Timer.objects.filter(freelancer=user, unlogged_since__lt=end, stops_at__gt=start)
    entries = TimeEntry.objects.filter(freelancer=user, start__lt=end, end__gt=start)
    if timers.exists() or entries.exists():
        raise TimeEntryOverlapError


def _lock_editable_entry(user: User, entry_id: UUID) -> TimeEntry:
    """Lock the entry's contract and advance its timer, then reread the entry and its week."""
    contract = get_object_or_404(LOCKED_CONTRACTS.all(), weeks__entries=entry_id)
    advance_timer(contract)
    entry = get_object_or_404(TimeEntry.objects.select_related("week"), id=entry_id)
    entry.week.contract = contract
    require_week_action(entry.week, user.id, WeekAction.EDIT_ENTRIES)
    return entry


def _remove_minutes(week: Week, removed_minutes: int) -> None:
    week.minutes -= removed_minutes
    if week.minutes == 0:
        # Nothing is left to query, so the week must not escalate to a dispute.
        week.status = WeekStatus.LOGGED
        week.queried_at = week.approved_at = None
    elif removed_minutes and week.status in UNDER_QUERY_STATUSES:
        mark_week_answered(week)
    week.save(update_fields=["minutes", "status", "queried_at", "approved_at"])
    if timer := get_contract_timer(week.contract):
        schedule_timer(timer, get_capacity(week.contract))
    update_contract_summary(week.contract)
    complete_ended_contract(week.contract)
