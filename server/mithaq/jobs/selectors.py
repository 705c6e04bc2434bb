from uuid import UUID

from django.db.models import Count, Expression, Q, QuerySet
from django.db.models.expressions import RawSQL

from mithaq.accounts.models import User
from mithaq.accounts.selectors import select_blocked_user_ids
from mithaq.jobs.models import IS_OPEN, Job, JobAction, JobStatus

OWNER_ACTIONS: dict[str, list[JobAction]] = {
    JobStatus.DRAFT: [JobAction.EDIT, JobAction.DELETE],
    JobStatus.OPEN: [JobAction.EDIT, JobAction.CLOSE],
    JobStatus.CLOSED: [JobAction.REPOST],
    JobStatus.FILLED: [JobAction.REPOST],
}

# Few users are suspended, so listing them costs less than joining every job to its employer.
SUSPENDED_USER_IDS = RawSQL("SELECT id FROM accounts_user WHERE suspended_at IS NOT NULL", [])
HAS_ACTIVE_EMPLOYER = ~Q(employer__in=SUSPENDED_USER_IDS)
FEED_ORDERING = ["-published_at", "-id"]
PUBLIC_FEED = Job.objects.filter(IS_OPEN, HAS_ACTIVE_EMPLOYER).order_by(*FEED_ORDERING)


def get_allowed_actions(*, status: str, is_owner: bool, is_removed: bool) -> list[JobAction]:
    return OWNER_ACTIONS[status] if is_owner and not is_removed else []


def get_visible_jobs(viewer: User | None) -> QuerySet[Job]:
    """The jobs whose detail `viewer` may open. Closed and filled ones keep their links working."""
    is_public = ~Q(status=JobStatus.DRAFT) & Q(removed_at=None) & HAS_ACTIVE_EMPLOYER
    return Job.objects.filter(is_public | Q(employer=viewer) if viewer else is_public)


def exclude_blocked_employers(jobs: QuerySet[Job], viewer_id: UUID | Expression) -> QuerySet[Job]:
    return jobs.exclude(employer_id__in=select_blocked_user_ids(viewer_id))


def get_feed_jobs(viewer: User | None) -> QuerySet[Job]:
    return exclude_blocked_employers(PUBLIC_FEED, viewer.id) if viewer else PUBLIC_FEED.all()


def get_own_jobs(*, employer: User, status: str) -> QuerySet[Job]:
    return Job.objects.filter(employer=employer, status=status).order_by("-created_at", "-id")


def count_jobs_by_status(employer_id: UUID) -> dict[str, int]:
    jobs = Job.objects.filter(employer_id=employer_id)
    counts = dict(jobs.values_list("status").annotate(job_count=Count("*")))
    return {status: counts.get(status, 0) for status in JobStatus.values}
