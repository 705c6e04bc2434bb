from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any, Protocol
from uuid import UUID

from mithaq.accounts.models import User
from mithaq.files.models import StoredFile


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    owner_id: UUID
    title: str
    text: str
    files: Sequence[StoredFile] = ()
    # The user whom the content addresses, who is a party to its case even without reporting it.
    recipient_id: UUID | None = None


@dataclass(frozen=True)
class Backup:
    """What a takedown deleted. `data` is JSON."""

    data: dict[str, Any] = field(default_factory=dict)
    files: Sequence[StoredFile] = ()


class ContentHandler(Protocol):
    """One kind of reportable content. Callers hold the lock of the content's owner."""

    def capture_snapshot(self, object_id: UUID, viewer: User) -> Snapshot:
        """Raise Http404 unless `viewer` can see the content."""

    def take_down(self, object_id: UUID) -> Backup: ...

    def restore(self, object_id: UUID, backup_data: dict[str, Any]) -> None: ...


def join_paragraphs(*paragraphs: str) -> str:
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
