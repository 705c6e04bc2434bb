from importlib import import_module

import pytest
from django.apps import apps

from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import JobStatus
from mithaq.jobs.services import mark_job_filled, take_down_job
from mithaq.jobs.tests.factories import JobFactory, build_job_body
from mithaq.profiles.models import EmployerProfile


@pytest.fixture
def job_ids(user_client):
    return [user_client.post("/jobs", build_job_body()).json()["id"] for _ in range(3)]


def get_hire_rate(user_client, job_id):
    return user_client.get(f"/jobs/{job_id}").json()["employer"]["hire_rate_percent"]


def test_employer_with_only_open_jobs_has_no_hire_rate(user_client, job_ids):
    assert get_hire_rate(user_client, job_ids[0]) is None


def test_open_jobs_do_not_lower_hire_rate(user_client, job_ids):
    mark_job_filled(job=lock_job(job_ids[1]))

    assert get_hire_rate(user_client, job_ids[0]) == 100


def test_closed_job_lowers_hire_rate(user_client, job_ids):
    mark_job_filled(job=lock_job(job_ids[1]))

    user_client.post(f"/jobs/{job_ids[2]}/close")

    assert get_hire_rate(user_client, job_ids[0]) == 50


def test_open_job_taken_down_counts_as_closed(user_client, job_ids):
    take_down_job(job_id=job_ids[1])

    assert get_hire_rate(user_client, job_ids[0]) == 0


def test_migration_counts_each_employers_closed_jobs(user):
    profile = EmployerProfile.objects.create(user=user)
    for status in [JobStatus.CLOSED, JobStatus.CLOSED, JobStatus.FILLED, JobStatus.OPEN]:
        JobFactory(employer=user, status=status)
    JobFactory(status=JobStatus.CLOSED)
    migration = import_module("mithaq.jobs.migrations.0005_count_closed_jobs")

    migration.count_closed_jobs(apps, schema_editor=None)

    profile.refresh_from_db()
    assert profile.closed_job_count == 2
