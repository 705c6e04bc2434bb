"""Tells a user's open sockets that a session ended or the account's standing changed.

A consumer joins `get_access_group(user_id)`, and in its `access_changed` handler authenticates its
token again.
"""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_access_group(user_id: UUID) -> str:
    return f"access.{user_id}"


def publish_access_change(*, user_id: UUID) -> None:
    async def send_to_group() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        await channel_layer.group_send(get_access_group(user_id), {"type": "access.changed"})

    transaction.on_commit(lambda: async_to_sync(send_to_group)(), robust=True)
