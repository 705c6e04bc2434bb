from datetime import datetime, timedelta

import pytest

from mithaq.core.tests.support import get_error
from mithaq.escrow.tests.builders import top_up_contract
from mithaq.timesheets.errors import (
    TimeEntryOverlapError,
    TimerAlreadyRunningError,
    WeeklyCapExceededError,
)
from mithaq.timesheets.models import TimeEntry, Timer
from mithaq.timesheets.services.timer import start_timer, stop_timer
from mithaq.timesheets.tests.support import (
    NEXT_SUNDAY,
    PAYOUT_MONDAY,
    WEDNESDAY,
    count_notifications,
    get_earnings,
    list_week_minutes,
    log_time,
    post_entry,
)

SATURDAY_NIGHT = NEXT_SUNDAY - timedelta(hours=1)


def start_contract_timer(contract):
    start_timer(user=contract.freelancer, contract_id=contract.id, note="Tracking screen")


def test_stopping_logs_whole_minutes(contract, freelancer_client, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(minutes=75, seconds=42))

    freelancer_client.post(f"/contracts/{contract.id}/stop-timer")

    entry = TimeEntry.objects.get()
    assert (entry.minutes, entry.note, entry.is_manual) == (75, "Tracking screen", False)


def test_manual_entry_may_start_on_minute_that_timer_ended(contract, freelancer_client, move_clock):
    move_clock(WEDNESDAY + timedelta(seconds=20))
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(hours=1, seconds=30))
    freelancer_client.post(f"/contracts/{contract.id}/stop-timer")
    move_clock(WEDNESDAY + timedelta(hours=2))

    log_time(contract, 30, WEDNESDAY + timedelta(hours=1))

    assert list_week_minutes(contract) == [90]


def test_stopping_within_a_minute_logs_nothing(contract, freelancer_client):
    start_contract_timer(contract)

    freelancer_client.post(f"/contracts/{contract.id}/stop-timer")

    assert (Timer.objects.count(), TimeEntry.objects.count()) == (0, 0)


def test_running_timer_is_read_with_server_time(contract, freelancer_client, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(minutes=5))

    state = freelancer_client.get("/timer").json()

    started_at = datetime.fromisoformat(state["timer"]["started_at"])
    assert datetime.fromisoformat(state["server_time"]) - started_at == timedelta(minutes=5)


def test_repeated_start_keeps_first_start_time(contract, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(minutes=5))

    start_contract_timer(contract)

    assert Timer.objects.get().started_at == WEDNESDAY


def test_freelancer_has_one_timer(contract, other_contract):
    start_contract_timer(contract)

    with pytest.raises(TimerAlreadyRunningError):
        start_contract_timer(other_contract)


def test_expired_timer_does_not_block_another_contract(contract, other_contract, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(hours=9))

    start_contract_timer(other_contract)

    assert Timer.objects.get().contract == other_contract
    assert list_week_minutes(contract) == [480]


def test_timer_cannot_start_at_cap(contract):
    log_time(contract, 600)

    with pytest.raises(WeeklyCapExceededError):
        start_contract_timer(contract)


@pytest.mark.parametrize("delay", [timedelta(minutes=30), timedelta(days=3)])
def test_running_timer_stops_at_cap(contract, run_task, delay):
    log_time(contract, 570)
    start_contract_timer(contract)

    run_task(WEDNESDAY + delay)
    run_task(WEDNESDAY + delay)

    assert list_week_minutes(contract) == [600]


@pytest.mark.parametrize("delay", [timedelta(minutes=30), timedelta(days=3)])
def test_timer_that_reaches_cap_notifies_once(contract, run_task, delay):
    log_time(contract, 570)
    start_contract_timer(contract)

    run_task(WEDNESDAY + delay)
    run_task(WEDNESDAY + delay)

    assert count_notifications(contract.freelancer, "timer_reached_cap") == 1


def test_timer_stops_after_eight_hours(contract, run_task):
    start_contract_timer(contract)

    run_task(WEDNESDAY + timedelta(days=3))

    assert list_week_minutes(contract) == [480]


def test_timer_that_reaches_eight_hours_notifies(contract, run_task):
    start_contract_timer(contract)

    run_task(WEDNESDAY + timedelta(days=3))

    assert count_notifications(contract.freelancer, "timer_reached_max_duration") == 1


@pytest.mark.parametrize("task_times", [[], [NEXT_SUNDAY, NEXT_SUNDAY + timedelta(hours=1)]])
def test_timer_splits_at_week_boundary(
    contract, freelancer_client, move_clock, run_task, task_times
):
    move_clock(SATURDAY_NIGHT)
    start_contract_timer(contract)
    for moment in task_times:
        run_task(moment)
    move_clock(NEXT_SUNDAY + timedelta(hours=2))

    freelancer_client.post(f"/contracts/{contract.id}/stop-timer")

    assert list_week_minutes(contract) == [60, 120]


def test_late_task_pays_timer_time_and_keeps_within_escrow(contract, week, move_clock, run_task):
    move_clock(SATURDAY_NIGHT)
    start_contract_timer(contract)

    run_task(PAYOUT_MONDAY + timedelta(days=3))

    assert list_week_minutes(contract) == [420, 180]
    assert get_earnings(contract) == "630.00"


def test_manual_entry_moves_deadline_earlier(contract):
    start_contract_timer(contract)

    log_time(contract, 540)

    assert Timer.objects.get().stops_at == WEDNESDAY + timedelta(hours=1)


def test_running_timer_counts_toward_cap(contract, freelancer_client, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(hours=2))

    error = get_error(post_entry(freelancer_client, contract, 481))

    assert error["params"] == {"remaining_minutes": 480}


def test_entry_overlapping_running_timer_is_refused(contract, move_clock):
    start_contract_timer(contract)
    move_clock(WEDNESDAY + timedelta(hours=2))

    with pytest.raises(TimeEntryOverlapError):
        log_time(contract, 30, WEDNESDAY)


@pytest.mark.parametrize(
    ("top_up_delay_minutes", "expected_minutes"), [(20, 120), (40, 30)], ids=["running", "expired"]
)
def test_top_up_extends_timer_only_before_its_deadline(
    contract, run_task, move_clock, top_up_delay_minutes, expected_minutes
):
    log_time(contract, 570)
    run_task(PAYOUT_MONDAY)
    start_contract_timer(contract)
    move_clock(PAYOUT_MONDAY + timedelta(minutes=top_up_delay_minutes))
    contract.refresh_from_db()

    top_up_contract(contract)

    move_clock(PAYOUT_MONDAY + timedelta(hours=2))
    stop_timer(user=contract.freelancer, contract_id=contract.id)
    assert list_week_minutes(contract) == [570, expected_minutes]
