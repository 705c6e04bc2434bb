from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.verification.selectors import list_unsubmitted_images
from mithaq.verification.services import erase_unsubmitted_images


@schedule_task(interval=timedelta(hours=1))
def purge_unsubmitted_images() -> None:
    user_ids = list_unsubmitted_images().values_list("user_id", flat=True)
    process_each(set(user_ids), erase_unsubmitted_images)
