"""Advances the time of every process by whole weeks, so that hourly contracts are paid."""

import asyncio
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.utils import timezone

from dev.clock import advance_clock
from mithaq.timesheets.periods import WEEK, get_week_end, get_week_start

SECONDS_PER_WEEK = 45
POLL_INTERVAL_SECONDS = 0.5


class WeeklyClock:
    """It is always Saturday, so the current week has six past days to log time in."""

    def __init__(self) -> None:
        next_week_end = get_week_end(get_week_start() + WEEK)
        advance_clock(next_week_end - timedelta(hours=23) - timezone.now())
        self.week_count = 0
        self._pause_count = 0
        self._advance_time = time.monotonic() + SECONDS_PER_WEEK

    def advance_if_due(self) -> None:
        if self._pause_count == 0 and time.monotonic() >= self._advance_time:
            advance_clock(WEEK)
            self.week_count += 1
            self._advance_time = time.monotonic() + SECONDS_PER_WEEK

    async def run(self) -> None:
        """Run until cancelled."""
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            self.advance_if_due()

    async def wait_for_next_week(self) -> None:
        initial_week_count = self.week_count
        while self.week_count == initial_week_count:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    @contextmanager
    def pause(self) -> Iterator[None]:
        self._pause_count += 1
        try:
            yield
        finally:
            self._pause_count -= 1
