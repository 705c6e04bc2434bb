from typing import Any
from uuid import uuid4

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.core.files.base import ContentFile
from django.db import models
from django.db.models.fields.files import FieldFile


def get_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.ENCRYPTION_KEYS])


class EncryptedTextField(models.TextField):
    """Text that the database holds only as a Fernet token. It cannot be filtered or sorted."""

    def get_prep_value(self, value: Any) -> str | None:
        return get_cipher().encrypt(value.encode()).decode() if value else value

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return get_cipher().decrypt(value).decode() if value else value


class EncryptedFileField(models.FileField):
    """A file that `encrypt_file` produced. Key rotation finds such files by this class."""


def encrypt_file(content: bytes) -> ContentFile:
    return ContentFile(get_cipher().encrypt(content), name=uuid4().hex)


def decrypt_file(file: FieldFile) -> bytes:
    with file.open("rb"):
        return get_cipher().decrypt(file.read())
