from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.business_time import get_business_date
from mithaq.core.tests.support import create_idempotency_header, get_error, run_concurrently
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.jobs.errors import DailyJobLimitError
from mithaq.jobs.models import Job, JobStatus
from mithaq.jobs.services import JobContent, create_job
from mithaq.jobs.tests.factories import JobFactory, build_job_body


def test_posted_job_is_in_feed_as_open_without_proposals(user_client, guest_client):
    response = user_client.post("/jobs", build_job_body())

    [card] = guest_client.get("/jobs").json()["results"]
    assert response.status_code == 201
    assert (card["id"], card["status"], card["proposal_count"]) == (
        response.json()["id"],
        "open",
        0,
    )


def test_retry_with_same_key_posts_one_job(user_client):
    body, headers = build_job_body(), create_idempotency_header()
    first_id = user_client.post("/jobs", body, headers=headers).json()["id"]

    second_id = user_client.post("/jobs", body, headers=headers).json()["id"]

    assert (second_id, Job.objects.count()) == (first_id, 1)


def test_guest_cannot_post(guest_client):
    assert guest_client.post("/jobs", build_job_body()).status_code == 401


@pytest.mark.parametrize(("country", "expected"), [("SA", "SAR"), ("EG", "EGP"), ("KW", "USD")])
def test_currency_defaults_from_country(create_client, country, expected):
    body = build_job_body()
    del body["currency"]

    response = create_client(UserFactory(country=country)).post("/jobs", body)

    assert response.json()["currency"] == expected


def test_budget_accepts_arabic_digits(user_client):
    job = user_client.post("/jobs", build_job_body(budget_min="٦٠٠", budget_max="١٬٢٣٤٫٥٠")).json()

    assert (job["budget_min"], job["budget_max"]) == ("600.00", "1234.50")


def test_repeated_skills_keep_their_first_spelling(user_client):
    body = build_job_body(skills=["Figma", " figma ", "إدارة", "ادارة"])

    assert user_client.post("/jobs", body).json()["skills"] == ["Figma", "إدارة"]


@pytest.mark.parametrize(
    ("changes", "field", "code"),
    [
        ({"title": "قصير"}, "title", "min_length"),
        ({"title": "ع" * 101}, "title", "max_length"),
        ({"description": "وصف قصير"}, "description", "min_length"),
        ({"description": "ع" * 5001}, "description", "max_length"),
        ({"category_id": None}, "category_id", "null"),
        ({"category_id": str(uuid4())}, "category_id", "invalid_choice"),
        ({"category_id": "design"}, "category_id", "invalid"),
        ({"skills": [f"skill {index}" for index in range(11)]}, "skills", "max_length"),
        ({"budget_min": None}, "budget_min", "null"),
        ({"budget_min": "1.500"}, "budget_min", "ambiguous_amount"),
        ({"budget_min": "900"}, "budget_max", "budget_range_reversed"),
        ({"budget_max": "10000001"}, "budget_max", "amount_too_large"),
        ({"deadline": "2020-01-01"}, "deadline", "job_deadline_passed"),
        ({"attachment_ids": [str(uuid4()) for _ in range(6)]}, "attachment_ids", "max_length"),
        ({"status": "filled"}, "status", "invalid_choice"),
    ],
)
def test_invalid_job_is_refused_with_its_field(user_client, changes, field, code):
    response = user_client.post("/jobs", build_job_body(**changes))

    error = get_error(response)
    assert (response.status_code, error["attr"], error["code"]) == (400, field, code)


def test_deadline_can_be_today(user_client):
    body = build_job_body(deadline=get_business_date().isoformat())

    assert user_client.post("/jobs", body).status_code == 201


def test_draft_can_be_incomplete(user_client):
    response = user_client.post("/jobs", {"title": "شعار", "budget_max": "800", "status": "draft"})

    assert (response.status_code, response.json()["status"]) == (201, "draft")


def test_another_users_file_cannot_be_attached(user_client):
    body = build_job_body(attachment_ids=[str(StoredFileFactory().id)])

    assert get_error(user_client.post("/jobs", body))["code"] == "unknown_file"


def test_only_published_jobs_count_as_posted(user_client):
    user_client.post("/jobs", {"status": "draft"})

    job = user_client.post("/jobs", build_job_body()).json()

    assert job["employer"]["posted_job_count"] == 1


def test_job_over_daily_limit_is_refused(user_client, user, settings):
    settings.MAX_JOBS_PER_DAY = 1
    JobFactory(employer=user)

    error = get_error(user_client.post("/jobs", build_job_body()))

    assert (error["code"], error["params"]) == ("daily_job_limit", {"limit": 1})


def test_daily_limit_resets_on_next_day(user_client, user, settings):
    settings.MAX_JOBS_PER_DAY = 1
    JobFactory(employer=user)

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        response = user_client.post("/jobs", build_job_body())

    assert response.status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_respect_daily_limit(settings):
    settings.MAX_JOBS_PER_DAY = 2
    employer = UserFactory()

    def create_draft():
        return create_job(employer=employer, content=JobContent(), status=JobStatus.DRAFT)

    # The first job inserts the employer's profile, which alone would serialize the requests.
    create_draft()

    results = run_concurrently(create_draft, create_draft)

    assert {type(result) for result in results} == {Job, DailyJobLimitError}
