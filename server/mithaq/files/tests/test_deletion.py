from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from mithaq.files.models import StoredFile
from mithaq.files.services import delete_files, store_file
from mithaq.files.tasks import UNLINKED_FILE_RETENTION, delete_unlinked_files
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.files.tests.images import create_image_bytes
from mithaq.jobs.tests.factories import JobFactory

pytestmark = pytest.mark.django_db


def create_expired_file():
    return StoredFileFactory(created_at=timezone.now() - UNLINKED_FILE_RETENTION - timedelta(1))


def test_content_and_thumbnail_are_deleted_with_row(user, django_capture_on_commit_callbacks):
    file = store_file(owner_id=user.id, name="a.png", source=BytesIO(create_image_bytes()))

    with django_capture_on_commit_callbacks(execute=True):
        delete_files(files=StoredFile.objects.filter(owner=user))

    assert not default_storage.exists(file.content.name)
    assert not default_storage.exists(file.thumbnail.name)


def test_content_stays_until_deletion_commits():
    file = StoredFileFactory()

    delete_files(files=StoredFile.objects.all())

    assert default_storage.exists(file.content.name)


def test_cleanup_deletes_expired_unlinked_file():
    create_expired_file()

    delete_unlinked_files()

    assert not StoredFile.objects.exists()


def test_cleanup_keeps_recent_upload():
    StoredFileFactory()

    delete_unlinked_files()

    assert StoredFile.objects.exists()


def test_cleanup_keeps_linked_file():
    JobFactory().attachments.add(create_expired_file())

    delete_unlinked_files()

    assert StoredFile.objects.exists()
