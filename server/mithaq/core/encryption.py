from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


def get_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.ENCRYPTION_KEYS])


class EncryptedTextField(models.TextField):
    """Text that the database holds only as a Fernet token. It cannot be filtered or sorted."""

    def get_prep_value(self, value: Any) -> str | None:
        return get_cipher().encrypt(value.encode()).decode() if value else value

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return get_cipher().decrypt(value).decode() if value else value
