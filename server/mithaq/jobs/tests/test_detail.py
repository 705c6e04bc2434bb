import pytest
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.jobs.details import JobSerializer
from mithaq.jobs.models import JobStatus
from mithaq.jobs.tests.assertions import assert_has_declared_fields
from mithaq.jobs.tests.factories import JobFactory

pytestmark = pytest.mark.django_db


def attach_file(job):
    file = StoredFileFactory(owner=job.employer)
    job.attachments.add(file)
    return f"/jobs/{job.id}/attachments/{file.id}"


def test_detail_has_the_fields_that_the_schema_declares(guest_client):
    job = JobFactory(deadline="2030-01-01")
    attach_file(job)

    detail = guest_client.get(f"/jobs/{job.id}").json()

    assert_has_declared_fields(detail, JobSerializer())


@pytest.mark.parametrize("status", [JobStatus.OPEN, JobStatus.CLOSED, JobStatus.FILLED])
def test_published_job_is_visible_without_actions(create_client, stranger, status):
    job = JobFactory(status=status)

    detail = create_client(stranger).get(f"/jobs/{job.id}").json()

    assert (detail["is_owner"], detail["allowed_actions"]) == (False, [])


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (JobStatus.DRAFT, ["edit", "delete"]),
        (JobStatus.OPEN, ["edit", "close"]),
        (JobStatus.CLOSED, ["repost"]),
        (JobStatus.FILLED, ["repost"]),
    ],
)
def test_owners_actions_follow_status(create_client, status, expected):
    job = JobFactory(status=status)

    detail = create_client(job.employer).get(f"/jobs/{job.id}").json()

    assert detail["allowed_actions"] == expected


def test_draft_is_hidden_from_stranger(create_client, stranger):
    job = JobFactory(status=JobStatus.DRAFT)

    assert create_client(stranger).get(f"/jobs/{job.id}").status_code == 404


def test_job_of_suspended_employer_is_hidden(guest_client):
    job = JobFactory(employer=UserFactory(suspended_at=timezone.now()))

    assert guest_client.get(f"/jobs/{job.id}").status_code == 404


def test_signed_in_user_downloads_attachment(create_client, stranger):
    url = attach_file(JobFactory())

    assert create_client(stranger).get(url).getvalue() == b"%PDF-1.7"


def test_guest_cannot_download_attachment(guest_client):
    assert guest_client.get(attach_file(JobFactory())).status_code == 401


def test_drafts_attachment_is_hidden_from_stranger(create_client, stranger):
    url = attach_file(JobFactory(status=JobStatus.DRAFT))

    assert create_client(stranger).get(url).status_code == 404


def test_job_does_not_serve_employers_other_files(create_client, stranger):
    job = JobFactory()
    file = StoredFileFactory(owner=job.employer)

    response = create_client(stranger).get(f"/jobs/{job.id}/attachments/{file.id}")

    assert response.status_code == 404
