"""Matches each published job against the saved searches."""

from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from mithaq.accounts.selectors import select_blocked_user_ids
from mithaq.discovery.models import AlertedJob, SavedSearch
from mithaq.discovery.notification_types import SAVED_SEARCH_MATCHED
from mithaq.jobs.filters import JOB_LOOKUPS
from mithaq.jobs.models import Job
from mithaq.jobs.selectors import get_feed_jobs
from mithaq.notifications.services import notify_users
from mithaq.profiles.selectors import HAS_PUBLIC_USER


def list_jobs_awaiting_alerts() -> QuerySet[Job]:
    earliest_time = timezone.now() - settings.MAX_JOB_ALERT_AGE
    return get_feed_jobs(None).filter(published_at__gte=earliest_time, alert=None).reverse()


def list_matching_searches(job: Job) -> QuerySet[SavedSearch]:
    """Apply the feed's lookups to `job`, with each search's columns as their values.

    `posted_within_days` takes no part: it limits a list by age, and `job` is new.
    """
    searches = SavedSearch.objects.all()
    for column, lookup in JOB_LOOKUPS.items():
        empty_value = None if SavedSearch._meta.get_field(column).null else ""
        matching_job = Job.objects.filter(id=job.id, **{lookup: OuterRef(column)})
        searches = searches.filter(Q(**{column: empty_value}) | Exists(matching_job))
    return searches


@transaction.atomic
def send_job_alerts(job_id: UUID) -> None:
    job = list_jobs_awaiting_alerts().filter(id=job_id).first()
    if job is None:
        return
    # A concurrent run waits on this row's key, then finds the row and stops.
    _, is_first_run = AlertedJob.objects.get_or_create(job=job)
    if not is_first_run:
        return
    searches = (
        list_matching_searches(job)
        .filter(HAS_PUBLIC_USER, sends_alerts=True, created_at__lte=job.published_at)
        .exclude(user_id=job.employer_id)
        .exclude(user_id__in=select_blocked_user_ids(job.employer_id))
    )
    notify_users(
        user_ids=searches.values_list("user_id", flat=True),
        notification_type=SAVED_SEARCH_MATCHED,
        payload={"job_id": job.id, "job_title": job.title},
    )
