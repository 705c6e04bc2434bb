"""The counts include each SAVEPOINT and RELEASE, and exclude authentication."""

from datetime import timedelta

import pytest

from mithaq.core.tests.support import count_queries, create_idempotency_header
from mithaq.timesheets.services.timer import start_timer
from mithaq.timesheets.tests.support import MONDAY, SUNDAY, WEDNESDAY, log_time

NEW_ENTRY = {"start": SUNDAY.isoformat(), "minutes": 30, "note": "Work"}


@pytest.mark.parametrize(
    ("role", "operation", "body", "expected_count"),
    [
        ("freelancer", "get /contracts/{contract}/timesheet", None, 5),
        ("freelancer", "get /contracts/{contract}/weeks", None, 2),
        ("freelancer", "get /weeks/{week}", None, 3),
        ("freelancer", "post /contracts/{contract}/start-timer", {}, 11),
        ("freelancer", "post /contracts/{contract}/time-entries", NEW_ENTRY, 23),
        ("freelancer", "put /time-entries/{entry}", {"minutes": 30, "note": ""}, 11),
        ("freelancer", "delete /time-entries/{entry}", None, 11),
        ("employer", "post /weeks/{week}/query", {"text": "Why six hours?"}, 12),
        ("employer", "post /weeks/{week}/approve", {"expected_minutes": 360}, 18),
    ],
)
def test_operation_takes_its_query_count(
    contract, week, create_client, role, operation, body, expected_count
):
    ids = {"contract": contract.id, "week": week.id, "entry": week.entries.get().id}
    method, path = operation.format(**ids).split()
    send_request = getattr(create_client(getattr(contract, role)), method)

    query_count = count_queries(
        lambda: send_request(path, body, headers=create_idempotency_header())
    )

    assert query_count == expected_count


def test_running_timer_adds_no_query_to_the_timesheet(contract, week, freelancer_client):
    path = f"/contracts/{contract.id}/timesheet"
    expected_count = count_queries(lambda: freelancer_client.get(path))

    start_timer(user=contract.freelancer, contract_id=contract.id, note="")

    assert count_queries(lambda: freelancer_client.get(path)) == expected_count


@pytest.mark.parametrize("resource", ["timesheet", "weeks"])
def test_query_count_is_independent_of_week_count(
    contract, freelancer_client, move_clock, resource
):
    def count_after_week(index):
        move_clock(WEDNESDAY + timedelta(weeks=index))
        log_time(contract, 30, MONDAY + timedelta(weeks=index))
        return count_queries(lambda: freelancer_client.get(f"/contracts/{contract.id}/{resource}"))

    query_counts = [count_after_week(index) for index in range(4)]

    assert query_counts[1] == query_counts[3]
