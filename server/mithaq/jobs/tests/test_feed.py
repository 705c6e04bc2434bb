from decimal import Decimal

import pytest
from django.utils import timezone

from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import count_queries, get_error
from mithaq.jobs.cards import JobCardSerializer
from mithaq.jobs.models import BudgetType, JobStatus
from mithaq.jobs.tests.assertions import assert_has_declared_fields
from mithaq.jobs.tests.factories import CategoryFactory, JobFactory
from mithaq.jobs.tests.feed import create_job_aged, get_feed_ids, get_ids
from mithaq.profiles.models import EmployerProfile

pytestmark = pytest.mark.django_db


def test_feed_lists_newest_first(guest_client):
    older, newer = create_job_aged(2), create_job_aged(1)

    assert get_feed_ids(guest_client) == get_ids(newer, older)


@pytest.mark.parametrize("status", [JobStatus.DRAFT, JobStatus.CLOSED, JobStatus.FILLED])
def test_feed_omits_jobs_that_are_not_open(guest_client, status):
    JobFactory(status=status)

    assert get_feed_ids(guest_client) == []


def test_feed_omits_jobs_of_suspended_employers(guest_client):
    JobFactory(employer=UserFactory(suspended_at=timezone.now()))

    assert get_feed_ids(guest_client) == []


def test_feed_omits_jobs_across_a_block_in_either_direction(create_client, user):
    block_user(blocker=user, blocked=JobFactory().employer)
    block_user(blocker=JobFactory().employer, blocked=user)
    visible_job = JobFactory()

    assert get_feed_ids(create_client(user)) == get_ids(visible_job)


def test_card_has_the_fields_that_the_schema_declares(guest_client):
    JobFactory()

    [card] = guest_client.get("/jobs").json()["results"]

    assert_has_declared_fields(card, JobCardSerializer())


def test_card_shows_employers_hiring_record(guest_client, user):
    EmployerProfile.objects.create(
        user=user, filled_job_count=3, closed_job_count=1, rating_avg=Decimal("4.9"), rating_count=2
    )
    JobFactory(employer=user)

    employer = guest_client.get("/jobs").json()["results"][0]["employer"]

    assert (employer["hire_rate_percent"], employer["rating_avg"]) == (75, 4.9)


@pytest.mark.parametrize(
    "fields",
    [{"title": "مطلوب مبرمجين للعمل"}, {"description": "نبحث عن مبرمج"}, {"skills": ["مبرمج"]}],
)
def test_search_covers_title_description_and_skills(guest_client, fields):
    JobFactory()
    job = JobFactory(**fields)

    assert get_feed_ids(guest_client, search="المبرمج") == get_ids(job)


@pytest.mark.parametrize(
    ("field", "value"), [("budget_type", BudgetType.HOURLY), ("currency", "EGP")]
)
def test_choice_filter_selects_matching_jobs(guest_client, field, value):
    JobFactory()
    job = JobFactory(**{field: value})

    assert get_feed_ids(guest_client, **{field: value}) == get_ids(job)


def test_category_filter_selects_its_jobs(guest_client):
    JobFactory()
    job = JobFactory(category=CategoryFactory(slug="writing"))

    assert get_feed_ids(guest_client, category_id=job.category_id) == get_ids(job)


def test_employer_filter_selects_their_jobs(guest_client):
    JobFactory()
    job = JobFactory()

    assert get_feed_ids(guest_client, employer_id=job.employer_id) == get_ids(job)


def test_date_filter_selects_recent_jobs(guest_client):
    create_job_aged(8)
    job = create_job_aged(6)

    assert get_feed_ids(guest_client, posted_within_days=7) == get_ids(job)


@pytest.mark.parametrize(
    ("budget", "expected_count"),
    [
        ({"budget_min": "800"}, 1),
        ({"budget_min": "800.01"}, 0),
        ({"budget_max": "500"}, 1),
        ({"budget_max": "499"}, 0),
        ({"budget_min": "٦٠٠", "budget_max": "٧٠٠"}, 1),
    ],
)
def test_budget_filter_selects_overlapping_ranges(guest_client, budget, expected_count):
    JobFactory(budget_min=500, budget_max=800)

    assert len(get_feed_ids(guest_client, currency="SAR", **budget)) == expected_count


@pytest.mark.parametrize(
    ("parameters", "code"),
    [
        ({"budget_min": "100"}, "budget_currency_required"),
        ({"budget_min": "9", "budget_max": "1", "currency": "SAR"}, "budget_range_reversed"),
        ({"search": "ع" * 201}, "max_length"),
        ({"category_id": "design"}, "invalid"),
        ({"posted_within_days": "99999999999"}, "max_value"),
    ],
)
def test_invalid_filter_is_refused(guest_client, parameters, code):
    response = guest_client.get("/jobs", parameters)

    assert (response.status_code, get_error(response)["code"]) == (400, code)


def test_pages_hold_each_job_once_when_times_are_equal(guest_client):
    jobs = JobFactory.create_batch(5, published_at=timezone.now())

    assert get_feed_ids(guest_client, page_size=2) == sorted(get_ids(*jobs), reverse=True)


@pytest.mark.parametrize("page_size", [1, 10])
def test_feed_takes_one_query(create_client, user, page_size):
    JobFactory.create_batch(10)
    client = create_client(user)

    assert count_queries(lambda: client.get("/jobs", {"page_size": page_size})) == 1


def test_card_holds_amounts_as_decimal_strings(guest_client):
    JobFactory(budget_min=500, budget_max=Decimal("800.5"))

    [card] = guest_client.get("/jobs").json()["results"]

    assert (card["budget_min"], card["budget_max"]) == ("500.00", "800.50")


def test_search_without_a_word_lists_every_job(guest_client):
    job = JobFactory()

    assert get_feed_ids(guest_client, search="؟") == get_ids(job)


def test_each_viewer_has_their_own_blocks(create_client, user, stranger):
    job = JobFactory()
    block_user(blocker=user, blocked=job.employer)

    ids = [get_feed_ids(create_client(viewer)) for viewer in (user, stranger)]

    assert ids == [[], get_ids(job)]


def test_filters_and_blocks_hold_on_later_pages(create_client, user):
    jobs = [create_job_aged(days) for days in (1, 2, 3)]
    create_job_aged(4, budget_type=BudgetType.HOURLY)
    create_job_aged(9)
    block_user(blocker=user, blocked=create_job_aged(5).employer)
    filters = {"budget_type": "fixed", "posted_within_days": 7, "category_id": jobs[0].category_id}

    assert get_feed_ids(create_client(user), page_size=1, **filters) == get_ids(*jobs)
