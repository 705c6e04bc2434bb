"""Events for a user's open sockets. They are hints: a client that misses one refetches."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from mithaq.core.sockets import send_to_consumers


def publish_event(*, user_ids: Iterable[UUID], event: str, data: dict[str, Any]) -> None:
    """Send a frame to each user's sockets after the current transaction commits."""
    message = {"type": "forward.event", "event": event, "data": data}
    send_to_consumers(user_ids=user_ids, message=message)


def publish_change(*, user_ids: Iterable[UUID], resources: list[str]) -> None:
    """Make the app refetch `resources`, each the first segment of an API path."""
    publish_event(user_ids=user_ids, event="resource.changed", data={"resources": resources})
