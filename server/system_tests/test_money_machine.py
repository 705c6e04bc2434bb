from collections import Counter
from functools import partial

import environ
import pytest
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from dev.backends.gateway import use_transactional_gateway
from system_tests.money_machine.base import STEPS
from system_tests.money_machine.disputes import DisputeSteps
from system_tests.money_machine.milestones import MilestoneSteps
from system_tests.money_machine.payments import PaymentSteps
from system_tests.money_machine.periodic_work import ROWS_BY_TASK_OUTCOME, PeriodicWorkSteps
from system_tests.money_machine.timesheets import TimesheetSteps

FIRST_SEED = environ.Env().int("MONEY_FIRST_SEED", default=1)
MIN_SEED_COUNT = environ.Env().int("MONEY_SEED_COUNT", default=1)
MAX_EXTRA_SEED_COUNT = 20
RUN_SETTINGS = settings(
    max_examples=1,
    stateful_step_count=60,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)
EXPECTED_OUTCOMES = {
    *STEPS,
    *ROWS_BY_TASK_OUTCOME,
    *(f"hire {status}" for status in ("succeeded", "failed", "initiated")),
    "funding succeeded",
    "top-up succeeded",
    "time logged",
    "time refused",
    "timer started",
    "milestone ruling",
    "week ruling",
}


class MoneyMachine(PaymentSteps, MilestoneSteps, TimesheetSteps, DisputeSteps, PeriodicWorkSteps):
    pass


@pytest.mark.django_db
@use_transactional_gateway
def test_ledger_balances_after_every_step(caplog):
    """Hypothesis also draws constants from the source, so an edit can change a seed's steps.

    Further seeds therefore run until every expected outcome has occurred.
    """
    outcomes = Counter()

    for index in range(MIN_SEED_COUNT + MAX_EXTRA_SEED_COUNT):
        create_machine = partial(MoneyMachine, outcomes=outcomes, caplog=caplog)
        run_state_machine_as_test(seed(FIRST_SEED + index)(create_machine), settings=RUN_SETTINGS)
        if index + 1 >= MIN_SEED_COUNT and outcomes.keys() >= EXPECTED_OUTCOMES:
            break

    assert EXPECTED_OUTCOMES - outcomes.keys() == set()
