from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from mithaq.contracts.models import Milestone, MilestoneStatus
from mithaq.core.background import process_each, schedule_task
from mithaq.escrow.services.release import auto_release_milestone


@schedule_task(interval=timedelta(minutes=5))
def release_unreviewed_milestones() -> None:
    milestones = Milestone.objects.filter(
        status=MilestoneStatus.SUBMITTED,
        dispute_id=None,
        submitted_at__lte=timezone.now() - settings.AUTO_RELEASE_PERIOD,
    )
    process_each(milestones.values_list("id", flat=True), auto_release_milestone)
