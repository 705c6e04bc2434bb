import asyncio
from unittest.mock import patch

from mithaq.core.sockets import send_to_consumers


def test_messages_are_sent_from_one_event_loop(user, django_capture_on_commit_callbacks):
    loops = []

    with (
        patch("channels.layers.InMemoryChannelLayer.group_send") as group_send,
        django_capture_on_commit_callbacks(execute=True),
    ):
        group_send.side_effect = lambda *_: loops.append(asyncio.get_running_loop())
        send_to_consumers(user_ids=[user.id], message={"type": "first"})
        send_to_consumers(user_ids=[user.id], message={"type": "second"})

    assert loops[0] is loops[1]
