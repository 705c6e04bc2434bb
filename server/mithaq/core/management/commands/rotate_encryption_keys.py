from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db import models, transaction

from mithaq.core.encryption import (
    EncryptedFileField,
    EncryptedTextField,
    decrypt_file,
    encrypt_file,
)


@transaction.atomic
def reencrypt_value(model: type[models.Model], field: models.Field, primary_key: Any) -> None:
    row = model._base_manager.select_for_update(no_key=True).filter(pk=primary_key).first()
    value = getattr(row, field.name, None)
    if row is None or not value:
        return
    if isinstance(field, EncryptedFileField):
        setattr(row, field.name, encrypt_file(decrypt_file(value)))
        transaction.on_commit(lambda: value.storage.delete(value.name))
    row.save(update_fields=[field.name])


class Command(BaseCommand):
    help = (
        "Encrypts every encrypted column and file with the first of ENCRYPTION_KEYS, after which "
        "the other keys can be removed. It can run beside the server, and be repeated."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            for field in model._meta.fields:
                if isinstance(field, EncryptedTextField | EncryptedFileField):
                    self.reencrypt_field(model, field)

    def reencrypt_field(self, model: type[models.Model], field: models.Field) -> None:
        primary_keys = list(model._base_manager.values_list("pk", flat=True))
        for primary_key in primary_keys:
            reencrypt_value(model, field, primary_key)
        self.stdout.write(f"{field}: {len(primary_keys)} rows")
