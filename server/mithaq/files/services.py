from functools import partial
from io import BytesIO
from typing import IO
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from mithaq.core.middleware import MEGABYTE
from mithaq.files.errors import EmptyFileError, FileTooLargeError
from mithaq.files.images import has_image_signature, process_image, sanitize_image
from mithaq.files.models import StoredFile
from mithaq.files.names import (
    clean_name,
    correct_image_extension,
    guess_content_type,
    has_image_extension,
)
from mithaq.files.selectors import list_unlinked_files

THUMBNAIL_SIDE = 640


def store_file(*, owner_id: UUID, name: str, source: IO[bytes]) -> StoredFile:
    """Check `source` and store it. It is deleted later unless a foreign key comes to link it."""
    content = File(source)
    if content.size == 0:
        raise EmptyFileError
    if content.size > settings.MAX_UPLOAD_BYTES:
        raise FileTooLargeError(limit_mb=settings.MAX_UPLOAD_BYTES // MEGABYTE)

    file = StoredFile(owner_id=owner_id, name=clean_name(name))
    if has_image_extension(file.name) or has_image_signature(source):
        image = sanitize_image(source)
        thumbnail = process_image(BytesIO(image.content), max_side=THUMBNAIL_SIDE)
        content = File(BytesIO(image.content))
        file.name = correct_image_extension(file.name, image.content_type)
        file.content_type, file.width, file.height = image.content_type, image.width, image.height
        file.thumbnail.save(str(file.id), ContentFile(thumbnail.content), save=False)
    else:
        file.content_type = guess_content_type(file.name)
    file.size = content.size
    file.content.save(str(file.id), content)
    return file


@transaction.atomic
def delete_files(*, files: QuerySet[StoredFile]) -> None:
    """Delete the rows now, and their content once the transaction commits."""
    storage_names = [name for row in files.values_list("content", "thumbnail") for name in row]
    files.delete()
    for storage_name in filter(None, storage_names):
        transaction.on_commit(partial(default_storage.delete, storage_name))


@transaction.atomic
def delete_file_if_unlinked(file_id: UUID) -> None:
    # The row lock makes a concurrent link either visible below or fail its foreign key.
    StoredFile.objects.select_for_update().filter(id=file_id).first()
    delete_files(files=list_unlinked_files().filter(id=file_id))
