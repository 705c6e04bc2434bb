from datetime import timedelta

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.core.business_time import get_day_start
from mithaq.timesheets.models import PAYABLE_STATUSES, Timer, Week
from mithaq.timesheets.periods import get_week_start
from mithaq.timesheets.services.due_work import advance_timesheet


@schedule_task(interval=timedelta(seconds=30))
def advance_timesheets() -> None:
    now = timezone.now()
    week_start = get_week_start(now)
    timers = Timer.objects.filter(
        Q(stops_at__lte=now) | Q(unlogged_since__lt=get_day_start(week_start))
    )
    first_unpayable_start = get_week_start(now - settings.WEEK_REVIEW_PERIOD)
    weeks = Week.objects.filter(
        Q(is_review_requested=False, start_date__lt=week_start)
        | Q(status__in=PAYABLE_STATUSES, start_date__lt=first_unpayable_start),
        settled_at=None,
    )
    contract_ids = timers.values_list("contract_id", flat=True).union(
        weeks.values_list("contract_id", flat=True)
    )
    process_each(contract_ids, advance_timesheet)
