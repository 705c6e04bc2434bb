from datetime import timedelta

from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.files.selectors import list_unlinked_files
from mithaq.files.services import delete_file_if_unlinked

# Long enough for a message that waits in an offline phone's outbox with its upload's id.
UNLINKED_FILE_RETENTION = timedelta(days=7)


@schedule_task(interval=timedelta(hours=6))
def delete_unlinked_files() -> None:
    files = list_unlinked_files().filter(created_at__lt=timezone.now() - UNLINKED_FILE_RETENTION)
    process_each(files.values_list("id", flat=True), delete_file_if_unlinked)
