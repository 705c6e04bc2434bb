from datetime import timedelta

import pytest

from mithaq.contracts.models import ContractStatus
from mithaq.core.tests.support import count_queries, get_error
from mithaq.reviews.models import Review
from mithaq.reviews.tests.builders import rate_employer, rate_freelancer


def test_author_sees_their_review_as_hidden(employer_client, path):
    response = employer_client.post(path, {"stars": 4, "comment": " عمل متقن "})

    written = response.json()["written"]
    assert (written["stars"], written["comment"], written["is_hidden"]) == (4, "عمل متقن", True)


def test_party_who_has_not_rated_can_rate(employer_client, path):
    assert employer_client.get(path).json()["allowed_actions"] == ["rate"]


def test_party_who_has_rated_cannot_rate(employer_client, path):
    assert employer_client.post(path, {"stars": 5}).json()["allowed_actions"] == []


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({}, "stars"),
        ({"stars": 0}, "stars"),
        ({"stars": 6}, "stars"),
        ({"stars": 4.5}, "stars"),
        ({"stars": 5, "comment": "ن" * 1001}, "comment"),
    ],
)
def test_invalid_input_names_its_field(employer_client, path, body, field):
    assert get_error(employer_client.post(path, body))["attr"] == field


@pytest.mark.parametrize("status", sorted(set(ContractStatus.values) - {"completed"}))
def test_only_a_completed_contract_is_rated(contract, employer_client, path, status):
    contract.status = status
    contract.save()

    assert get_error(employer_client.post(path, {"stars": 5}))["code"] == "action_not_allowed"


def test_second_review_leaves_the_first_unchanged(contract, employer_client, path):
    rate_freelancer(contract, stars=2)

    response = employer_client.post(path, {"stars": 5})

    assert get_error(response)["code"] == "already_reviewed"
    assert Review.objects.get().stars == 2


def test_last_second_of_the_window_accepts_a_review(contract, employer_client, path, time_machine):
    time_machine.move_to(contract.ended_at + timedelta(days=14, seconds=-1), tick=False)

    assert employer_client.post(path, {"stars": 5}).status_code == 201


def test_review_after_14_days_is_refused(contract, employer_client, path, time_machine):
    time_machine.move_to(contract.ended_at + timedelta(days=14), tick=False)

    assert get_error(employer_client.post(path, {"stars": 5}))["code"] == "review_window_closed"


def test_closed_window_allows_no_action(contract, employer_client, path, time_machine):
    time_machine.move_to(contract.ended_at + timedelta(days=14), tick=False)

    assert employer_client.get(path).json()["allowed_actions"] == []


@pytest.mark.parametrize("method", ["get", "post"])
def test_stranger_gets_404(create_client, stranger, path, method):
    assert getattr(create_client(stranger), method)(path).status_code == 404


def test_second_review_reveals_the_first(contract, freelancer_client, path):
    rate_freelancer(contract, stars=3)

    reviews = freelancer_client.post(path, {"stars": 5}).json()

    assert (reviews["received"]["stars"], reviews["written"]["is_hidden"]) == (3, False)


def test_reading_takes_two_queries(contract, freelancer_client, path):
    rate_freelancer(contract)
    rate_employer(contract)

    assert count_queries(lambda: freelancer_client.get(path)) == 2


def test_first_review_takes_six_queries(employer_client, path):
    savepoint_query_count = 2

    query_count = count_queries(lambda: employer_client.post(path, {"stars": 5}))

    assert query_count == 6 + savepoint_query_count
