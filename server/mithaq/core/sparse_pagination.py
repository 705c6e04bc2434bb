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

    @classmethod
    def select_in_window(cls, queryset: QuerySet, condition: Q, after_cursor: Q) -> QuerySet:
        first_term = get_ordering(queryset)[0]
        sort_column = first_term.removeprefix("-")
        sort_keys = cls.indexed_rows.filter(after_cursor).order_by(first_term).values(sort_column)
        window_end = Subquery(sort_keys[WINDOW_ROW_COUNT - 1 : WINDOW_ROW_COUNT])
        return queryset.filter(
            after_cursor,
            build_unindexed_condition(condition),
            **{f"{sort_column}__gte": window_end},
        )

    @classmethod
    def select_by_index(cls, queryset: QuerySet, condition: Q, after_cursor: Q) -> QuerySet:
        matches = queryset.filter(after_cursor, condition)
        return matches.order_by(cls.unindexed_sort_key.desc(), *get_ordering(queryset)[1:])

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        rows = list(self.select_in_window(queryset, self.condition, after_cursor)[:row_count])
        if len(rows) == row_count:
            return rows
        return list(self.select_by_index(queryset, self.condition, after_cursor)[:row_count])
