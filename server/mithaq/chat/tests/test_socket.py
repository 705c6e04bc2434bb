from unittest.mock import patch
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from django.db import OperationalError

from mithaq.chat.models import Message
from mithaq.notifications.events import publish_change

pytestmark = pytest.mark.django_db(transaction=True)


async def test_message_is_acknowledged_and_delivered(connect_user, chat, employer, freelancer):
    sender, recipient = await connect_user(employer), await connect_user(freelancer)
    client_id = str(uuid4())

    await sender.send_message(chat, client_id=client_id, text=" أهلًا <b> ")

    ack = await sender.receive_event("message.ack")
    assert (ack["client_id"], ack["seq"], ack["text"]) == (client_id, 1, "أهلًا <b>")
    assert await recipient.receive_event("message.new") == ack


async def test_message_reaches_the_other_devices_of_its_sender(connect_user, chat, employer):
    phone, tablet = await connect_user(employer), await connect_user(employer)

    await phone.send_message(chat)

    assert (await tablet.receive_event("message.new"))["seq"] == 1


async def test_duplicate_is_not_delivered_again(connect_user, chat, employer, freelancer):
    sender, recipient = await connect_user(employer), await connect_user(freelancer)
    repeated_id = uuid4()

    for client_id in (repeated_id, repeated_id, uuid4()):
        await sender.send_message(chat, client_id=client_id)

    assert [(await recipient.receive_event("message.new"))["seq"] for _ in range(2)] == [1, 2]


async def test_read_mark_reaches_the_sender(connect_user, chat, employer, freelancer):
    sender, reader = await connect_user(employer), await connect_user(freelancer)
    await sender.send_message(chat)
    await reader.receive_event("message.new")

    await reader.send_frame("message.read", chat_id=chat.id, seq=1)

    expected_receipt = {"chat_id": str(chat.id), "user_id": str(freelancer.id), "seq": 1}
    assert await sender.receive_event("message.read") == expected_receipt


@pytest.mark.parametrize("event", ["typing.start", "typing.stop"])
async def test_typing_reaches_the_peer(connect_user, chat, employer, freelancer, event):
    typist, peer = await connect_user(employer), await connect_user(freelancer)

    await typist.send_frame(event, chat_id=chat.id)

    assert await peer.receive_event(event) == {"chat_id": str(chat.id)}


async def test_resource_change_is_forwarded(connect_user, user):
    device = await connect_user(user)

    await database_sync_to_async(publish_change)(user_ids=[user.id], resources=["wallet"])

    assert await device.receive_event("resource.changed") == {"resources": ["wallet"]}


async def test_frames_of_a_non_member_reach_nobody(connect_user, chat, employer, stranger):
    member, non_member = await connect_user(employer), await connect_user(stranger)

    await non_member.send_frame("typing.start", chat_id=chat.id)
    await non_member.send_frame("message.read", chat_id=chat.id, seq=1)
    await non_member.send_message(chat)

    codes = [(await non_member.receive_event("error"))["code"] for _ in range(2)]
    assert codes == ["not_found", "not_found"]
    assert await member.receive_nothing()


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": "ا" * 4001}, "max_length"),
        ({"text": " \n "}, "empty_message"),
        ({"text": "a\x00"}, "null_characters_not_allowed"),
        ({"text": "\ud800"}, "surrogate_characters_not_allowed"),
        ({"chat_id": "1"}, "invalid"),
    ],
)
async def test_invalid_message_gets_a_final_error(
    connect_user, chat, employer, fields, expected_code
):
    device, client_id = await connect_user(employer), str(uuid4())

    await device.send_message(chat, client_id=client_id, **fields)

    expected_error = {"code": expected_code, "client_id": client_id, "is_retryable": False}
    assert await device.receive_event("error") == expected_error


async def test_database_failure_gets_a_retryable_error(connect_user, chat, employer):
    device = await connect_user(employer)

    with patch.object(Message, "save", side_effect=OperationalError):
        await device.send_message(chat)
        error = await device.receive_event("error")

    assert error["is_retryable"] is True


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param({"text_data": "{"}, "malformed_frame", id="not JSON"),
        pytest.param({"text_data": "[]"}, "malformed_frame", id="not an object"),
        pytest.param({"text_data": "[" * 20_000}, "malformed_frame", id="deeply nested"),
        pytest.param(
            {"text_data": '{"event":"x","data":{}}'}, "malformed_frame", id="unknown event"
        ),
        pytest.param({"bytes_data": b"\x00"}, "malformed_frame", id="binary"),
        pytest.param({"text_data": "ا" * 17_000}, "frame_too_large", id="oversized"),
    ],
)
async def test_invalid_frame_gets_an_error_and_both_sockets_keep_working(
    connect_user, chat, employer, freelancer, frame, expected_code
):
    sender, recipient = await connect_user(employer), await connect_user(freelancer)

    await sender.send_to(**frame)
    await sender.send_message(chat)

    assert (await sender.receive_event("error"))["code"] == expected_code
    assert (await recipient.receive_event("message.new"))["seq"] == 1


async def test_frame_rate_limit_spans_the_sockets_of_a_user(connect_user, user, settings):
    settings.SOCKET_FRAME_BURST = 1
    settings.SOCKET_FRAMES_PER_SECOND = 0.5
    phone, tablet = await connect_user(user), await connect_user(user)
    await phone.send_frame("ping")
    await phone.receive_event("pong")

    await tablet.send_frame("ping")

    assert await tablet.receive_nothing()


async def test_messages_over_the_frame_rate_arrive_in_order(connect_user, chat, employer, settings):
    settings.SOCKET_FRAME_BURST = 1
    device = await connect_user(employer)

    for text in "abc":
        await device.send_message(chat, text=text)

    assert [(await device.receive_event("message.ack"))["text"] for _ in range(3)] == list("abc")


async def test_ping_gets_a_pong(connect_user, user):
    device = await connect_user(user)

    await device.send_frame("ping")

    assert await device.receive_event("pong") == {}
