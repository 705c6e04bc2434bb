"""Queries that the ORM compiles once and that then run with each request's values."""

from dataclasses import dataclass
from typing import Any, Self

import psycopg
from django.db import connection
from django.db.backends.utils import CursorDebugWrapper, CursorWrapper
from django.db.models import Expression, Field, QuerySet


class Placeholder(Expression):
    """Stands in a filter for the value that `CompiledQuery.fetch_values` receives under `name`.

    It suits only lookups that compare one value as it is, unlike `in` or `contains`.
    """

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        # Escaped once, so that it is still a placeholder after the constants are merged in.
        return f"%%({self.name})s", ()


def open_preparing_cursor() -> CursorWrapper:
    """Django's own cursor merges the values into the SQL, so psycopg cannot prepare it."""
    connection.ensure_connection()
    wrapper_class = CursorDebugWrapper if connection.queries_logged else CursorWrapper
    return wrapper_class(psycopg.Cursor(connection.connection), connection)


@dataclass(frozen=True)
class CompiledQuery:
    sql: str

    @classmethod
    def compile_queryset(cls, queryset: QuerySet) -> Self:
        """Constants become literals, because a reused plan cannot otherwise use a partial index."""
        sql, params = queryset.query.sql_with_params()
        constants = [
            param.replace("%", "%%") if isinstance(param, str) else param for param in params
        ]
        with connection.cursor() as cursor:
            return cls(cursor.mogrify(sql, constants))

    def fetch_values(self, values: dict[str, Any], *, reuse_plan: bool) -> list[Any]:
        """Return the first column of each row.

        `reuse_plan` prepares the statement. It suits a query whose best plan is the same for all
        `values`.
        """
        with open_preparing_cursor() if reuse_plan else connection.cursor() as cursor:
            cursor.execute(self.sql, values)
            return [row[0] for row in cursor.fetchall()]
