"""Queries that the ORM compiles once and that then run with each request's values."""

from dataclasses import dataclass
from typing import Any, Self

from django.db import connection
from django.db.models import Expression, Field, QuerySet


class Placeholder(Expression):
    """Stands in a filter for the value that `CompiledQuery.fetch_values` receives under `name`."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


@dataclass(frozen=True)
class CompiledQuery:
    sql: str
    params: tuple[Any, ...]

    @classmethod
    def compile_queryset(cls, queryset: QuerySet) -> Self:
        return cls(*queryset.query.sql_with_params())

    def fetch_values(self, values: dict[str, Any]) -> list[Any]:
        """Return the first column of each row."""
        params = [
            values[param.name] if isinstance(param, Placeholder) else param for param in self.params
        ]
        with connection.cursor() as cursor:
            cursor.execute(self.sql, params)
            return [row[0] for row in cursor.fetchall()]
