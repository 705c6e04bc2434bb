"""Marks everything that a user writes, and finds the marks again."""

from io import BytesIO

from django.apps import apps
from django.core.files.storage import default_storage
from django.db.models import FileField

from mithaq.files.services import store_file
from mithaq.files.tests.images import create_image_bytes


def get_marker(user):
    """One lower-case word, so that a search document keeps it whole."""
    return f"marker{user.id.hex[:12]}x"


def mark_text(user, label):
    return f"{get_marker(user)} {label}"


def upload_file(user):
    name = mark_text(user, "file.txt")
    return store_file(owner_id=user.id, name=name, source=BytesIO(name.encode())).id


def upload_image(user):
    name = mark_text(user, "image.png")
    return store_file(owner_id=user.id, name=name, source=BytesIO(create_image_bytes())).id


def list_product_models():
    """The dev app's tables stand in for outside providers."""
    return [model for model in apps.get_models() if not model.__module__.startswith("dev.")]


def find_columns(*texts):
    """Return each column that holds one of `texts`. The ORM decrypts the encrypted ones."""
    return {
        f"{model.__name__}.{column}"
        for model in list_product_models()
        for row in model._default_manager.values()
        for column, value in row.items()
        if any(text in str(value) for text in texts)
    }


def list_stored_paths(directory=""):
    directories, names = default_storage.listdir(directory)
    paths = {f"{directory}{name}" for name in names}
    return paths.union(*(list_stored_paths(f"{directory}{name}/") for name in directories))


def find_stored_paths(text):
    paths = list_stored_paths()
    return {path for path in paths if text.encode() in default_storage.open(path).read()}


def list_owned_paths(user):
    """The paths of the user's uploads, whose images and ciphertexts can hold no marker."""
    rows = [*user.files.all(), *user.identity_images.all()]
    fields = [(row, field) for row in rows for field in row._meta.fields]
    paths = {getattr(row, field.name).name for row, field in fields if isinstance(field, FileField)}
    return paths - {""}
