"""A clock offset that the API and the worker share through the `clock` cache."""

import time
from collections.abc import Callable
from datetime import timedelta
from typing import Any

import time_machine
from celery import current_app
from django.core.cache import caches
from django.http import HttpRequest, HttpResponse

OFFSET_CACHE_KEY = "dev:clock_offset_seconds"
# One task can create due work for another, whichever of them runs first.
PERIODIC_TASK_ROUND_COUNT = 2

_applied_offset_seconds = 0


def synchronize_clock(**kwargs: Any) -> None:
    global _applied_offset_seconds
    offset_seconds = caches["clock"].get(OFFSET_CACHE_KEY, 0)
    if offset_seconds != _applied_offset_seconds:
        shift_seconds = offset_seconds - _applied_offset_seconds
        _applied_offset_seconds = offset_seconds
        time_machine.travel(time.time() + shift_seconds).start()
        # The new clock ticks only from its first reading, so it would lag the other processes.
        time.time()


def synchronize_requests(
    get_response: Callable[[HttpRequest], HttpResponse],
) -> Callable[[HttpRequest], HttpResponse]:
    def handle_request(request: HttpRequest) -> HttpResponse:
        synchronize_clock()
        return get_response(request)

    return handle_request


def advance_clock(duration: timedelta) -> None:
    offset_seconds = caches["clock"].get(OFFSET_CACHE_KEY, 0) + int(duration.total_seconds())
    caches["clock"].set(OFFSET_CACHE_KEY, offset_seconds, timeout=None)
    synchronize_clock()


def run_periodic_tasks() -> None:
    current_app.autodiscover_tasks(force=True)
    for _ in range(PERIODIC_TASK_ROUND_COUNT):
        for name in current_app.conf.beat_schedule:
            current_app.tasks[name]()
