"""Nobody but its author can tell that a hidden review exists."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from mithaq.notifications.models import Notification
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.tests.factories import create_freelancer
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.reviews.tasks import send_review_reminders
from mithaq.reviews.tests.builders import (
    create_completed_contract,
    create_visible_review,
    rate_employer,
    rate_freelancer,
)


@pytest.mark.parametrize("field", ["rating_avg", "rating_count", "rating_distribution"])
@pytest.mark.parametrize(
    ("role", "rate"), [("freelancer", rate_freelancer), ("employer", rate_employer)]
)
def test_profile_rating_is_unchanged(contract, guest_client, role, rate, field):
    target = getattr(contract, role)
    create_visible_review(**{role: target})
    path = f"/{role}s/{target.id}"
    expected = guest_client.get(path).json()[field]

    rate(contract, stars=1)

    assert guest_client.get(path).json()[field] == expected


def test_publication_of_another_review_excludes_the_hidden_review(contract, guest_client):
    rate_freelancer(contract, stars=1)

    create_visible_review(stars=5, freelancer=contract.freelancer)

    profile = guest_client.get(f"/freelancers/{contract.freelancer_id}").json()
    assert profile["rating_distribution"] == [0, 0, 0, 0, 1]


def test_review_list_omits_the_hidden_review(contract, freelancer_client):
    rate_freelancer(contract)

    query = {"user_id": contract.freelancer_id, "role": "freelancer"}
    assert freelancer_client.get("/reviews", query).json()["results"] == []


def test_directory_order_is_unchanged(contract, guest_client):
    update_profile(user=contract.freelancer, headline="مصممة شعارات")
    create_freelancer(count_by_stars={4: 1})
    expected = guest_client.get("/freelancers").json()["results"]

    rate_freelancer(contract, stars=5)

    assert guest_client.get("/freelancers").json()["results"] == expected
    assert len(expected) == 2


def test_proposal_order_by_rating_is_unchanged(contract, create_client):
    job = ProposalFactory(freelancer=contract.freelancer).job
    other_freelancer = create_freelancer(count_by_stars={4: 1})
    ProposalFactory(job=job, freelancer=other_freelancer)

    rate_freelancer(contract, stars=5)

    page = create_client(job.employer).get(f"/jobs/{job.id}/proposals", {"sort": "rating"}).json()
    assert page["results"][0]["freelancer"]["id"] == str(other_freelancer.id)


@pytest.mark.parametrize(
    "path_template",
    ["/contracts/{id}/reviews", "/contracts/{id}", "/contracts", "/dashboard?role=freelancer"],
)
def test_target_gets_the_same_reply_and_allowed_actions(contract, freelancer_client, path_template):
    path = path_template.format(id=contract.id)
    expected = freelancer_client.get(path)

    rate_freelancer(contract)

    assert expected.status_code == 200
    assert freelancer_client.get(path).json() == expected.json()


def test_nobody_is_notified(contract):
    rate_freelancer(contract)

    assert not Notification.objects.exists()


def test_only_the_author_gets_a_socket_event(contract):
    with patch("mithaq.notifications.events.send_to_consumers") as send_to_consumers:
        rate_freelancer(contract)

    recipients = [call.kwargs["user_ids"] for call in send_to_consumers.call_args_list]
    assert recipients == [[contract.employer_id]]


def test_reminder_does_not_disclose_the_hidden_review(contract, time_machine):
    unrated_contract = create_completed_contract()
    rate_freelancer(contract)
    time_machine.move_to(contract.ended_at + timedelta(days=12))

    send_review_reminders()

    reminder = Notification.objects.get(user=contract.freelancer)
    expected = Notification.objects.get(user=unrated_contract.freelancer)
    assert (reminder.type, reminder.payload.keys()) == (expected.type, expected.payload.keys())
