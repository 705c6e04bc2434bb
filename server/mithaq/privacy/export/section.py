from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db.models import Model, Q

from mithaq.privacy.ownership import select_owned_rows

ROWS_PER_FETCH = 500


@dataclass(frozen=True)
class ExportSection:
    """One array of the file. Columns are listed, so a new one is never exported by accident."""

    name: str
    model: type[Model]
    owners: Sequence[str]
    # Separated by spaces.
    columns: str
    condition: Q = field(default_factory=Q)

    def read_rows(self, user_id: UUID) -> Iterator[dict[str, Any]]:
        rows = select_owned_rows(self.model, owners=self.owners, user_id=user_id)
        columns = self.columns.split()
        ordering = "created_at" if "created_at" in columns else "pk"
        rows = rows.filter(self.condition).order_by(ordering)
        return rows.values(*columns).iterator(ROWS_PER_FETCH)
