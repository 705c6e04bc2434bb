import pytest

from mithaq.escrow.tests.builders import create_funded_hourly_contract
from mithaq.timesheets.tasks import advance_timesheets
from mithaq.timesheets.tests.support import SUNDAY, WEDNESDAY, log_time


@pytest.fixture
def move_clock(time_machine):
    return lambda moment: time_machine.move_to(moment.timestamp(), tick=False)


@pytest.fixture
def run_task(move_clock):
    def run_task_at(moment):
        move_clock(moment)
        advance_timesheets()

    return run_task_at


@pytest.fixture
def contract(db, move_clock):
    """10 hours a week at 100 SAR, with 1,000 in escrow. The clock is frozen at WEDNESDAY."""
    move_clock(SUNDAY)
    contract = create_funded_hourly_contract()
    move_clock(WEDNESDAY)
    return contract


@pytest.fixture
def other_contract(contract, move_clock):
    move_clock(SUNDAY)
    other_contract = create_funded_hourly_contract(freelancer=contract.freelancer)
    move_clock(WEDNESDAY)
    return other_contract


@pytest.fixture
def week(contract):
    """Six hours, worth 600."""
    return log_time(contract, 360).week


@pytest.fixture
def employer_client(contract, create_client):
    return create_client(contract.employer)


@pytest.fixture
def freelancer_client(contract, create_client):
    return create_client(contract.freelancer)
