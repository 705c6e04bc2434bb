from datetime import date, datetime, time

from django.conf import settings
from django.utils import timezone


def get_business_date(moment: datetime | None = None) -> date:
    """Return the date of `moment`, by default now, in BUSINESS_TIME_ZONE."""
    return timezone.localdate(moment, settings.BUSINESS_TIME_ZONE)


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, settings.BUSINESS_TIME_ZONE)
