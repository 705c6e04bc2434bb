from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.contracts.locks import lock_contract
from mithaq.contracts.models import Contract
from mithaq.contracts.services.events import notify_parties
from mithaq.core.errors import ActionNotAllowedError
from mithaq.timesheets import notification_types
from mithaq.timesheets.capacity import Capacity, get_capacity, get_timer_deadline, split_at_week_end
from mithaq.timesheets.errors import (
    TimerAlreadyRunningError,
    WeekClosedError,
    WeeklyCapExceededError,
)
from mithaq.timesheets.models import Timer, TimerLimit
from mithaq.timesheets.periods import count_minutes, get_week_end, get_week_start
from mithaq.timesheets.rules import TimesheetAction, require_time_logging
from mithaq.timesheets.selectors import get_contract_timer, get_timer_contract_id
from mithaq.timesheets.services.events import publish_timesheet_change
from mithaq.timesheets.services.weeks import record_entry, update_contract_summary

NOTIFICATION_TYPE_BY_LIMIT = {
    TimerLimit.CAP.value: notification_types.TIMER_REACHED_CAP,
    TimerLimit.MAX_DURATION.value: notification_types.TIMER_REACHED_MAX_DURATION,
}


def start_timer(*, user: User, contract_id: UUID, note: str) -> None:
    """Starting the timer that already runs on `contract_id` changes nothing."""
    if earlier_contract_id := get_timer_contract_id(user):
        # Its own transaction, so that no transaction holds the locks of two contracts.
        with transaction.atomic():
            advance_timer(lock_contract(earlier_contract_id))
    _create_timer(user=user, contract_id=contract_id, note=note)


@transaction.atomic
def stop_timer(*, user: User, contract_id: UUID) -> None:
    """Stopping a timer that has already stopped changes nothing."""
    contract = lock_contract(contract_id)
    if user.id != contract.freelancer_id:
        raise ActionNotAllowedError(action=TimesheetAction.STOP_TIMER, status=contract.status)
    finish_timer(contract)
    update_contract_summary(contract)


def advance_timer(contract: Contract) -> Timer | None:
    """Apply a passed deadline or week boundary, and return the timer if it still runs.

    The caller holds the contract's lock.
    """
    timer = get_contract_timer(contract)
    if timer is None:
        return None
    now = timezone.now()
    if now >= timer.stops_at:
        _log_until(contract, timer, timer.stops_at)
        timer.delete()
        notify_parties(contract, NOTIFICATION_TYPE_BY_LIMIT[timer.limit], [contract.freelancer_id])
        update_contract_summary(contract)
        return None
    week_end = get_week_end(get_week_start(timer.unlogged_since))
    if now >= week_end:
        _log_until(contract, timer, week_end)
        timer.unlogged_since = week_end
        timer.save(update_fields=["unlogged_since"])
        update_contract_summary(contract)
    return timer


def finish_timer(contract: Contract) -> None:
    """Log and remove the locked contract's timer, if it has one."""
    if timer := advance_timer(contract):
        _log_until(contract, timer, timer.counted_until)
        timer.delete()


def extend_timer(contract: Contract) -> None:
    """Move the deadline of the locked contract's timer to its new cap, unless it has passed."""
    if timer := advance_timer(contract):
        schedule_timer(timer, get_capacity(contract))
        update_contract_summary(contract)


def schedule_timer(timer: Timer, capacity: Capacity) -> None:
    timer.stops_at, timer.limit = get_timer_deadline(timer, capacity)
    timer.save()


def require_open_week(contract: Contract, moment: datetime) -> None:
    week_start = get_week_start(moment)
    week = contract.weeks.filter(start_date=week_start).first()
    if week_start < get_week_start() or (week and week.is_locked):
        raise WeekClosedError


@transaction.atomic
def _create_timer(*, user: User, contract_id: UUID, note: str) -> None:
    contract = lock_contract(contract_id)
    require_time_logging(contract, user.id, TimesheetAction.START_TIMER)
    lock_user(user.id)
    if running_contract_id := get_timer_contract_id(user):
        if running_contract_id == contract.id:
            return
        raise TimerAlreadyRunningError
    now = timezone.now()
    require_open_week(contract, now)
    capacity = get_capacity(contract)
    if capacity.get_remaining_minutes(get_week_start(now)) == 0:
        raise WeeklyCapExceededError(remaining_minutes=0)
    timer = Timer(freelancer=user, contract=contract, note=note, started_at=now, unlogged_since=now)
    schedule_timer(timer, capacity)
    publish_timesheet_change(contract)


def _log_until(contract: Contract, timer: Timer, end: datetime) -> None:
    for part_start, part_end in split_at_week_end(timer.unlogged_since, end):
        if minutes := count_minutes(part_start, part_end):
            record_entry(
                contract=contract,
                # Whole minutes, so that a manual entry can start at the displayed end.
                start=part_start.replace(second=0, microsecond=0),
                minutes=minutes,
                note=timer.note,
                is_manual=False,
            )
