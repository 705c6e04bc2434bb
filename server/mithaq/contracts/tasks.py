from datetime import timedelta

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from mithaq.contracts.models import Milestone, MilestoneStatus
from mithaq.contracts.services.delivery import send_overdue_notice, send_review_reminder
from mithaq.core.background import process_each, schedule_task
from mithaq.core.business_time import get_business_date


@schedule_task(interval=timedelta(minutes=15))
def send_review_reminders() -> None:
    is_due = Q()
    for index, delay in enumerate(settings.AUTO_RELEASE_REMINDER_DELAYS):
        is_due |= Q(reminder_count=index, submitted_at__lte=timezone.now() - delay)
    milestones = Milestone.objects.filter(is_due, status=MilestoneStatus.SUBMITTED, dispute_id=None)
    process_each(milestones.values_list("id", flat=True), send_review_reminder)


@schedule_task(interval=timedelta(hours=1))
def send_overdue_notices() -> None:
    milestones = Milestone.objects.filter(
        status=MilestoneStatus.FUNDED,
        is_overdue_notified=False,
        dispute_id=None,
        due_date__lt=get_business_date(),
    )
    process_each(milestones.values_list("id", flat=True), send_overdue_notice)
