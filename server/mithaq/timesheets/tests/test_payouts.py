from datetime import timedelta
from uuid import uuid4

import pytest

from mithaq.core.errors import ActionNotAllowedError
from mithaq.escrow.tests.builders import top_up_contract
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.timesheets.models import Timer
from mithaq.timesheets.services.disputes import freeze_week, settle_frozen_week
from mithaq.timesheets.services.timer import start_timer
from mithaq.timesheets.tests.support import (
    NEXT_SUNDAY,
    PAYOUT_MONDAY,
    WEDNESDAY,
    count_notifications,
    fetch_contract,
    fetch_timesheet,
    get_earnings,
    log_time,
)


@pytest.mark.parametrize(
    "task_times",
    [
        [NEXT_SUNDAY, PAYOUT_MONDAY],
        [PAYOUT_MONDAY, PAYOUT_MONDAY],
        [PAYOUT_MONDAY + timedelta(days=3)],
    ],
    ids=["on time", "twice", "after downtime"],
)
def test_unqueried_week_is_paid_once(contract, week, run_task, task_times):
    for moment in task_times:
        run_task(moment)

    assert get_earnings(contract) == "540.00"
    assert get_escrow_balance(contract.id) == 400
    assert count_notifications(contract.freelancer, "week_paid") == 1


def test_payout_prompts_top_up_to_weekly_amount(contract, week, employer_client, run_task):
    run_task(PAYOUT_MONDAY)

    assert fetch_timesheet(employer_client, contract)["top_up_amount"] == "600.00"
    assert fetch_contract(employer_client, contract)["next_step"]["kind"] == "top_up_escrow"
    assert count_notifications(contract.employer, "top_up_needed") == 1


def test_top_up_on_sunday_restores_cap_before_payout(contract, freelancer_client, run_task):
    log_time(contract, 600)
    run_task(NEXT_SUNDAY)
    contract.refresh_from_db()

    top_up_contract(contract)

    assert fetch_timesheet(freelancer_client, contract)["cap_minutes"] == 600


def test_frozen_week_is_not_paid(contract, week, run_task):
    freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())

    run_task(PAYOUT_MONDAY)

    assert get_earnings(contract) == "0.00"


def test_frozen_week_keeps_contract_disputed_past_monday(contract, week, employer_client, run_task):
    freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())

    run_task(PAYOUT_MONDAY)

    assert fetch_contract(employer_client, contract)["status"] == "disputed"


def test_freezing_current_week_logs_running_timer(contract, week, move_clock):
    start_timer(user=contract.freelancer, contract_id=contract.id, note="")
    move_clock(WEDNESDAY + timedelta(hours=1))

    frozen_week = freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())

    assert (frozen_week.amount, Timer.objects.count()) == (700, 0)


def test_paid_week_cannot_be_frozen(contract, week, run_task):
    run_task(PAYOUT_MONDAY)

    with pytest.raises(ActionNotAllowedError):
        freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())


@pytest.mark.parametrize(
    ("percent", "expected_net", "expected_refund"),
    [(100, "540.00", "0.00"), (50, "270.00", "300.00"), (0, "0.00", "600.00")],
)
def test_ruling_splits_gross(
    contract, week, employer_client, percent, expected_net, expected_refund
):
    freeze_week(user=contract.employer, week_id=week.id, dispute_id=uuid4())

    settle_frozen_week(week_id=week.id, percent_to_freelancer=percent)

    detail = fetch_contract(employer_client, contract)
    assert get_earnings(contract) == expected_net
    assert (detail["totals"]["refunded"], detail["status"]) == (expected_refund, "active")
