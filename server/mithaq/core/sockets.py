"""Channel-layer messages for the consumers that serve a user's open sockets."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

from mithaq.core.redis_calls import call_redis_on_commit


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_to_consumers(*, user_ids: Iterable[UUID], message: dict[str, Any]) -> None:
    """Send `message` after the current transaction commits. A failure is logged, not raised."""
    groups = [get_user_group(user_id) for user_id in user_ids]

    async def send_to_groups() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        for group in groups:
            await channel_layer.group_send(group, message)

    call_redis_on_commit(lambda: async_to_sync(send_to_groups)())


def reauthenticate_sockets(*, user_id: UUID) -> None:
    """Make each of the user's sockets verify its token again, and close if it is refused."""
    send_to_consumers(user_ids=[user_id], message={"type": "verify.session"})
