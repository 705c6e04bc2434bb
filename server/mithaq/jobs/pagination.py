from datetime import timedelta
from typing import Any

from django.db.models import F, Q, Subquery

from mithaq.core.pagination import KeysetPagination
from mithaq.jobs.models import IS_OPEN, Job

RECENT_JOB_COUNT = 3000


class SparseFeedPagination(KeysetPagination):
    """Pages the feed under filters that may match nearly every job or nearly none.

    Frequent matches are found fastest by reading jobs newest first, and rare ones through the
    search or budget index. PostgreSQL takes filters to be independent, so for "python" among
    design jobs it expects frequent matches and reads the whole feed. This class bounds that read.
    """

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        matches = queryset.filter(after_cursor)
        dates = Job.objects.filter(IS_OPEN, after_cursor).order_by("-published_at")
        window_start = dates.values("published_at")[RECENT_JOB_COUNT - 1 : RECENT_JOB_COUNT]
        rows = list(matches.filter(published_at__gte=Subquery(window_start))[:row_count])
        if len(rows) == row_count:
            return rows
        # The same order, as an expression that the feed's date indexes cannot serve.
        unindexed_date = F("published_at") + timedelta(0)
        return list(matches.order_by(unindexed_date.desc(), "-id")[:row_count])
