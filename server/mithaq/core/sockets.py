"""Channel-layer messages for the consumers that serve a user's open sockets."""

import asyncio
import os
from collections.abc import Iterable
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings

from mithaq.core.redis_calls import call_redis_on_commit


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """The channel layer keeps a Redis connection per event loop.

    `async_to_sync` creates a loop, and so a connection, for every call.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="socket-publisher", daemon=True).start()
    return loop


# A forked process does not inherit the loop's thread.
os.register_at_fork(after_in_child=get_publisher_loop.cache_clear)


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_to_consumers(*, user_ids: Iterable[UUID], message: dict[str, Any]) -> None:
    """Send `message` after the current transaction commits. A failure is logged, not raised."""
    groups = [get_user_group(user_id) for user_id in user_ids]

    async def send_to_groups() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        for group in groups:
            # Threads queue for the one connection, so its own timeouts would add up.
            async with asyncio.timeout(settings.REDIS_TIMEOUTS["socket_timeout"]):
                await channel_layer.group_send(group, message)

    call_redis_on_commit(
        lambda: asyncio.run_coroutine_threadsafe(send_to_groups(), get_publisher_loop()).result()
    )


def reauthenticate_sockets(*, user_id: UUID) -> None:
    """Make each of the user's sockets verify its token again, and close if it is refused."""
    send_to_consumers(user_ids=[user_id], message={"type": "verify.session"})
