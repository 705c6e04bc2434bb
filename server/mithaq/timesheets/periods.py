"""A week runs from Sunday to Saturday in BUSINESS_TIME_ZONE."""

from datetime import date, datetime, timedelta

from mithaq.core.business_time import get_business_date, get_day_start

MINUTE = timedelta(minutes=1)
WEEK = timedelta(weeks=1)


def get_week_start(moment: datetime | None = None) -> date:
    """Return the Sunday of the week that holds `moment`, by default now."""
    day = get_business_date(moment)
    return day - timedelta(days=day.isoweekday() % 7)


def get_week_end(week_start: date) -> datetime:
    return get_day_start(week_start + WEEK)


def count_minutes(start: datetime, end: datetime) -> int:
    """Count whole minutes. The result is zero if `end` precedes `start`."""
    return max((end - start) // MINUTE, 0)
