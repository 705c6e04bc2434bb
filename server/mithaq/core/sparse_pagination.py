from typing import Any, ClassVar

from django.db.models import Case, Expression, Q, QuerySet, Subquery, When

from mithaq.core.pagination import KeysetPagination, get_ordering

WINDOW_ROW_COUNT = 2000


def build_unindexed_condition(condition: Q) -> Case:
    """Equals `condition`, in a form that no index can serve."""
    return Case(When(condition, then=True), default=False)


class SparsePagination(KeysetPagination):
    """Pages a descending list under a `condition` that may match nearly every row or nearly none.

    Frequent matches are found fastest by reading rows in the list's order, and rare ones through
    the condition's index. PostgreSQL takes words and filters to be independent, so it often picks
    the wrong one of the two. This class tries the first on a window of rows, then uses the second.
    """

    # The rows that the ordering's index covers.
    indexed_rows: ClassVar[QuerySet[Any]]
    # Equals the ordering's first column, in a form that its index cannot serve.
    unindexed_sort_key: ClassVar[Expression]

    def __init__(self, condition: Q) -> None:
        self.condition = condition

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        ordering = get_ordering(queryset)
        sort_column = ordering[0].removeprefix("-")
        sort_keys = self.indexed_rows.filter(after_cursor).order_by(ordering[0]).values(sort_column)
        window_end = Subquery(sort_keys[WINDOW_ROW_COUNT - 1 : WINDOW_ROW_COUNT])
        unindexed_condition = build_unindexed_condition(self.condition)

        candidates = queryset.filter(after_cursor)
        window = candidates.filter(unindexed_condition, **{f"{sort_column}__gte": window_end})
        rows = list(window[:row_count])
        if len(rows) == row_count:
            return rows
        matches = candidates.filter(self.condition)
        return list(matches.order_by(self.unindexed_sort_key.desc(), *ordering[1:])[:row_count])
