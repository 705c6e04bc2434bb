from datetime import timedelta
from typing import Any

from django.db.models import Case, F, Q, Subquery, When

from mithaq.core.pagination import KeysetPagination
from mithaq.jobs.models import IS_OPEN, Job

RECENT_JOB_COUNT = 2000
FEED_DATES = Job.objects.filter(IS_OPEN).order_by("-published_at").values("published_at")


class SparseFeedPagination(KeysetPagination):
    """Pages the feed under a `condition` that may match nearly every job or nearly none.

    Frequent matches are found fastest by reading jobs newest first, and rare ones through the
    search or budget index. PostgreSQL takes words and filters to be independent, so it often picks
    the wrong one of the two. This class tries the first on recent jobs, then uses the second.
    """

    def __init__(self, condition: Q) -> None:
        self.condition = condition

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        jobs = queryset.filter(after_cursor)
        window_start = FEED_DATES.filter(after_cursor)[RECENT_JOB_COUNT - 1 : RECENT_JOB_COUNT]
        unindexed_condition = Case(When(self.condition, then=True), default=False)
        recent_matches = jobs.filter(unindexed_condition, published_at__gte=Subquery(window_start))
        rows = list(recent_matches[:row_count])
        if len(rows) == row_count:
            return rows
        unindexed_date = F("published_at") + timedelta(0)
        return list(jobs.filter(self.condition).order_by(unindexed_date.desc(), "-id")[:row_count])
