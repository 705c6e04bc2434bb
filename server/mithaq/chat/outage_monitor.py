"""Detects a Redis outage, during which open sockets miss events.

channels-redis resubscribes by itself and reports neither the loss nor the recovery.
"""

import asyncio

from django.conf import settings
from redis.asyncio import Redis
from redis.exceptions import RedisError

from mithaq.core.redis_calls import RETRY_DELAY_SECONDS

PING_INTERVAL_SECONDS = 1


async def is_reachable(client: Redis) -> bool:
    try:
        async with asyncio.timeout(settings.REDIS_TIMEOUTS["socket_timeout"]):
            await client.ping()
    except (RedisError, TimeoutError):
        return False
    return True


async def wait_for_outage_and_recovery() -> None:
    # A pool would replace a broken connection silently, and hide a restart between two pings.
    # With a socket_timeout, redis-py calls asyncio.wait_for, which can lose a cancellation on 3.11.
    client = Redis.from_url(settings.REDIS_URL, single_connection_client=True, socket_timeout=None)
    try:
        while await is_reachable(client):
            await asyncio.sleep(PING_INTERVAL_SECONDS)
        while not await is_reachable(client):
            await asyncio.sleep(PING_INTERVAL_SECONDS)
    finally:
        await client.aclose()
    # The circuit breaker of a publishing process drops events for this much longer.
    await asyncio.sleep(RETRY_DELAY_SECONDS)


class OutageMonitor:
    """Shares one Redis connection among all the sockets of a process."""

    def __init__(self) -> None:
        self.task: asyncio.Task[None] | None = None

    async def wait_for_recovery(self) -> None:
        """Return once the current or next outage has ended and events are delivered again."""
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(wait_for_outage_and_recovery())
        await asyncio.shield(self.task)


outage_monitor = OutageMonitor()
