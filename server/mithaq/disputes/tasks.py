from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.disputes.selectors import list_unanswered_disputes
from mithaq.disputes.services import escalate_query, send_reply_reminder
from mithaq.timesheets.selectors import list_overdue_queried_weeks


@schedule_task(interval=timedelta(minutes=15))
def escalate_overdue_queries() -> None:
    process_each(list_overdue_queried_weeks().values_list("id", flat=True), escalate_query)


@schedule_task(interval=timedelta(minutes=15))
def send_reply_reminders() -> None:
    now = timezone.now()
    disputes = list_unanswered_disputes().filter(
        is_reminded=False, reply_due_at__range=(now, now + settings.DISPUTE_REMINDER_LEAD_TIME)
    )
    process_each(disputes.values_list("id", flat=True), send_reply_reminder)
