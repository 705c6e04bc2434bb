from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from mithaq.core.tests.support import count_queries, get_error, run_concurrently
from mithaq.notifications.models import Notification
from mithaq.profiles.models import EmployerProfile, FreelancerProfile
from mithaq.reviews.errors import AlreadyReviewedError
from mithaq.reviews.models import Review
from mithaq.reviews.selectors import get_visible_reviews
from mithaq.reviews.services import erase_review_data, publish_due_review, take_down_review
from mithaq.reviews.tasks import publish_due_reviews, send_review_reminders
from mithaq.reviews.tests.builders import (
    create_completed_contract,
    create_visible_review,
    rate_employer,
    rate_freelancer,
)


def list_recipient_ids(notification_type):
    notifications = Notification.objects.filter(type=notification_type)
    return sorted(notifications.values_list("user_id", flat=True))


def get_review_page(client, user, **query):
    return client.get("/reviews", {"user_id": user.id, "role": "freelancer", **query}).json()


def test_both_parties_are_notified_of_publication(contract):
    rate_freelancer(contract)
    rate_employer(contract)

    assert list_recipient_ids("review_published") == sorted(contract.party_ids)


def test_ratings_are_separate_per_role(user):
    create_visible_review(stars=5, freelancer=user)
    create_visible_review(stars=2, freelancer=user)
    create_visible_review(employer=user)

    assert FreelancerProfile.objects.get(user=user).rating_avg == Decimal("3.5")
    assert EmployerProfile.objects.get(user=user).rating_distribution == [0, 0, 0, 1, 0]


@pytest.mark.parametrize(("days", "expected_count"), [(13.99, 0), (14, 1), (60, 1)])
def test_single_review_is_published_once_after_the_window(
    contract, time_machine, days, expected_count
):
    rate_freelancer(contract)
    time_machine.move_to(contract.ended_at + timedelta(days=days))

    publish_due_reviews()
    publish_due_reviews()

    assert get_visible_reviews().count() == expected_count
    assert len(list_recipient_ids("review_published")) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(10.9, 0), (11, 1), (13.9, 1), (14, 0)])
def test_party_who_has_not_rated_is_reminded_once(contract, time_machine, days, expected_count):
    rate_freelancer(contract)
    time_machine.move_to(contract.ended_at + timedelta(days=days))

    send_review_reminders()
    send_review_reminders()

    assert list_recipient_ids("review_reminder") == [contract.freelancer_id] * expected_count


def test_guest_pages_through_reviews_newest_first(user, guest_client):
    for stars in (3, 4, 5):
        create_visible_review(stars=stars, freelancer=user)

    first_page = get_review_page(guest_client, user, page_size=2)
    second_page = guest_client.get(first_page["next"]).json()

    reviews = first_page["results"] + second_page["results"]
    assert [review["stars"] for review in reviews] == [5, 4, 3]


def test_review_names_the_role_of_its_author(user, guest_client):
    create_visible_review(freelancer=user)

    [review] = get_review_page(guest_client, user)["results"]

    assert review["author_role"] == "employer"


def test_review_page_takes_one_query(user, guest_client):
    for _ in range(3):
        create_visible_review(freelancer=user)

    assert count_queries(lambda: get_review_page(guest_client, user)) == 1


def test_publication_raises_the_directory_rank(user):
    create_visible_review(stars=4, freelancer=user)
    previous_rank = FreelancerProfile.objects.get(user=user).rank

    create_visible_review(stars=5, freelancer=user)

    assert FreelancerProfile.objects.get(user=user).rank > previous_rank


def test_takedown_recomputes_the_rating(user):
    create_visible_review(stars=5, freelancer=user)
    review = create_visible_review(stars=1, freelancer=user)

    take_down_review(review_id=review.id)

    profile = FreelancerProfile.objects.get(user=user)
    assert (profile.rating_avg, profile.rating_count) == (5, 1)


def test_only_its_author_sees_a_removed_review(contract, employer_client, freelancer_client, path):
    review = rate_freelancer(contract)
    rate_employer(contract)

    take_down_review(review_id=review.id)

    assert employer_client.get(path).json()["written"]["is_removed"]
    assert freelancer_client.get(path).json()["received"] is None
    assert get_review_page(freelancer_client, contract.freelancer)["results"] == []


def test_removed_review_cannot_be_rewritten(contract, employer_client, path):
    take_down_review(review_id=rate_freelancer(contract).id)

    assert get_error(employer_client.post(path, {"stars": 1}))["code"] == "already_reviewed"


def test_erasure_keeps_only_the_stars(user):
    create_visible_review(stars=5, freelancer=user)

    erase_review_data(user_id=user.id)

    assert set(Review.objects.values_list("stars", "comment")) == {(5, ""), (4, "")}


@pytest.mark.django_db(transaction=True)
class TestRaces:
    def test_double_submission_stores_one_review(self, contract):
        results = run_concurrently(*[partial(rate_freelancer, contract)] * 2)

        assert {type(result) for result in results} == {Review, AlreadyReviewedError}

    def test_simultaneous_reviews_are_both_published(self, contract):
        run_concurrently(partial(rate_freelancer, contract), partial(rate_employer, contract))

        assert get_visible_reviews().count() == 2

    def test_concurrent_tasks_notify_once(self, contract, time_machine):
        rate_freelancer(contract)
        time_machine.move_to(contract.ended_at + timedelta(days=14))

        run_concurrently(*[partial(publish_due_review, contract.id)] * 2)

        assert list_recipient_ids("review_published") == [contract.freelancer_id]

    def test_concurrent_publications_are_all_counted(self, user):
        contracts = [create_completed_contract(freelancer=user) for _ in range(3)]
        for contract in contracts:
            rate_freelancer(contract)

        run_concurrently(*[partial(rate_employer, contract) for contract in contracts])

        assert FreelancerProfile.objects.get(user=user).rating_count == 3
