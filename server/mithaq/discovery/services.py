from dataclasses import asdict
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.discovery import selectors
from mithaq.discovery.errors import SavedItemLimitError, SavedSearchLimitError
from mithaq.discovery.models import SavedFreelancer, SavedJob, SavedSearch
from mithaq.jobs.filters import JobFilters
from mithaq.jobs.selectors import get_visible_jobs
from mithaq.profiles.indexing import lock_freelancer_profile
from mithaq.profiles.selectors import get_visible_users


@transaction.atomic
def save_job(*, user: User, job_id: UUID) -> None:
    lock_user(user.id)
    job = get_object_or_404(get_visible_jobs(user).only("id"), id=job_id)
    SavedJob.objects.bulk_create([SavedJob(user=user, job=job)], ignore_conflicts=True)
    check_item_limit(selectors.list_saved_jobs(user).count())


def remove_saved_job(*, user: User, job_id: UUID) -> None:
    SavedJob.objects.filter(user=user, job_id=job_id).delete()


@transaction.atomic
def save_freelancer(*, user: User, freelancer_id: UUID) -> None:
    lock_user(user.id)
    freelancer = get_object_or_404(get_visible_users(user), id=freelancer_id)
    # A freelancer who has written no profile has no row to refer to until this call.
    profile = lock_freelancer_profile(freelancer)
    saved_freelancer = SavedFreelancer(user=user, freelancer=profile)
    SavedFreelancer.objects.bulk_create([saved_freelancer], ignore_conflicts=True)
    check_item_limit(selectors.list_saved_freelancers(user).count())


def remove_saved_freelancer(*, user: User, freelancer_id: UUID) -> None:
    SavedFreelancer.objects.filter(user=user, freelancer_id=freelancer_id).delete()


def check_item_limit(item_count: int) -> None:
    if item_count > settings.MAX_SAVED_ITEMS:
        raise SavedItemLimitError(limit=settings.MAX_SAVED_ITEMS)


@transaction.atomic
def save_search(*, user: User, filters: JobFilters) -> SavedSearch:
    """Filters that select the same jobs as an existing search return that search."""
    lock_user(user.id)
    columns: dict[str, Any] = asdict(filters) | {
        "search_query": filters.search_query,
        "budget_type": filters.budget_type or "",
        "currency": filters.currency or "",
    }
    text = columns.pop("search")
    search, _ = SavedSearch.objects.update_or_create(
        user=user, **columns, defaults={"search": text, "sends_alerts": True}
    )
    if selectors.list_saved_searches(user).count() > settings.MAX_SAVED_SEARCHES:
        raise SavedSearchLimitError(limit=settings.MAX_SAVED_SEARCHES)
    return search


@transaction.atomic
def set_search_alerts(*, user: User, search_id: UUID, sends_alerts: bool) -> SavedSearch:
    searches = selectors.list_saved_searches(user).select_for_update()
    search = get_object_or_404(searches, id=search_id)
    search.sends_alerts = sends_alerts
    search.save(update_fields=["sends_alerts"])
    return search


def delete_saved_search(*, user: User, search_id: UUID) -> None:
    get_object_or_404(selectors.list_saved_searches(user), id=search_id).delete()


def erase_discovery_data(*, user_id: UUID) -> None:
    for model in (SavedJob, SavedFreelancer, SavedSearch):
        model.objects.filter(user_id=user_id).delete()
