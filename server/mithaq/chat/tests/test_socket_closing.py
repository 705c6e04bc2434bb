from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone
from redis.exceptions import RedisError

from mithaq.accounts.services.sessions import end_all_sessions
from mithaq.accounts.services.standing import suspend_user
from mithaq.chat.tests.device import TIMEOUT_SECONDS

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.mark.parametrize("event", ["session.start", "ping"])
async def test_first_frame_without_a_valid_token_closes_the_socket(open_socket, event):
    device = await open_socket()

    await device.send_frame(event, token="invalid")

    assert await device.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_socket_that_never_authenticates_is_closed(open_socket):
    with patch("mithaq.chat.consumer.AUTHENTICATION_TIMEOUT_SECONDS", 0):
        device = await open_socket()

        assert await device.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_socket_closes_when_its_token_expires(connect_user, user, time_machine):
    lifetime = timedelta(seconds=1)
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    device = await connect_user(user, lifetime=lifetime)

    time_machine.shift(lifetime)

    assert await device.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_socket_closes_on_sign_out_everywhere(connect_user, user):
    device = await connect_user(user)

    await database_sync_to_async(end_all_sessions)(user=user)

    assert await device.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_socket_closes_on_suspension(connect_user, user):
    device = await connect_user(user)

    await database_sync_to_async(suspend_user)(user=user, reason="احتيال")

    assert await device.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


@pytest.fixture
def ping_redis(monkeypatch):
    ping = AsyncMock()
    monkeypatch.setattr("mithaq.chat.outage_monitor.Redis.ping", ping)
    monkeypatch.setattr("mithaq.chat.outage_monitor.PING_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr("mithaq.chat.outage_monitor.RETRY_DELAY_SECONDS", 0)
    return ping


async def test_socket_stays_open_during_a_redis_outage(ping_redis, connect_user, user):
    device = await connect_user(user)

    ping_redis.side_effect = RedisError

    assert await device.receive_nothing()


async def test_every_socket_closes_after_a_redis_outage(ping_redis, connect_user, user):
    devices = [await connect_user(user), await connect_user(user)]

    ping_redis.side_effect = [RedisError, True]

    codes = [(await device.receive_output(TIMEOUT_SECONDS))["code"] for device in devices]
    assert codes == [1013, 1013]


async def test_socket_opened_after_a_redis_outage_stays_open(ping_redis, connect_user, user):
    closed_device = await connect_user(user)
    ping_redis.side_effect = [RedisError, True]
    await closed_device.receive_output(TIMEOUT_SECONDS)
    ping_redis.side_effect = None

    device = await connect_user(user)

    assert await device.receive_nothing()
