from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.http import Http404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.accounts.services.standing import require_good_standing
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.search import build_search_document
from mithaq.files.attachments import get_owned_files
from mithaq.jobs.errors import (
    DailyJobLimitError,
    JobDeadlinePassedError,
    JobPricingLockedError,
    RemovedJobRepostError,
)
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import BudgetType, Category, Job, JobAction, JobStatus
from mithaq.jobs.selectors import get_allowed_actions
from mithaq.notifications.events import publish_change
from mithaq.profiles.job_counts import (
    lock_employer_profile,
    record_closed_job,
    record_filled_job,
    record_posted_job,
)


@dataclass(frozen=True, kw_only=True)
class JobContent:
    """What the employer writes. Only a draft may leave out the text, category or budget."""

    title: str = ""
    category: Category | None = None
    skills: list[str] = field(default_factory=list)
    description: str = ""
    budget_type: str = BudgetType.FIXED
    budget_min: Decimal | None = None
    budget_max: Decimal | None = None
    currency: str | None = None
    deadline: date | None = None
    attachment_ids: list[UUID] = field(default_factory=list)


@transaction.atomic
def create_job(*, employer: User, content: JobContent, status: str = JobStatus.OPEN) -> Job:
    require_good_standing(employer)
    job = Job(employer=employer, status=JobStatus.DRAFT, currency=employer.default_currency)
    check_daily_limit(job)
    save_content(job, content, should_publish=status == JobStatus.OPEN)
    return job


@transaction.atomic
def update_job(*, job_id: UUID, employer: User, content: JobContent, status: str) -> Job:
    """Replace the job's content. `status` open publishes a draft."""
    require_good_standing(employer)
    job = lock_own_job(job_id=job_id, employer=employer, action=JobAction.EDIT)
    if job.status == JobStatus.OPEN and status == JobStatus.DRAFT:
        raise ActionNotAllowedError(action="save_draft", status=job.status)
    # Proposals are priced in the job's budget type and currency.
    pricing = (content.budget_type, content.currency or job.currency)
    if job.status == JobStatus.OPEN and pricing != (job.budget_type, job.currency):
        raise JobPricingLockedError
    should_publish = job.status == JobStatus.DRAFT and status == JobStatus.OPEN
    if should_publish:
        check_daily_limit(job)
    save_content(job, content, should_publish=should_publish)
    return job


@transaction.atomic
def delete_draft(*, job_id: UUID, employer: User) -> None:
    job = lock_own_job(job_id=job_id, employer=employer, action=JobAction.DELETE)
    publish_job_change(job)
    job.delete()


@transaction.atomic
def close_job(*, job_id: UUID, employer: User) -> Job:
    """The proposals app finds closed jobs by query, then declines and notifies."""
    job = lock_own_job(job_id=job_id, employer=employer, action=JobAction.CLOSE)
    job.status = JobStatus.CLOSED
    job.save(update_fields=["status"])
    record_closed_job(employer_id=job.employer_id)
    publish_job_change(job)
    return job


@transaction.atomic
def take_down_job(*, job_id: UUID) -> None:
    """Hide the job, and close it if it is open. A contract that came of it runs on."""
    job = lock_job(job_id)
    job.removed_at = timezone.now()
    if job.status == JobStatus.OPEN:
        job.status = JobStatus.CLOSED
        record_closed_job(employer_id=job.employer_id)
    job.save(update_fields=["removed_at", "status"])
    publish_job_change(job)


@transaction.atomic
def restore_job(*, job_id: UUID) -> None:
    """The job stays closed, since its proposals were declined. Its employer can repost it."""
    job = lock_job(job_id)
    job.removed_at = None
    job.save(update_fields=["removed_at"])
    publish_job_change(job)


def mark_job_filled(*, job: Job) -> None:
    """The caller holds `lock_job`."""
    if job.status != JobStatus.OPEN:
        raise ActionNotAllowedError(action="fill", status=job.status)
    job.status = JobStatus.FILLED
    job.save(update_fields=["status"])
    record_filled_job(employer_id=job.employer_id)
    publish_job_change(job)


def adjust_proposal_count(*, job: Job, delta: int) -> None:
    """The caller holds `lock_job`."""
    job.proposal_count += delta
    job.save(update_fields=["proposal_count"])
    publish_job_change(job)


def lock_own_job(*, job_id: UUID, employer: User, action: JobAction) -> Job:
    try:
        job = lock_job(job_id)
    except Job.DoesNotExist as error:
        raise Http404 from error
    if job.employer_id != employer.id:
        raise Http404
    is_removed = job.removed_at is not None
    if action not in get_allowed_actions(status=job.status, is_owner=True, is_removed=is_removed):
        raise ActionNotAllowedError(action=action, status=job.status)
    return job


def check_daily_limit(job: Job) -> None:
    """A job counts on the day of its creation and on the day of its publication."""
    lock_employer_profile(job.employer_id)
    day_start = get_day_start(get_business_date())
    other_jobs = Job.objects.filter(employer_id=job.employer_id).exclude(id=job.id)
    is_from_today = Q(created_at__gte=day_start) | Q(published_at__gte=day_start)
    if other_jobs.filter(is_from_today).count() >= settings.MAX_JOBS_PER_DAY:
        raise DailyJobLimitError(limit=settings.MAX_JOBS_PER_DAY)


def check_not_removed(*, employer_id: UUID, content: JobContent) -> None:
    """Compares search documents, so that spacing, case or diacritics do not count as a change."""
    removed_jobs = Job.objects.filter(employer_id=employer_id, removed_at__isnull=False)
    document = build_search_document(content.title, content.description)
    for title, description in removed_jobs.values_list("title", "description"):
        if build_search_document(title, description) == document:
            raise RemovedJobRepostError


def save_content(job: Job, content: JobContent, *, should_publish: bool) -> None:
    is_deadline_new = should_publish or content.deadline != job.deadline
    if is_deadline_new and content.deadline and content.deadline < get_business_date():
        raise JobDeadlinePassedError
    if should_publish or job.status == JobStatus.OPEN:
        check_not_removed(employer_id=job.employer_id, content=content)
    attachments = get_owned_files(owner_id=job.employer_id, file_ids=content.attachment_ids)

    job.title = content.title
    job.category = content.category
    job.skills = content.skills
    job.description = content.description
    job.budget_type = content.budget_type
    job.budget_min = content.budget_min
    job.budget_max = content.budget_max
    job.currency = content.currency or job.currency
    job.deadline = content.deadline
    job.search_document = build_search_document(job.title, job.description, *job.skills)
    if should_publish:
        job.status = JobStatus.OPEN
        job.published_at = timezone.now()
        record_posted_job(employer_id=job.employer_id)
    job.save()
    job.attachments.set(attachments)
    publish_job_change(job)


def publish_job_change(job: Job) -> None:
    publish_change(user_ids=[job.employer_id], resources=["jobs", "dashboard"])
