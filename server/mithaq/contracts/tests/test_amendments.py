from datetime import timedelta

import pytest
from django.utils import timezone

from mithaq.contracts import notification_types
from mithaq.contracts.models import AmendmentStatus
from mithaq.contracts.services.amendments import (
    accept_amendment,
    propose_due_date,
    request_cancellation,
    retract_amendment,
)
from mithaq.contracts.tests.builders import dispute_milestone, get_future_date, get_notified_users
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import get_error, run_concurrently


def post_new_milestone(client, contract):
    body = {"title": "بطاقات العمل", "amount": "١٥٠", "due_date": get_future_date(30)}
    return client.post(f"/contracts/{contract.id}/propose-milestone", body)


@pytest.fixture
def amendment(milestone, contract):
    """The freelancer's proposal to move the funded milestone from day 10 to day 20."""
    return propose_due_date(
        user=contract.freelancer, milestone_id=milestone.id, due_date=get_future_date(20)
    )


def test_proposed_milestone_is_not_added_before_acceptance(contract, employer_client):
    detail = post_new_milestone(employer_client, contract).json()

    assert len(detail["milestones"]) == 2
    assert detail["amendments"][0]["allowed_actions"] == ["retract"]


def test_accepted_milestone_is_appended_as_pending(contract, employer_client, freelancer_client):
    amendment_id = post_new_milestone(employer_client, contract).json()["amendments"][0]["id"]

    detail = freelancer_client.post(f"/amendments/{amendment_id}/accept").json()

    added = detail["milestones"][-1]
    assert (added["seq"], added["amount"], added["status"]) == (3, "150.00", "pending")


def test_only_one_new_milestone_is_proposed_at_a_time(contract, employer_client):
    post_new_milestone(employer_client, contract)

    assert post_new_milestone(employer_client, contract).status_code == 409


def test_milestone_past_the_limit_is_refused(contract, employer_client, settings):
    settings.MAX_MILESTONES_PER_CONTRACT = 2

    error = get_error(post_new_milestone(employer_client, contract))

    assert (error["code"], error["params"]) == ("contract_milestone_limit", {"limit": 2})


@pytest.mark.parametrize(
    ("day_count", "expected_code"),
    [(-1, "amendment_date_in_past"), (10, "amendment_date_unchanged")],
)
def test_invalid_due_date_is_refused(milestone, freelancer_client, day_count, expected_code):
    response = freelancer_client.post(
        f"/milestones/{milestone.id}/propose-due-date", {"due_date": get_future_date(day_count)}
    )

    assert get_error(response)["code"] == expected_code


def test_proposal_notifies_other_party(amendment, contract):
    assert get_notified_users(notification_types.DUE_DATE_PROPOSED) == [contract.employer]


def test_open_amendment_is_next_step_of_other_party(amendment, contract, employer_client):
    detail = employer_client.get(f"/contracts/{contract.id}").json()

    assert detail["next_step"]["kind"] == "answer_amendment"


@pytest.mark.parametrize(
    ("action", "role", "expected_day_count"),
    [("accept", "employer", 20), ("decline", "employer", 10), ("retract", "freelancer", 10)],
)
def test_only_acceptance_moves_due_date(amendment, create_client, action, role, expected_day_count):
    client = create_client(getattr(amendment.contract, role))

    detail = client.post(f"/amendments/{amendment.id}/{action}").json()

    assert detail["milestones"][0]["due_date"] == str(get_future_date(expected_day_count))
    assert detail["amendments"] == []


@pytest.mark.parametrize(
    ("action", "role"),
    [("accept", "freelancer"), ("decline", "freelancer"), ("retract", "employer")],
)
def test_party_cannot_answer_for_the_other(amendment, create_client, action, role):
    client = create_client(getattr(amendment.contract, role))

    assert client.post(f"/amendments/{amendment.id}/{action}").status_code == 409


@pytest.mark.parametrize("action", ["accept", "decline", "retract"])
def test_stranger_cannot_answer(amendment, stranger, create_client, action):
    assert create_client(stranger).post(f"/amendments/{amendment.id}/{action}").status_code == 404


def test_date_that_has_passed_cannot_be_accepted(amendment, employer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=21))

    response = employer_client.post(f"/amendments/{amendment.id}/accept")

    assert get_error(response)["code"] == "amendment_date_in_past"


def test_cancellation_cannot_be_accepted_without_refund(milestone, contract, freelancer_client):
    request = request_cancellation(user=contract.employer, milestone_id=milestone.id, reason="تأجل")

    assert freelancer_client.post(f"/amendments/{request.id}/accept").status_code == 409


def test_dispute_makes_open_amendment_obsolete(amendment, milestone):
    dispute_milestone(milestone)

    amendment.refresh_from_db()
    assert amendment.status == AmendmentStatus.OBSOLETE


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_accept_and_retract_commits(amendment, contract):
    employer, freelancer = contract.employer, contract.freelancer

    results = run_concurrently(
        lambda: accept_amendment(user=employer, amendment_id=amendment.id),
        lambda: retract_amendment(user=freelancer, amendment_id=amendment.id),
    )

    assert {type(result) for result in results} == {type(None), ActionNotAllowedError}
