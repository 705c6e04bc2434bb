"""The feed, the busiest request. Compiling and planning its query would take half of its time."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any

from django.db.models import Q, QuerySet
from rest_framework.request import Request

from mithaq.accounts.models import User
from mithaq.core.compiled_queries import CompiledQuery, Placeholder
from mithaq.core.pagination import KeysetPagination, build_after_filter
from mithaq.jobs.cards import CARD
from mithaq.jobs.filters import JobFilters, get_job_lookups
from mithaq.jobs.pagination import SparseFeedPagination
from mithaq.jobs.selectors import FEED_ORDERING, PUBLIC_FEED, exclude_blocked_employers

VIEWER_ID = "viewer_id"

# Takes the jobs, the filters' condition and the cursor's condition.
Plan = Callable[[QuerySet, Q, Q], QuerySet]


def select_in_order(jobs: QuerySet, condition: Q, after_cursor: Q) -> QuerySet:
    return jobs.filter(condition, after_cursor)


@lru_cache
def compile_page_query(
    plan: Plan, *, lookups: tuple[str, ...], has_viewer: bool, has_cursor: bool, row_count: int
) -> CompiledQuery:
    jobs = PUBLIC_FEED
    if has_viewer:
        jobs = exclude_blocked_employers(jobs, Placeholder(VIEWER_ID))
    condition = Q(**{lookup: Placeholder(lookup) for lookup in lookups})
    position = [Placeholder(term) for term in FEED_ORDERING]
    after_cursor = build_after_filter(FEED_ORDERING, position) if has_cursor else Q()
    cards = plan(jobs, condition, after_cursor).values(card=CARD)
    return CompiledQuery.compile_queryset(cards[:row_count])


class FeedPagination(KeysetPagination):
    def __init__(self, filters: JobFilters, viewer: User | None) -> None:
        self.filters = filters
        self.viewer = viewer

    def paginate_cards(self, request: Request) -> list[dict[str, Any]]:
        """A card holds the columns of the feed's ordering, from which the cursor is built."""
        return self.paginate_queryset(PUBLIC_FEED, request)

    def fetch_page(self, queryset: Any, position: list[str], row_count: int) -> list:
        lookups = get_job_lookups(self.filters)
        values = lookups | dict(zip(FEED_ORDERING, position, strict=False))
        values[VIEWER_ID] = self.viewer and self.viewer.id

        def fetch_cards(plan: Plan, *, reuse_plan: bool) -> list:
            query = compile_page_query(
                plan,
                lookups=tuple(lookups),
                has_viewer=self.viewer is not None,
                has_cursor=bool(position),
                row_count=row_count,
            )
            return query.fetch_values(values, reuse_plan=reuse_plan)

        if not self.filters.can_be_sparse:
            # Without its values, PostgreSQL takes a date range to be narrow enough to sort.
            return fetch_cards(select_in_order, reuse_plan=not self.filters.posted_within_days)
        cards = fetch_cards(SparseFeedPagination.select_in_window, reuse_plan=True)
        if len(cards) == row_count:
            return cards
        return fetch_cards(SparseFeedPagination.select_by_index, reuse_plan=False)
