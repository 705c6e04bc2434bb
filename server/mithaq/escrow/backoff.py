from datetime import datetime, timedelta

from django.utils import timezone

MIN_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(hours=6)


def get_next_retry_time(first_attempt_at: datetime) -> datetime:
    """The delay is half the elapsed time, so it grows exponentially without an attempt count."""
    now = timezone.now()
    return now + min(max((now - first_attempt_at) / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
