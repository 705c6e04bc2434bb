from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from config.settings import base as base_settings
from mithaq.accounts.services.sessions import start_session
from mithaq.chat.tests.device import TIMEOUT_SECONDS, Device
from mithaq.chat.tests.factories import create_chat


@pytest.fixture
def chat(db):
    return create_chat()


@pytest.fixture
def employer(chat):
    return chat.proposal.job.employer


@pytest.fixture
def freelancer(chat):
    return chat.proposal.freelancer


@database_sync_to_async
def create_token(user, lifetime=timedelta(minutes=15)):
    token = AccessToken(start_session(user=user).access)
    token.set_exp(lifetime=lifetime)
    return str(token)


@pytest.fixture
async def open_socket(settings):
    # The in-memory layer is not thread-safe, and events are published from another thread.
    settings.CHANNEL_LAYERS = base_settings.CHANNEL_LAYERS
    devices = []

    async def open_unauthenticated_socket():
        devices.append(Device(application, "/socket"))
        await devices[-1].connect(TIMEOUT_SECONDS)
        return devices[-1]

    yield open_unauthenticated_socket
    for device in devices:
        await device.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def connect_user(open_socket):
    async def open_authenticated_socket(user, **token_options):
        device = await open_socket()
        await device.send_frame("session.start", token=await create_token(user, **token_options))
        await device.receive_event("session.ready")
        return device

    return open_authenticated_socket
