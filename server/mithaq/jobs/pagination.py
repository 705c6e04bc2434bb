"""The feed under filters that no index serves in its order. Both plans return the same rows."""

from dataclasses import replace
from datetime import timedelta
from typing import Any

from django.db.models import F, Q

from mithaq.core.pagination import KeysetPagination
from mithaq.core.search import build_all_words_query
from mithaq.core.sparse_pagination import SparsePagination, build_unindexed_condition
from mithaq.jobs.filters import JobFilters, build_job_condition
from mithaq.jobs.models import IS_OPEN, Job
from mithaq.jobs.search_statistics import get_search_statistics

UNINDEXED_PUBLICATION_TIME = F("published_at") + timedelta(0)


class SparseFeedPagination(SparsePagination):
    indexed_rows = Job.objects.filter(IS_OPEN)
    unindexed_sort_key = UNINDEXED_PUBLICATION_TIME


class RareWordPagination(KeysetPagination):
    """Looks up only `rare_words` in the search index, and tests the other words on those jobs.

    The index would list every job with a common word. Recent jobs are tried first, so that the
    number of rows to sort does not grow with the table.
    """

    def __init__(self, filters: JobFilters, rare_words: list[str]) -> None:
        has_rare_words = Q(search_document__matches=build_all_words_query(rare_words))
        self.condition = has_rare_words & build_job_condition(replace(filters, search=""))
        self.has_all_words = Q(search_document__matches=filters.search_query)

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        matches = queryset.filter(
            after_cursor, self.condition, build_unindexed_condition(self.has_all_words)
        ).order_by(UNINDEXED_PUBLICATION_TIME.desc(), "-id")
        if start_time := get_search_statistics().recent_start_time:
            rows = list(matches.filter(published_at__gte=start_time)[:row_count])
            if len(rows) == row_count:
                return rows
        return list(matches[:row_count])
