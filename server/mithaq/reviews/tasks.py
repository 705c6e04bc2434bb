from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.reviews.selectors import list_due_reviews, list_reminder_contracts
from mithaq.reviews.services import publish_due_review, send_review_reminder


@schedule_task(interval=timedelta(minutes=1))
def publish_due_reviews() -> None:
    process_each(list_due_reviews().values_list("contract_id", flat=True), publish_due_review)


@schedule_task(interval=timedelta(hours=1))
def send_review_reminders() -> None:
    process_each(list_reminder_contracts().values_list("id", flat=True), send_review_reminder)
