"""Estimates that choose how a search is read. A stale one costs time and never changes a result."""

import time
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache

from django.db import connection

from mithaq.core.search import get_query_words, get_stems
from mithaq.jobs.models import IS_OPEN, Job

MAX_AGE_SECONDS = 600
# A word in this share of the jobs fills a page from SparsePagination's window.
MIN_COMMON_WORD_FREQUENCY = 0.015
RECENT_JOB_COUNT = 20_000

# ANALYZE keeps the 1,000 most frequent terms. Three summary values follow their frequencies.
TERM_FREQUENCIES_SQL = """
    SELECT term, frequency
    FROM pg_stats,
        unnest(most_common_elems::text::text[], most_common_elem_freqs) AS terms(term, frequency)
    WHERE tablename = 'jobs_job' AND attname = 'search_document' AND term IS NOT NULL
"""


@dataclass(frozen=True)
class SearchStatistics:
    term_frequencies: dict[str, float]
    # When the newest RECENT_JOB_COUNT open jobs begin, or None if fewer are open.
    recent_start_time: datetime | None

    def estimate_frequency(self, word: str) -> float:
        stems = tuple(get_stems(word))
        return sum(
            frequency for term, frequency in self.term_frequencies.items() if term.startswith(stems)
        )

    def find_rare_words(self, search: str) -> list[str]:
        return [
            word
            for word in get_query_words(search)
            if self.estimate_frequency(word) < MIN_COMMON_WORD_FREQUENCY
        ]


@lru_cache(maxsize=1)
def read_search_statistics(period_index: int) -> SearchStatistics:
    """`period_index` is only the cache key."""
    with connection.cursor() as cursor:
        cursor.execute(TERM_FREQUENCIES_SQL)
        term_frequencies = dict(cursor.fetchall())
    newest_jobs = Job.objects.filter(IS_OPEN).order_by("-published_at")
    start_times = newest_jobs.values_list("published_at", flat=True)[RECENT_JOB_COUNT - 1 :]
    return SearchStatistics(term_frequencies, recent_start_time=start_times.first())


def get_search_statistics() -> SearchStatistics:
    return read_search_statistics(int(time.monotonic() // MAX_AGE_SECONDS))
