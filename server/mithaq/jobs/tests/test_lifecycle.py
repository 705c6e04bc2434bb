from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.business_time import get_business_date
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import count_queries, get_error, run_concurrently
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import Job, JobStatus
from mithaq.jobs.services import close_job, mark_job_filled
from mithaq.jobs.tests.factories import JobFactory, build_job_body


@pytest.fixture
def job(user):
    return JobFactory(employer=user)


@pytest.fixture
def draft(user):
    return JobFactory(employer=user, status=JobStatus.DRAFT, published_at=None)


def test_published_draft_enters_feed(user_client, draft):
    user_client.put(f"/jobs/{draft.id}", build_job_body())

    assert [card["id"] for card in user_client.get("/jobs").json()["results"]] == [str(draft.id)]


def test_incomplete_draft_cannot_be_published(user_client, draft):
    errors = user_client.put(f"/jobs/{draft.id}", {"status": "open"}).json()["errors"]

    fields = {error["attr"] for error in errors}
    assert fields == {"title", "category_id", "description", "budget_min", "budget_max"}


def test_suspended_employer_cannot_publish_draft(create_client):
    employer = UserFactory(suspended_at=timezone.now())
    draft = JobFactory(employer=employer, status=JobStatus.DRAFT)

    response = create_client(employer).put(f"/jobs/{draft.id}", build_job_body())

    assert get_error(response)["code"] == "account_suspended"


def test_search_finds_edited_text(user_client, job):
    user_client.put(f"/jobs/{job.id}", build_job_body(skills=["Procreate"]))

    assert len(user_client.get("/jobs", {"search": "procreate"}).json()["results"]) == 1


def test_edit_keeps_position_in_feed(user_client, job):
    user_client.put(f"/jobs/{job.id}", build_job_body(budget_max="900"))

    assert Job.objects.get(id=job.id).published_at == job.published_at


def test_edit_replaces_attachments(user_client, job, user):
    job.attachments.add(StoredFileFactory(owner=user))
    file_id = str(StoredFileFactory(owner=user).id)

    detail = user_client.put(f"/jobs/{job.id}", build_job_body(attachment_ids=[file_id])).json()

    assert [attachment["id"] for attachment in detail["attachments"]] == [file_id]


def test_edit_can_keep_deadline_that_has_passed(user_client, user):
    deadline = get_business_date() - timedelta(days=1)
    job = JobFactory(employer=user, deadline=deadline)

    response = user_client.put(f"/jobs/{job.id}", build_job_body(deadline=deadline.isoformat()))

    assert response.status_code == 200


@pytest.mark.parametrize("changes", [{"currency": "EGP"}, {"budget_type": "hourly"}])
def test_pricing_cannot_change_after_publication(user_client, job, changes):
    response = user_client.put(f"/jobs/{job.id}", build_job_body(**changes))

    assert get_error(response)["code"] == "job_pricing_locked"


def test_open_job_cannot_return_to_draft(user_client, job):
    assert user_client.put(f"/jobs/{job.id}", build_job_body(status="draft")).status_code == 409


@pytest.mark.parametrize("status", [JobStatus.CLOSED, JobStatus.FILLED])
def test_ended_job_cannot_be_edited(user_client, user, status):
    job = JobFactory(employer=user, status=status)

    assert user_client.put(f"/jobs/{job.id}", build_job_body()).status_code == 409


def test_owner_closes_open_job(user_client, job):
    assert user_client.post(f"/jobs/{job.id}/close").json()["status"] == "closed"


def test_owner_deletes_draft(user_client, draft):
    user_client.delete(f"/jobs/{draft.id}")

    assert not Job.objects.exists()


def test_open_job_cannot_be_deleted(user_client, job):
    assert user_client.delete(f"/jobs/{job.id}").status_code == 409


@pytest.mark.parametrize(("method", "suffix"), [("put", ""), ("delete", ""), ("post", "/close")])
def test_stranger_cannot_change_job(create_client, stranger, job, method, suffix):
    send_request = getattr(create_client(stranger), method)

    assert send_request(f"/jobs/{job.id}{suffix}", build_job_body()).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_only_one_of_close_and_fill_succeeds():
    job = JobFactory()

    @transaction.atomic
    def fill_job():
        mark_job_filled(job=lock_job(job.id))

    results = run_concurrently(fill_job, lambda: close_job(job_id=job.id, employer=job.employer))

    assert sum(isinstance(result, ActionNotAllowedError) for result in results) == 1


def test_own_list_holds_own_jobs_in_one_status(user_client, job, draft):
    JobFactory(status=JobStatus.DRAFT)

    cards = user_client.get("/jobs/mine", {"status": "draft"}).json()["results"]

    assert [card["id"] for card in cards] == [str(draft.id)]


@pytest.mark.parametrize("page_size", [1, 10])
def test_own_list_takes_one_query(user_client, user, page_size):
    JobFactory.create_batch(10, employer=user)

    assert count_queries(lambda: user_client.get("/jobs/mine", {"page_size": page_size})) == 1


def test_counts_cover_every_status(user_client, job, draft):
    JobFactory()

    counts = user_client.get("/jobs/mine/counts").json()

    assert counts == {"draft": 1, "open": 1, "closed": 0, "filled": 0}
