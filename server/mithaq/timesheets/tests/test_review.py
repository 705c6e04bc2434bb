from datetime import timedelta

import pytest

from mithaq.core.tests.support import get_error
from mithaq.timesheets.selectors import list_overdue_queried_weeks
from mithaq.timesheets.tests.support import (
    NEXT_SUNDAY,
    PAYOUT_MONDAY,
    SUNDAY,
    WEDNESDAY,
    count_notifications,
    fetch_contract,
    fetch_timesheet,
    get_earnings,
    log_time,
    post_action,
    post_approval,
    put_entry_minutes,
)


def post_query(client, week, text="Why six hours?"):
    return post_action(client, f"/weeks/{week.id}/query", {"text": text})


def post_reply(client, week):
    return post_action(client, f"/weeks/{week.id}/reply", {"text": "The API changed."})


def fetch_week(client, week):
    return client.get(f"/weeks/{week.id}").json()


def test_employer_is_asked_once_to_review_ended_week(contract, week, run_task):
    run_task(NEXT_SUNDAY)
    run_task(NEXT_SUNDAY + timedelta(hours=1))

    assert count_notifications(contract.employer, "week_ready_for_review") == 1


def test_ended_week_is_a_pending_approval_on_the_dashboard(week, employer_client, run_task):
    run_task(NEXT_SUNDAY)

    dashboard = employer_client.get("/dashboard?role=employer").json()

    assert dashboard["pending_approval_count"] == 1
    assert dashboard["waiting_items"][0]["kind"] == "review_week"


@pytest.mark.parametrize(
    ("moment", "expected_status"),
    [(PAYOUT_MONDAY - timedelta(seconds=1), 204), (PAYOUT_MONDAY, 409)],
)
def test_week_can_be_queried_until_following_sunday_ends(
    week, employer_client, move_clock, moment, expected_status
):
    move_clock(moment)

    assert post_query(employer_client, week).status_code == expected_status


def test_approved_week_waits_for_monday(contract, week, employer_client, run_task):
    post_approval(employer_client, week)

    run_task(PAYOUT_MONDAY - timedelta(seconds=1))

    assert fetch_week(employer_client, week)["status"] == "approved"
    assert get_earnings(contract) == "0.00"


def test_approval_of_outdated_total_is_refused(contract, week, employer_client):
    log_time(contract, 30, SUNDAY)

    assert get_error(post_approval(employer_client, week))["code"] == "week_changed"


def test_new_time_reopens_approved_week(contract, week, employer_client):
    post_approval(employer_client, week)

    log_time(contract, 30, SUNDAY)

    assert fetch_week(employer_client, week)["allowed_actions"] == ["approve", "query", "dispute"]


def test_freelancer_cannot_approve(week, freelancer_client):
    assert get_error(post_approval(freelancer_client, week))["code"] == "action_not_allowed"


def test_query_needs_reason(week, employer_client):
    assert get_error(post_query(employer_client, week, " "))["code"] == "blank"


def test_query_holds_pay(contract, week, employer_client, run_task):
    post_query(employer_client, week)

    run_task(PAYOUT_MONDAY)

    assert get_earnings(contract) == "0.00"


def test_query_becomes_next_step_of_freelancer(contract, week, employer_client, freelancer_client):
    post_query(employer_client, week)

    assert fetch_contract(freelancer_client, contract)["next_step"]["kind"] == "answer_query"


def test_query_notifies_freelancer(contract, week, employer_client):
    post_query(employer_client, week)

    assert count_notifications(contract.freelancer, "week_queried") == 1


def test_reply_follows_query_in_comments(week, employer_client, freelancer_client, move_clock):
    post_query(employer_client, week)
    move_clock(WEDNESDAY + timedelta(minutes=1))

    post_reply(freelancer_client, week)

    comments = fetch_week(employer_client, week)["comments"]
    assert [item["text"] for item in comments] == ["Why six hours?", "The API changed."]


def test_reply_returns_week_to_employer(contract, week, employer_client, freelancer_client):
    post_query(employer_client, week)

    post_reply(freelancer_client, week)

    assert fetch_contract(employer_client, contract)["next_step"]["kind"] == "review_week"


def test_reducing_entry_answers_query(week, employer_client, freelancer_client):
    post_query(employer_client, week)

    put_entry_minutes(freelancer_client, week, 300)

    assert fetch_week(employer_client, week)["status"] == "answered"


def test_reducing_queried_entry_notifies_employer(
    contract, week, employer_client, freelancer_client
):
    post_query(employer_client, week)

    put_entry_minutes(freelancer_client, week, 300)

    assert count_notifications(contract.employer, "week_answered") == 1


def test_approval_after_monday_pays_at_once(contract, week, employer_client, run_task):
    post_query(employer_client, week)
    run_task(PAYOUT_MONDAY)

    post_approval(employer_client, week)

    assert get_earnings(contract) == "540.00"


@pytest.mark.parametrize(
    ("delay", "expected_count"), [(timedelta(days=7, seconds=-1), 0), (timedelta(days=7), 1)]
)
def test_query_is_overdue_after_seven_days(
    week, employer_client, move_clock, delay, expected_count
):
    post_query(employer_client, week)

    move_clock(WEDNESDAY + delay)

    assert list_overdue_queried_weeks().count() == expected_count


def test_query_of_emptied_week_never_becomes_overdue(
    week, employer_client, freelancer_client, move_clock
):
    post_query(employer_client, week)
    freelancer_client.delete(f"/time-entries/{week.entries.get().id}")

    move_clock(WEDNESDAY + timedelta(days=7))

    assert not list_overdue_queried_weeks().exists()


def test_week_held_past_monday_has_no_payout_date(contract, week, employer_client, move_clock):
    post_query(employer_client, week)

    move_clock(PAYOUT_MONDAY)

    assert fetch_timesheet(employer_client, contract)["last_payout_date"] is None
