from datetime import timedelta

import pytest

from mithaq.contracts.models import ContractStatus
from mithaq.core.tests.support import get_error
from mithaq.reviews.models import Review
from mithaq.reviews.tests.builders import rate_employer, rate_freelancer


def test_author_sees_their_review_as_hidden(employer_client, path):
    response = employer_client.post(path, {"stars": 4, "comment": " عمل متقن "})

    written = response.json()["written"]
    assert (written["stars"], written["comment"], written["is_hidden"]) == (4, "عمل متقن", True)


def test_rating_is_allowed_until_the_party_has_rated(employer_client, path):
    assert employer_client.get(path).json()["allowed_actions"] == ["rate"]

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


def test_window_closes_after_14_days(contract, employer_client, path, time_machine):
    time_machine.move_to(contract.ended_at + timedelta(days=14), tick=False)

    assert get_error(employer_client.post(path, {"stars": 5}))["code"] == "review_window_closed"
    assert employer_client.get(path).json()["allowed_actions"] == []


@pytest.mark.parametrize("method", ["get", "post"])
def test_stranger_gets_404(create_client, stranger, path, method):
    assert getattr(create_client(stranger), method)(path).status_code == 404


def test_second_review_reveals_the_first(contract, freelancer_client, path):
    rate_freelancer(contract, stars=3)

    reviews = freelancer_client.post(path, {"stars": 5}).json()

    assert (reviews["received"]["stars"], reviews["written"]["is_hidden"]) == (3, False)


def test_home_prompts_until_the_party_has_rated(contract, freelancer_client):
    def list_links():
        overview = freelancer_client.get("/dashboard", {"role": "freelancer"}).json()
        items = overview["waiting_items"]
        return [item["link"] for item in items if item["kind"] == "rate_contract"]

    assert list_links() == [f"/contracts/{contract.id}/rate"]
    rate_employer(contract)
    assert list_links() == []
