"""Calls to Redis after a commit. While it is unreachable they are dropped, not awaited."""

import logging
import time
from collections.abc import Callable

import kombu.exceptions
import redis.exceptions
from django.db import transaction

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 5


class CircuitBreaker:
    """Skips calls after a failure. A payment makes about ten, and each would wait for a timeout."""

    def __init__(self) -> None:
        self.retry_time = 0.0

    def run_call(self, call: Callable[[], object]) -> None:
        if time.monotonic() < self.retry_time:
            return
        try:
            call()
        except (redis.exceptions.RedisError, kombu.exceptions.OperationalError, TimeoutError):
            self.retry_time = time.monotonic() + RETRY_DELAY_SECONDS
            logger.exception("Redis is unreachable; skipping calls for %s s.", RETRY_DELAY_SECONDS)


circuit_breaker = CircuitBreaker()


def call_redis_on_commit(call: Callable[[], object]) -> None:
    transaction.on_commit(lambda: circuit_breaker.run_call(call), robust=True)
