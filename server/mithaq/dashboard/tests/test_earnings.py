from datetime import UTC, date, datetime

import pytest

from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.dashboard.earnings import list_earnings
from mithaq.escrow.services.release import approve_milestone

TODAY = datetime(2027, 1, 10, 12, tzinfo=UTC)


@pytest.fixture
def release_at(user, time_machine):
    def release_milestone(moment, currency="SAR"):
        time_machine.move_to(moment)
        milestone = create_submitted_milestone(freelancer=user, job__currency=currency)
        approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)
        time_machine.move_to(TODAY)

    return release_milestone


def test_six_months_hold_net_earnings_oldest_first(release_at, user):
    release_at(datetime(2026, 9, 15, tzinfo=UTC))

    [earnings] = list_earnings(user)

    assert [month.amount for month in earnings.months] == [0, 270, 0, 0, 0, 0]


def test_month_starts_in_riyadh(release_at, user):
    release_at(datetime(2026, 12, 31, 22, tzinfo=UTC))

    [earnings] = list_earnings(user)

    assert [month.month for month in earnings.months if month.amount] == [date(2027, 1, 1)]


def test_release_before_the_period_is_left_out_though_it_cleared_inside(release_at, user):
    release_at(datetime(2026, 7, 31, 12, tzinfo=UTC))

    assert list_earnings(user) == []


def test_currencies_are_never_summed(release_at, user, create_client):
    release_at(TODAY, "SAR")
    release_at(TODAY, "EGP")

    reply = create_client(user).get("/dashboard/earnings").json()

    assert {item["currency"]: item["total"] for item in reply} == {"EGP": "270.00", "SAR": "270.00"}
