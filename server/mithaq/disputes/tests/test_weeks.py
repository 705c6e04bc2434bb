from datetime import timedelta

import pytest

from mithaq.audit.tests.factories import claim_subject_case
from mithaq.contracts.tests.builders import get_notified_users
from mithaq.core.tests.support import run_concurrently
from mithaq.disputes.models import Dispute
from mithaq.disputes.notification_types import DISPUTE_ESCALATED, DISPUTE_OPENED
from mithaq.disputes.services import escalate_query, open_week_dispute, resolve_dispute
from mithaq.disputes.tasks import escalate_overdue_queries
from mithaq.disputes.tests.builders import OPENING, RULING, create_decidable_case, get_totals
from mithaq.timesheets.services.review import approve_week
from mithaq.timesheets.tests.builders import create_queried_week


@pytest.fixture
def week(db):
    """Six hours at 100 SAR, of 1,000 SAR in escrow."""
    return create_queried_week()


@pytest.fixture
def overdue_week(week, time_machine):
    time_machine.move_to(week.escalates_at)
    return week


@pytest.fixture
def week_dispute(week):
    return open_week_dispute(user=week.contract.employer, week_id=week.id, **OPENING)


def test_terms_name_the_week_and_its_pay(week, create_client):
    terms = create_client(week.contract.employer).get(f"/weeks/{week.id}/dispute").json()

    assert (terms["week_start"], terms["amount"]) == (str(week.start_date), "600.00")


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_either_party_freezes_the_week(week, create_client, role):
    client = create_client(getattr(week.contract, role))

    reply = client.post(f"/weeks/{week.id}/dispute", OPENING).json()

    week.refresh_from_db()
    assert (week.status, str(week.dispute_id)) == ("disputed", reply["id"])


def test_stranger_gets_404(week, stranger, create_client):
    assert create_client(stranger).post(f"/weeks/{week.id}/dispute", OPENING).status_code == 404


def test_second_dispute_of_a_week_is_refused(week, week_dispute, create_client):
    response = create_client(week.contract.freelancer).post(f"/weeks/{week.id}/dispute", OPENING)

    assert response.status_code == 409


@pytest.mark.parametrize(("run_days", "expected_count"), [([6.9], 0), ([7], 1), ([7, 8], 1)])
def test_query_escalates_once_after_seven_days(week, time_machine, run_days, expected_count):
    for day in run_days:
        time_machine.move_to(week.queried_at + timedelta(days=day))
        escalate_overdue_queries()

    assert Dispute.objects.filter(is_escalated=True).count() == expected_count


def test_escalation_starts_from_the_query_text(overdue_week):
    escalate_overdue_queries()

    assert Dispute.objects.get().messages.get().text == overdue_week.query_reason


def test_escalation_notifies_both_parties(overdue_week):
    escalate_overdue_queries()

    assert get_notified_users(DISPUTE_ESCALATED) == [overdue_week.contract.employer]
    assert get_notified_users(DISPUTE_OPENED) == [overdue_week.contract.freelancer]


def test_week_approved_after_selection_does_not_escalate(overdue_week):
    approve_week(user=overdue_week.contract.employer, week_id=overdue_week.id, expected_minutes=360)

    escalate_query(overdue_week.id)

    assert not Dispute.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_escalations_open_one_dispute(overdue_week):
    run_concurrently(escalate_overdue_queries, escalate_overdue_queries)

    assert Dispute.objects.count() == 1


def test_case_file_holds_the_timesheet(week_dispute, agent, agent_client):
    case = claim_subject_case(agent, week_dispute)

    timesheet = agent_client.get(f"/agent/cases/{case.id}/dispute").json()["week"]

    assert [entry["minutes"] for entry in timesheet["entries"]] == [360]


def test_split_settles_only_the_pay_of_the_week(week_dispute, agent):
    case = create_decidable_case(agent, week_dispute)

    resolve_dispute(agent=agent, case_id=case.id, percent_to_freelancer=50, ruling=RULING)

    assert get_totals() == (400, 270, 30, 300)
