from datetime import timedelta
from uuid import uuid4

import pytest

from mithaq.core.tests.support import get_error
from mithaq.timesheets.models import Timer
from mithaq.timesheets.services.disputes import freeze_week, settle_frozen_week
from mithaq.timesheets.services.timer import start_timer
from mithaq.timesheets.tests.support import (
    PAYOUT_MONDAY,
    WEDNESDAY,
    fetch_contract,
    get_earnings,
    list_week_minutes,
    log_time,
    post_action,
    post_entry,
    put_entry_minutes,
)


def post_contract_action(client, contract, action):
    return post_action(client, f"/contracts/{contract.id}/{action}")


def test_pausing_blocks_new_time(contract, employer_client, freelancer_client):
    post_contract_action(employer_client, contract, "pause")

    assert get_error(post_entry(freelancer_client, contract, 60))["code"] == "action_not_allowed"


def test_other_party_sees_paused_status(contract, employer_client, freelancer_client):
    post_contract_action(employer_client, contract, "pause")

    assert fetch_contract(freelancer_client, contract)["status"] == "paused"


@pytest.mark.parametrize("action", ["pause", "end-hourly"])
def test_pausing_or_ending_logs_running_timer(contract, employer_client, move_clock, action):
    start_timer(user=contract.freelancer, contract_id=contract.id, note="")
    move_clock(WEDNESDAY + timedelta(hours=1))

    post_contract_action(employer_client, contract, action)

    assert (list_week_minutes(contract), Timer.objects.count()) == ([60], 0)


def test_only_pausing_party_resumes(contract, employer_client, freelancer_client):
    post_contract_action(employer_client, contract, "pause")

    assert post_contract_action(freelancer_client, contract, "resume").status_code == 409


def test_resuming_allows_time_again(contract, freelancer_client):
    post_contract_action(freelancer_client, contract, "pause")

    post_contract_action(freelancer_client, contract, "resume")

    assert post_entry(freelancer_client, contract, 60).status_code == 204


def test_paused_contract_still_pays(contract, week, employer_client, run_task):
    post_contract_action(employer_client, contract, "pause")

    run_task(PAYOUT_MONDAY)

    assert get_earnings(contract) == "540.00"


def test_ending_refunds_unreserved_escrow(contract, employer_client):
    log_time(contract, 180)

    post_contract_action(employer_client, contract, "end-hourly")

    detail = fetch_contract(employer_client, contract)
    assert (detail["totals"]["refunded"], detail["totals"]["in_escrow"]) == ("700.00", "300.00")


def test_ended_contract_awaits_last_payout(contract, week, employer_client):
    post_contract_action(employer_client, contract, "end-hourly")

    detail = fetch_contract(employer_client, contract)
    assert (detail["next_step"]["kind"], detail["allowed_actions"]) == ("await_last_payout", [])


def test_ended_contract_completes_with_last_payout(contract, freelancer_client, run_task):
    log_time(contract, 180)
    post_contract_action(freelancer_client, contract, "end-hourly")

    run_task(PAYOUT_MONDAY)

    assert get_earnings(contract) == "270.00"
    assert fetch_contract(freelancer_client, contract)["status"] == "completed"


def test_ending_without_time_cancels_and_refunds_all(contract, employer_client):
    post_contract_action(employer_client, contract, "end-hourly")

    detail = fetch_contract(employer_client, contract)
    assert (detail["status"], detail["totals"]["refunded"]) == ("cancelled", "1000.00")


def test_time_removed_after_ending_is_refunded(contract, week, freelancer_client, run_task):
    post_contract_action(freelancer_client, contract, "end-hourly")
    put_entry_minutes(freelancer_client, week, 300)

    run_task(PAYOUT_MONDAY)

    totals = fetch_contract(freelancer_client, contract)["totals"]
    assert (totals["paid"], totals["refunded"], totals["in_escrow"]) == ("500.00", "500.00", "0.00")


def test_ruling_completes_ended_contract(contract, week, employer_client):
    freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())
    post_contract_action(employer_client, contract, "end-hourly")

    settle_frozen_week(week_id=week.id, percent_to_freelancer=0)

    assert fetch_contract(employer_client, contract)["status"] == "completed"


def test_hourly_contract_refuses_the_fixed_price_end_action(contract, employer_client):
    assert post_contract_action(employer_client, contract, "end").status_code == 409
