"""A user's frame rate in this process. An excess frame is delayed, so none is lost."""

import time
from uuid import UUID

from django.conf import settings
from django.core.cache.backends.locmem import LocMemCache

# The monotonic time at which each user's burst allowance is full again. It outlives a socket,
# so a reconnect does not reset it.
refill_times = LocMemCache("frame_rate", {"OPTIONS": {"MAX_ENTRIES": 10_000}})


def reserve_frame_slot(user_id: UUID) -> float:
    """Count one frame. Return the seconds to wait before handling it. Call on the event loop."""
    now = time.monotonic()
    interval_seconds = 1 / settings.SOCKET_FRAMES_PER_SECOND
    refill_time: float = max(refill_times.get(user_id.hex, now), now) + interval_seconds
    refill_times.set(user_id.hex, refill_time)
    return max(0, refill_time - now - settings.SOCKET_FRAME_BURST * interval_seconds)
