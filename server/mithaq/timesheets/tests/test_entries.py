from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given, strategies

from mithaq.contracts.models import Contract
from mithaq.core.tests.support import get_error
from mithaq.timesheets.capacity import count_covered_minutes
from mithaq.timesheets.errors import TimeEntryOverlapError
from mithaq.timesheets.models import price_minutes
from mithaq.timesheets.periods import get_week_start
from mithaq.timesheets.tests.support import (
    MONDAY,
    NEXT_SUNDAY,
    PAYOUT_MONDAY,
    SUNDAY,
    WEDNESDAY,
    fetch_timesheet,
    list_week_minutes,
    log_time,
    post_entry,
    put_entry_minutes,
)


@pytest.mark.parametrize(
    ("moment", "expected_start"),
    [
        (datetime(2027, 3, 13, 20, 59, tzinfo=UTC), date(2027, 3, 7)),
        (datetime(2027, 3, 13, 21, 0, tzinfo=UTC), date(2027, 3, 14)),
    ],
)
def test_week_starts_on_sunday_in_riyadh(moment, expected_start):
    assert get_week_start(moment) == expected_start


def test_manual_entry_is_marked_as_manual(contract, freelancer_client):
    post_entry(freelancer_client, contract, "٩٠")

    entries = fetch_timesheet(freelancer_client, contract)["entries"]
    assert [(item["minutes"], item["is_manual"]) for item in entries] == [(90, True)]


def test_manual_entry_counts_toward_cap(contract, freelancer_client):
    post_entry(freelancer_client, contract, 90)

    assert fetch_timesheet(freelancer_client, contract)["remaining_minutes"] == 510


def test_week_amount_is_rounded_once(contract, freelancer_client):
    for day_index in range(2):
        log_time(contract, 25, SUNDAY + timedelta(days=day_index))

    week = fetch_timesheet(freelancer_client, contract)["current_week"]

    assert (week["amount"], week["net_amount"]) == ("83.33", "75.00")


def test_entry_over_cap_is_refused_whole_with_remaining_time(contract, freelancer_client):
    log_time(contract, 570)

    error = get_error(post_entry(freelancer_client, contract, 60, SUNDAY))

    assert (error["code"], error["params"]) == ("weekly_cap_exceeded", {"remaining_minutes": 30})
    assert list_week_minutes(contract) == [570]


def test_entry_may_fill_cap_exactly(contract, freelancer_client):
    log_time(contract, 570)

    post_entry(freelancer_client, contract, 30, SUNDAY)

    assert list_week_minutes(contract) == [600]


def test_full_week_allows_no_action(contract, freelancer_client):
    log_time(contract, 600)

    assert fetch_timesheet(freelancer_client, contract)["allowed_actions"] == []


def test_cap_is_what_escrow_covers_after_unpaid_weeks(
    contract, week, freelancer_client, move_clock
):
    move_clock(NEXT_SUNDAY)

    assert fetch_timesheet(freelancer_client, contract)["cap_minutes"] == 240


def test_cap_includes_minute_whose_price_rounds_down_to_the_escrow(
    contract, freelancer_client, move_clock
):
    log_time(contract, 130)
    move_clock(NEXT_SUNDAY)

    timesheet = fetch_timesheet(freelancer_client, contract)

    assert (timesheet["unreserved_amount"], timesheet["cap_minutes"]) == ("783.33", 470)


@given(
    rate=strategies.decimals("0.01", "10000", places=2),
    amount=strategies.decimals("0", "600000", places=2),
)
def test_covered_minutes_are_the_most_that_the_amount_pays(rate, amount):
    contract = Contract(hourly_rate=rate)

    minutes = count_covered_minutes(contract, amount)

    assert price_minutes(contract, minutes) <= amount < price_minutes(contract, minutes + 1)


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        (MONDAY + timedelta(hours=5, minutes=59), "time_entry_overlap"),
        (MONDAY - timedelta(minutes=59), "time_entry_overlap"),
        (WEDNESDAY - timedelta(minutes=59), "time_entry_in_future"),
        (SUNDAY - timedelta(minutes=1), "time_entry_before_contract"),
    ],
)
def test_entry_at_invalid_time_is_refused(contract, week, freelancer_client, start, expected_code):
    response = post_entry(freelancer_client, contract, 60, start)

    assert get_error(response)["code"] == expected_code


def test_entry_may_start_where_another_ends(contract, week):
    log_time(contract, 60, MONDAY + timedelta(hours=6))

    assert list_week_minutes(contract) == [420]


def test_entry_overlapping_another_contract_is_refused(week, other_contract):
    with pytest.raises(TimeEntryOverlapError):
        log_time(other_contract, 60)


def test_entry_in_closed_week_is_refused(contract, freelancer_client, move_clock):
    move_clock(NEXT_SUNDAY)

    assert get_error(post_entry(freelancer_client, contract, 60))["code"] == "week_closed"


def test_employer_cannot_log_time(contract, employer_client):
    assert get_error(post_entry(employer_client, contract, 60))["code"] == "action_not_allowed"


def test_reducing_entry_lowers_week(contract, week, freelancer_client):
    put_entry_minutes(freelancer_client, week, 300)

    assert list_week_minutes(contract) == [300]


def test_entry_cannot_be_increased(week, freelancer_client):
    response = put_entry_minutes(freelancer_client, week, 361)

    assert get_error(response)["code"] == "time_entry_increased"


def test_deleting_entry_frees_its_time(contract, week, freelancer_client):
    freelancer_client.delete(f"/time-entries/{week.entries.get().id}")

    assert fetch_timesheet(freelancer_client, contract)["remaining_minutes"] == 600


def test_entry_of_paid_week_cannot_be_deleted(week, freelancer_client, run_task):
    run_task(PAYOUT_MONDAY)

    response = freelancer_client.delete(f"/time-entries/{week.entries.get().id}")

    assert get_error(response)["code"] == "action_not_allowed"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/contracts/{contract}/timesheet"),
        ("get", "/contracts/{contract}/weeks"),
        ("post", "/contracts/{contract}/start-timer"),
        ("post", "/contracts/{contract}/pause"),
        ("post", "/contracts/{contract}/end-hourly"),
        ("get", "/weeks/{week}"),
        ("post", "/weeks/{week}/approve"),
        ("delete", "/time-entries/{entry}"),
    ],
)
def test_stranger_gets_not_found(week, stranger, create_client, method, path):
    url = path.format(contract=week.contract_id, week=week.id, entry=week.entries.get().id)

    assert getattr(create_client(stranger), method)(url).status_code == 404
