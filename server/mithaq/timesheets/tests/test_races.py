from datetime import timedelta
from functools import partial

import pytest
from django.http import Http404

from mithaq.core.tests.support import run_concurrently
from mithaq.timesheets.errors import (
    TimeEntryOverlapError,
    TimerAlreadyRunningError,
    WeeklyCapExceededError,
)
from mithaq.timesheets.services.due_work import advance_timesheet
from mithaq.timesheets.services.entries import delete_entry
from mithaq.timesheets.services.timer import start_timer
from mithaq.timesheets.tests.support import (
    PAYOUT_MONDAY,
    SUNDAY,
    count_notifications,
    get_earnings,
    list_week_minutes,
    log_time,
)

pytestmark = pytest.mark.django_db(transaction=True)


def count_errors(results, error_class):
    return sum(isinstance(result, error_class) for result in results)


def test_concurrent_entries_never_exceed_cap(contract):
    starts = [SUNDAY + timedelta(hours=5 * index) for index in range(4)]

    results = run_concurrently(*(partial(log_time, contract, 240, start) for start in starts))

    assert count_errors(results, WeeklyCapExceededError) == 2
    assert list_week_minutes(contract) == [480]


def test_concurrent_entries_on_two_contracts_never_overlap(contract, other_contract):
    results = run_concurrently(
        partial(log_time, contract, 60), partial(log_time, other_contract, 60)
    )

    assert count_errors(results, TimeEntryOverlapError) == 1


def test_concurrent_starts_create_one_timer(contract, other_contract):
    start = partial(start_timer, user=contract.freelancer, note="")

    results = run_concurrently(
        partial(start, contract_id=contract.id), partial(start, contract_id=other_contract.id)
    )

    assert count_errors(results, TimerAlreadyRunningError) == 1


def test_concurrent_tasks_log_and_pay_once(contract, move_clock):
    start_timer(user=contract.freelancer, contract_id=contract.id, note="")
    move_clock(PAYOUT_MONDAY)

    results = run_concurrently(*[partial(advance_timesheet, contract.id)] * 3)

    assert results == [None] * 3
    assert list_week_minutes(contract) == [480]
    assert get_earnings(contract) == "720.00"
    assert count_notifications(contract.freelancer, "week_paid") == 1


def test_concurrent_tasks_pay_logged_week_once(contract, week, move_clock):
    move_clock(PAYOUT_MONDAY)

    run_concurrently(*[partial(advance_timesheet, contract.id)] * 2)

    assert get_earnings(contract) == "540.00"
    assert count_notifications(contract.freelancer, "week_paid") == 1


def test_concurrent_deletions_subtract_entry_once(contract, week):
    entry = log_time(contract, 60, SUNDAY)
    delete = partial(delete_entry, user=contract.freelancer, entry_id=entry.id)

    results = run_concurrently(delete, delete)

    assert count_errors(results, Http404) == 1
    assert list_week_minutes(contract) == [360]
