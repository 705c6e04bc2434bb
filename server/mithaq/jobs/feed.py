"""The feed under filters that an index serves in its order.

It is the busiest request, and compiling its query would take a third of the server's time.
"""

from functools import lru_cache
from typing import Any

from mithaq.accounts.models import User
from mithaq.core.compiled_queries import CompiledQuery, Placeholder
from mithaq.core.pagination import KeysetPagination, build_after_filter
from mithaq.jobs.cards import CARD
from mithaq.jobs.filters import JobFilters, get_job_lookups
from mithaq.jobs.selectors import FEED_ORDERING, PUBLIC_FEED, exclude_blocked_employers

VIEWER_ID = "viewer_id"


@lru_cache
def compile_page_query(
    *, lookups: tuple[str, ...], has_viewer: bool, has_cursor: bool, row_count: int
) -> CompiledQuery:
    jobs = PUBLIC_FEED.filter(**{lookup: Placeholder(lookup) for lookup in lookups})
    if has_viewer:
        jobs = exclude_blocked_employers(jobs, Placeholder(VIEWER_ID))
    if has_cursor:
        position = [Placeholder(term) for term in FEED_ORDERING]
        jobs = jobs.filter(build_after_filter(FEED_ORDERING, position))
    return CompiledQuery.compile_queryset(jobs.values(card=CARD)[:row_count])


class OrderedFeedPagination(KeysetPagination):
    """Pages PUBLIC_FEED. Each row is a card, which holds the columns of the feed's ordering."""

    def __init__(self, filters: JobFilters, viewer: User | None) -> None:
        self.lookups = get_job_lookups(filters)
        self.viewer = viewer

    def fetch_page(self, queryset: Any, position: list[str], row_count: int) -> list:
        query = compile_page_query(
            lookups=tuple(self.lookups),
            has_viewer=self.viewer is not None,
            has_cursor=bool(position),
            row_count=row_count,
        )
        values = self.lookups | dict(zip(FEED_ORDERING, position, strict=False))
        return query.fetch_values({**values, VIEWER_ID: self.viewer and self.viewer.id})
