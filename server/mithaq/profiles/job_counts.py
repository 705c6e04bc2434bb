"""The counts behind an employer's hire rate. The jobs app reports them."""

from uuid import UUID

from django.db.models import F

from mithaq.profiles.models import EmployerProfile


def lock_employer_profile(user_id: UUID) -> EmployerProfile:
    profile, _ = EmployerProfile.objects.select_for_update().get_or_create(user_id=user_id)
    return profile


def record_posted_job(*, employer_id: UUID) -> None:
    lock_employer_profile(employer_id)
    EmployerProfile.objects.filter(user_id=employer_id).update(
        posted_job_count=F("posted_job_count") + 1
    )


def record_filled_job(*, employer_id: UUID) -> None:
    lock_employer_profile(employer_id)
    EmployerProfile.objects.filter(user_id=employer_id).update(
        filled_job_count=F("filled_job_count") + 1
    )
