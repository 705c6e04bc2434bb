from collections.abc import Sequence
from uuid import UUID

from mithaq.files.attachments import get_owned_files
from mithaq.files.errors import InvalidImageError
from mithaq.files.models import StoredFile


def get_owned_images(*, owner_id: UUID, file_ids: Sequence[UUID]) -> list[StoredFile]:
    files = get_owned_files(owner_id=owner_id, file_ids=file_ids)
    if not all(file.thumbnail for file in files):
        raise InvalidImageError
    return files
