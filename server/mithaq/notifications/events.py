"""Events for a user's open sockets. They are hints: a client that misses one refetches."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, user_ids: Iterable[UUID], event: str, data: dict[str, Any]) -> None:
    """Send a frame to each user's sockets after the current transaction commits."""
    groups = [get_user_group(user_id) for user_id in user_ids]
    message = {"type": "forward.event", "event": event, "data": data}

    async def send_to_groups() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        for group in groups:
            await channel_layer.group_send(group, message)

    transaction.on_commit(lambda: async_to_sync(send_to_groups)(), robust=True)


def publish_change(*, user_ids: Iterable[UUID], resources: list[str]) -> None:
    """Tell the app to refetch `resources`, each the first segment of an API path."""
    publish_event(user_ids=user_ids, event="resource.changed", data={"resources": resources})
