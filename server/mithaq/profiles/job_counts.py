"""The counts behind an employer's hire rate. The jobs app reports them."""

from uuid import UUID

from django.db.models import F

from mithaq.profiles.models import EmployerProfile


def lock_employer_profile(user_id: UUID) -> EmployerProfile:
    profile, _ = EmployerProfile.objects.select_for_update().get_or_create(user_id=user_id)
    return profile


def record_posted_job(*, employer_id: UUID) -> None:
    increment_job_count(employer_id, "posted_job_count")


def record_filled_job(*, employer_id: UUID) -> None:
    increment_job_count(employer_id, "filled_job_count")


def record_closed_job(*, employer_id: UUID) -> None:
    increment_job_count(employer_id, "closed_job_count")


def increment_job_count(employer_id: UUID, column: str) -> None:
    lock_employer_profile(employer_id)
    EmployerProfile.objects.filter(user_id=employer_id).update(**{column: F(column) + 1})
